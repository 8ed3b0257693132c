import Papa from "papaparse/papaparse.min";
import { Trouble } from "@/screens/backup/utils/trouble";
import { isBlank } from "@/utils/readNumber";
import { sum } from "@/utils/sum";
import { plainText } from "./cells";

/** What each column may be headed, the surest first. */
const HEADINGS = {
	date: [
		"full date",
		"date",
		"data",
		"date and time",
		"date/time",
		"date time",
		"datetime",
		"data e hora",
		"data/hora",
		"timestamp",
		"day",
		"dia",
	],
	time: ["time", "hora", "horario"],
	mood: ["mood", "humor", "mood score", "mood rating"],
	feeling: ["feeling", "sensacao"],
	tags: ["tags", "tag", "etiquetas", "etiqueta", "activities", "atividades"],
	title: ["note title", "title", "titulo"],
	note: [
		"note",
		"notes",
		"nota",
		"notas",
		"comment",
		"comments",
		"comentario",
		"comentarios",
		"observacao",
		"observacoes",
		"anotacao",
		"anotacoes",
	],
	scales: ["scales"],
};

export type ColumnName = keyof typeof HEADINGS;

/** `isBroken` if its quotation marks or its number of cells leave in doubt what belongs where. */
export type TableRow = { line: number; cells: string[]; isBroken: boolean };

export type MoodTable = {
	source: "tracker" | "ownExport" | "spreadsheet";
	headings: string[];
	columns: Partial<Record<ColumnName, number>>;
	rows: TableRow[];
};

const DELIMITERS = [",", ";", "\t", "|"];
const HEAD_LENGTH = 20_000;

const nameOf = (heading: string): string => plainText(heading).replace(/\s*([([].*|[:*]$)/, "");

function columnsIn(cells: string[]): MoodTable["columns"] | null {
	const names = cells.map(nameOf);
	const found = Object.entries(HEADINGS).map(([column, known]) => [
		column,
		known.map((name) => names.indexOf(name)).find((index) => index >= 0),
	]);
	const columns = Object.fromEntries(found) as MoodTable["columns"];
	return columns.date !== undefined && (columns.mood ?? columns.feeling) !== undefined ? columns : null;
}

function textOf(bytes: Uint8Array): string {
	// UTF-16 without its mark is valid UTF-8, full of NULs.
	if (bytes.subarray(0, 4).includes(0)) throw new Trouble("notUtf8");
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes).replace(/\r\n?/g, "\n");
	} catch {
		throw new Trouble("notUtf8");
	}
}

/** The first line that heads a date and a mood, whatever stands above it. */
function findHeadings(text: string) {
	let start = 0;
	for (const [index, line] of text.slice(0, HEAD_LENGTH).split("\n").entries()) {
		start += line.length + 1;
		for (const delimiter of DELIMITERS) {
			const [headings = []] = Papa.parse<string[]>(line, { delimiter }).data;
			const columns = columnsIn(headings);
			if (columns) return { headings, columns, delimiter, start, line: index + 1 };
		}
	}
	throw new Trouble("noMoods");
}

const breaksIn = (cell: string): number => (cell.includes("\n") ? cell.split("\n").length - 1 : 0);

export function readTable(bytes: Uint8Array): MoodTable {
	const text = textOf(bytes);
	const { headings, columns, delimiter, start, line } = findHeadings(text);
	const { data, errors } = Papa.parse<string[]>(text.slice(start), { delimiter, newline: "\n" });
	const misquoted = new Set(errors.map(({ row }) => row));
	const isRepeatedHeading = (cells: string[]): boolean => cells.every((cell, index) => cell === headings[index]);
	const rows: TableRow[] = [];

	let next = line + 1;
	for (const [index, cells] of data.entries()) {
		const isBroken = misquoted.has(index) || !cells.slice(headings.length).every(isBlank);
		if (!cells.every(isBlank) && !isRepeatedHeading(cells)) rows.push({ line: next, cells, isBroken });
		next += 1 + sum(cells.map(breaksIn));
	}
	if (rows.length === 0) throw new Trouble("noMoods");

	const isOwn = columns.mood !== undefined && columns.feeling !== undefined;
	const source = headings.some((heading) => nameOf(heading) === "full date")
		? "tracker"
		: isOwn
			? "ownExport"
			: "spreadsheet";
	return { source, headings, columns: { ...columns, mood: columns.mood ?? columns.feeling }, rows };
}
