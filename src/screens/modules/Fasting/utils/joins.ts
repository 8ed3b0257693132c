import { A_DAY } from "@/utils/alerts";
import { joinById, latestThatFit, type Copies, type Stamped } from "@/utils/copies";
import { isSameText } from "@/utils/readText";
import { MINUTE, stampAt } from "@/utils/timestamps";
import type { Fast, FastProtocol, ProtocolChoice } from "../types";
import { endedAt, minuteOf, plannedEnd } from "./timer";

type Row = Stamped<Fast>;

/** In minutes. A running fast holds the time up to its target. */
const spanOf = (fast: Fast): [number, number] => [
	minuteOf(fast.start),
	fast.end ? minuteOf(fast.end) : plannedEnd(fast) / MINUTE,
];

function daysOf(fast: Fast): number[] {
	const [first = 0, last = 0] = spanOf(fast).map((minute) => Math.floor(minute / A_DAY));
	return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function overlap(a: Fast, b: Fast): boolean {
	const [[startOfA, endOfA], [startOfB, endOfB]] = [spanOf(a), spanOf(b)];
	return startOfA < endOfB && startOfB < endOfA;
}

/** A fast that was still running when the other side began another is over. All that is known of its end is its target. */
function endingStale(fasts: Row[], others: Row[]): Row[] {
	return fasts.map((fast) => {
		const isStale =
			fast.end === null && others.some((other) => other.id !== fast.id && minuteOf(other.start) >= spanOf(fast)[1]);
		return isStale ? { ...fast, ...endedAt(fast, stampAt(plannedEnd(fast))) } : fast;
	});
}

/** Of two fasts that overlap, the one that was changed later stands. */
export function joinFasts({ ours, theirs }: Copies<Fast>): Row[] {
	return latestThatFit({ ours: endingStale(ours, theirs), theirs: endingStale(theirs, ours) }, daysOf, overlap);
}

/** Of two with one name the later is offered. A fast carries its protocol's name and hours, so hiding the other loses nothing. */
export function joinProtocols({ ours, theirs }: Copies<FastProtocol>): Stamped<FastProtocol>[] {
	const builtIn = ours.filter((protocol) => protocol.builtIn);
	const own = theirs.filter(({ id }) => !builtIn.some((protocol) => protocol.id === id));
	const rows = joinById({ ours, theirs: own.map((protocol) => ({ ...protocol, builtIn: false })) });
	const ranked = rows
		.filter(({ hidden }) => !hidden)
		.sort((a, b) => Number(b.builtIn) - Number(a.builtIn) || b.changedAt - a.changedAt);

	return rows.map((row) => ({ ...row, hidden: ranked.find(({ name }) => isSameText(name, row.name)) !== row }));
}

/** The later choice, which follows its protocol's name if that was hidden for a namesake. */
export function joinChoices(choices: Copies<ProtocolChoice>, protocols: FastProtocol[]): Stamped<ProtocolChoice>[] {
	return joinById(choices).map((choice) => {
		const chosen = protocols.find(({ id }) => id === choice.protocolId);
		const offered = chosen && protocols.find(({ name, hidden }) => !hidden && isSameText(name, chosen.name));
		return { ...choice, protocolId: offered?.id ?? choice.protocolId };
	});
}
