import type { KnownMood, KnownMoods, MoodScore } from "@/screens/modules/Mood";
import type { Day, Time, Timestamp } from "@/types/time";
import { groupedBy } from "@/utils/groupedBy";
import { foldText } from "@/utils/readText";
import { dayOf, timeOf } from "@/utils/timestamps";
import type { Answers, FileRow, LeftOut, LeftOutCause, MoodFile, Scale } from "../types";
import type { DateOrder } from "./cells";
import { faceOnScale } from "./questions";

/** A row with its day, and the id that it has whenever it is imported. */
type Placed = { id: string; row: FileRow; date: Day };

export type NewRow = Placed & { score: MoodScore };

export type UnknownWord = { key: string; word: string; count: number };

export type ImportPlan = {
	/** Oldest first. Rows whose word has no face yet are not among them. */
	fresh: NewRow[];
	words: UnknownWord[];
	knownCount: number;
	leftOut: LeftOut[];
};

export type Settled = {
	order: DateOrder;
	scale: Scale;
	faces: Answers["faces"];
	words: ReadonlyMap<string, MoodScore>;
	now: Timestamp;
};

/** FNV-1a. It only has to tell apart the rows of one minute. */
function fingerprint(text: string): string {
	let hash = 0x811c9dc5;
	for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
	return (hash >>> 0).toString(36);
}

const wordKey = ({ mood }: FileRow): string => foldText(String(mood));

/** Tags are no part of an id, so that an activity that was renamed in the other app does not make its rows new. */
function placeRows(rows: FileRow[], { order, now }: Settled, leftOut: LeftOut[]): Placed[] {
	const seen = new Map<string, number>();
	const present = `${dayOf(now)} ${timeOf(now)}`;

	return rows.flatMap((row) => {
		const { line, time, note, dateText } = row;
		const date = row.date[order];
		if (!date || `${date} ${time ?? ""}` > present) {
			leftOut.push({ line, cause: date ? "future" : "badDate", value: dateText });
			return [];
		}
		const key = `${date} ${time ?? ""} ${fingerprint(`${wordKey(row)}\n${note ?? ""}`)}`;
		seen.set(key, (seen.get(key) ?? 0) + 1);
		return { id: `${key} ${seen.get(key)}`, row, date };
	});
}

/** An export from before times could be blank gave an entry without one noon. */
const minuteOf = (date: Day, time: Time | null): string => `${date} ${time ?? "12:00"}`;

/** The rows that none of the phone's `entries` stands for. Each entry stands for one row at most. */
function withoutLogged(rows: NewRow[], entries: KnownMood[], isOwnExport: boolean): NewRow[] {
	const waiting = groupedBy(entries, ({ date, time }) => minuteOf(date, time));

	function claim({ date, row }: NewRow, isIt: (entry: KnownMood) => boolean): boolean {
		const candidates = waiting.get(minuteOf(date, row.time)) ?? [];
		const index = candidates.findIndex(isIt);
		return index >= 0 && candidates.splice(index, 1).length > 0;
	}

	const linesOf = (note: string | null): string | undefined => note?.replace(/\r\n?/g, "\n");
	const unlike = rows.filter(
		(each) => !claim(each, ({ score, note }) => score === each.score && linesOf(note) === linesOf(each.row.note)),
	);
	// In the app's own export, a row in the minute of an entry that may have been edited since is that entry.
	return isOwnExport ? unlike.filter((each) => !claim(each, ({ isEdited }) => isEdited === 1)) : unlike;
}

export function planImport(file: MoodFile, settled: Settled, known: KnownMoods): ImportPlan {
	const leftOut = [...file.leftOut];
	const placed = placeRows(file.rows, settled, leftOut);
	const imported = new Set([...known.importedIds, ...known.entries.map(({ id }) => id)]);
	const unseen = placed.filter(({ id }) => !imported.has(id));
	const words = new Map<string, UnknownWord>();

	function scoreOf(row: FileRow): MoodScore | LeftOutCause | undefined {
		const { mood } = row;
		const sure = typeof mood === "number" ? faceOnScale(mood, settled.scale) : settled.words.get(wordKey(row));
		if (sure !== undefined && sure !== "between") return sure;

		const key = wordKey(row);
		const { word = String(mood), count = 0 } = words.get(key) ?? {};
		words.set(key, { key, word, count: count + 1 });
		return settled.faces.get(key) === null ? "unwanted" : (settled.faces.get(key) ?? undefined);
	}

	const scored = unseen.flatMap((each) => {
		const score = scoreOf(each.row);
		if (typeof score === "string") leftOut.push({ line: each.row.line, cause: score, value: String(each.row.mood) });
		return typeof score === "number" ? { ...each, score } : [];
	});
	const inFile = new Set(placed.map(({ id }) => id));
	const fresh = withoutLogged(
		scored,
		known.entries.filter(({ id }) => !inFile.has(id)),
		file.source === "ownExport",
	);

	return {
		fresh: fresh.sort((a, b) => (a.id < b.id ? -1 : 1)),
		words: [...words.values()],
		knownCount: placed.length - unseen.length + scored.length - fresh.length,
		leftOut: leftOut.sort((a, b) => a.line - b.line),
	};
}
