import Papa from "papaparse/papaparse.min";

export type Cell = string | number | null | undefined;

const BYTE_ORDER_MARK = "\uFEFF";

// The library's own pattern misses a note of several lines.
// Text that starts with apostrophes gets one more, so that an import can always take just one off.
const FORMULA = /^'*[=+\-@\t\r]/;

/** Takes off the apostrophe that keeps a spreadsheet from running a cell as a formula. */
export const unguarded = (cell: string): string => (cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell);

/** Names in one cell. One that holds a comma or a quotation mark is quoted as a cell would be. */
export const joinNamesInCell = (names: string[]): string =>
	names.map((name) => (/[",]/.test(name) ? `"${name.replaceAll('"', '""')}"` : name)).join(", ");

export function namesInCell(cell: string): string[] {
	return [...cell.matchAll(/\s*(?:"((?:[^"]|"")*)"\s*(?=,|$)|([^,]+))/g)].map(
		([, quoted, plain = ""]) => quoted?.replaceAll('""', '"') ?? plain,
	);
}

/** A file that a spreadsheet opens by double-click in a region with this decimal mark. */
export function csvOf(rows: Cell[][], decimalMark: string): string {
	const hasComma = decimalMark === ",";
	const regional = (cell: Cell): Cell => (hasComma && typeof cell === "number" ? String(cell).replace(".", ",") : cell);
	const options = { delimiter: hasComma ? ";" : ",", escapeFormulae: FORMULA };
	return `${BYTE_ORDER_MARK}${Papa.unparse(
		rows.map((row) => row.map(regional)),
		options,
	)}\r\n`;
}
