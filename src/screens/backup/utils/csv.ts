import Papa from "papaparse/papaparse.min";

export type Cell = string | number | null | undefined;

const BYTE_ORDER_MARK = "\uFEFF";

// The library's own pattern misses a note of several lines.
const FORMULA = /^[=+\-@\t\r]/;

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
