import { namesInCell, unguarded } from "@/screens/backup/utils/csv";
import type { SizeLimit } from "@/screens/backup/utils/trouble";
import { Problem } from "@/utils/problems";
import { isBlank } from "@/utils/readNumber";
import { MOOD_NOTE_LIMIT, NAME_LIMIT, readOptionalText, typedLength } from "@/utils/readText";
import type { FileRow, LeftOut, MoodFile } from "../types";
import { readClock, readDate, readMoodNumber, splitMoment } from "./cells";
import { withoutMarkup } from "./markup";
import { readTable, type ColumnName, type MoodTable, type TableRow } from "./table";

export const IMPORT_LIMIT: SizeLimit = { megabytes: 50, cause: "tooManyMoods" };

const asItIs = (cell: string): string => cell;

/** How each kind of file writes its text and its lists. */
const SOURCES: Record<MoodTable["source"], { text: (cell: string) => string; names: (cell: string) => string[] }> = {
	tracker: { text: withoutMarkup, names: (cell) => cell.split("|") },
	ownExport: { text: unguarded, names: (cell) => namesInCell(unguarded(cell)) },
	spreadsheet: { text: asItIs, names: (cell) => cell.split(/[,;|\n]/) },
};

const tidied = (names: string[]): string[] => names.map((name) => name.replaceAll("\0", "").trim()).filter(Boolean);

function readRow({ line, cells, isBroken }: TableRow, { source, columns }: MoodTable): FileRow | LeftOut {
	const cell = (name: ColumnName): string => cells[columns[name] ?? -1]?.trim() ?? "";
	const { text, names } = SOURCES[source];
	if (isBroken) return { line, cause: "broken" };

	const [dateText, carriedTime] = splitMoment(cell("date"));
	const date = readDate(dateText);
	if (dateText === "") return { line, cause: "noDate" };
	if (!date.dayFirst && !date.monthFirst) return { line, cause: "badDate", value: dateText };

	const timeText = splitMoment(cell("time"))[1] || cell("time") || carriedTime;
	const time = timeText === "" ? null : readClock(timeText);
	if (timeText !== "" && time === null) return { line, cause: "badTime", value: timeText };
	if (cell("mood") === "") return { line, cause: "noMood" };

	// What is too long to be a tag's name stays whole in the note.
	const activities = tidied(names(cell("tags")));
	const isTag = (name: string): boolean => typedLength(name) <= NAME_LIMIT;
	const lines = [
		text(cell("title")),
		text(cell("note")),
		...activities.filter((name) => !isTag(name)),
		...cell("scales").split("|"),
	];
	const note = readOptionalText(tidied(lines).join("\n"), MOOD_NOTE_LIMIT);
	if (note instanceof Problem) return { line, cause: "longNote" };

	const mood = readMoodNumber(cell("mood"))?.value ?? cell("mood").replace(/\s+/g, " ");
	return { line, date, dateText, time, mood, tags: activities.filter(isTag), note };
}

function scaleTopOf({ headings, columns: { mood = -1 }, rows }: MoodTable): number | undefined {
	const [, top] = /\d\s*(?:[-–]|to|a)\s*(\d+)/.exec(headings[mood] ?? "") ?? [];
	const cell = rows.find(({ cells }) => cells[mood]?.includes("/"))?.cells[mood];
	return top === undefined ? readMoodNumber(cell?.trim() ?? "")?.top : Number(top);
}

/** Throws a `Trouble` if the file as a whole cannot be used. */
export function readMoodFile(bytes: Uint8Array): MoodFile {
	const table = readTable(bytes);
	const { source, headings, columns } = table;
	const read = table.rows.map((row) => readRow(row, table));
	const isUnread = (heading: string, index: number): boolean =>
		!isBlank(heading) &&
		!Object.values(columns).includes(index) &&
		table.rows.some(({ cells }) => !isBlank(cells[index] ?? ""));

	return {
		source,
		rows: read.filter((row) => "mood" in row),
		leftOut: read.filter((row) => "cause" in row),
		// The tracker's other columns only repeat the date.
		unread: source === "tracker" ? [] : headings.filter(isUnread).map((heading) => heading.trim()),
		scaleTop: scaleTopOf(table),
	};
}
