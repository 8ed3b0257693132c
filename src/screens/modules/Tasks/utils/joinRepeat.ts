import type { Day } from "@/types/time";
import { bothNotes, type Sides, type Stamped } from "@/utils/copies";
import { shiftDay } from "@/utils/days";
import { datesKey } from "@/utils/repeats";
import { dayOf, instantOf } from "@/utils/timestamps";
import type { Occurrence, TaskSkip } from "../types";
import { freeDateAfter, hasLapsed, isForeseen, isMoved, isOpen, occurrenceOn, takenDates, templateOf } from "./series";
import { bothLists, unticked, withTicksOf } from "./steps";

type Row = Stamped<Occurrence>;

export type JoinedRepeat = {
	/** Its rows, one for each date, and what each side had. Closed rows that nothing contests are not among them. */
	rows: Row[];
	sides: Sides<Row>;
	skips: Stamped<TaskSkip>[];
	/** Whether it was typed on both sides. */
	isTwin: boolean;
	today: Day;
	newId: () => string;
};

export const templateAmong = (occurrences: Row[]): Row | undefined =>
	templateOf({ occurrences, skipped: [] }) as Row | undefined;

/** A template's `updatedAt` is when the repeat itself was last edited: a tick leaves it alone. */
function editedLater(ours: Row, theirs: Row): Row {
	return (instantOf(theirs.updatedAt) - instantOf(ours.updatedAt) || theirs.changedAt - ours.changedAt) > 0
		? theirs
		: ours;
}

/** The open rows of a repeat that runs on both sides, as if the later edit had been made on the other too. */
function underLaterEdit(
	open: Row[],
	ours: Row,
	theirs: Row,
	{ sides, isTwin, today }: JoinedRepeat,
): { open: Row[]; template: Row } {
	const winner = editedLater(ours, theirs);
	const winners = winner === ours ? sides.ours : sides.theirs;
	const notes = isTwin ? bothNotes(ours.notes, theirs.notes) : winner.notes;
	const steps = isTwin ? bothLists(winner.steps, (winner === ours ? theirs : ours).steps, ours.steps) : winner.steps;
	const { title, dueTime, priority, alert, updatedAt, repeat, anchor } = winner;
	const isRescheduled = datesKey(ours.repeat, ours.anchor) !== datesKey(theirs.repeat, theirs.anchor);

	function edited(row: Row): Row[] {
		const isAt = (other: Row): boolean => other.standsFor === row.standsFor;
		// A date that only the backup had waiting, and that has passed since, was never before the user.
		if (!sides.ours.some(({ id }) => id === row.id) && hasLapsed(row, today)) return [];
		if (winners.some((own) => isAt(own) && own.updatedAt === row.updatedAt && own.changedAt === row.changedAt)) {
			return [
				isTwin
					? {
							...row,
							notes: row.notes === winner.notes ? notes : row.notes,
							steps: bothLists(row.steps, unticked(steps), winner === ours ? row.steps : unticked(steps)),
						}
					: row,
			];
		}
		if (isRescheduled && !winners.some(isAt) && isForeseen(row, dayOf(updatedAt))) return [];

		const details = !isMoved(row) && {
			title,
			notes,
			dueTime,
			priority,
			alert,
			updatedAt,
			steps: withTicksOf(row.steps, steps),
		};
		return [{ ...row, ...details, ...(isRescheduled && { repeat, anchor }) }];
	}
	return { open: open.flatMap(edited), template: { ...winner, notes, steps } };
}

/** A repeat's rows once it is settled how it goes on. It runs if it did on either side. */
export function joinRepeat(joined: JoinedRepeat): Row[] {
	const { sides, skips, today, newId } = joined;
	const isSkipped = (row: Row): boolean =>
		!row.done && skips.some(({ date, changedAt }) => date === row.standsFor && changedAt > row.changedAt);
	const rows = joined.rows.filter((row) => !isSkipped(row));
	const [ours, theirs] = [templateAmong(sides.ours), templateAmong(sides.theirs)];
	const { open, template } =
		ours && theirs
			? underLaterEdit(rows.filter(isOpen), ours, theirs, joined)
			: { open: rows.filter(isOpen), template: ours ?? theirs };
	const closed = rows.filter((row) => !isOpen(row));
	if (!template || open.length > 0) return [...closed, ...open];

	// Each side's next date was ticked or skipped on the other.
	const taken = takenDates({ occurrences: closed, skipped: skips.map(({ date }) => date) });
	const next = occurrenceOn(freeDateAfter(template, shiftDay(today, -1), taken), template);
	return [...closed, { ...next, id: newId(), changedAt: 0 }];
}
