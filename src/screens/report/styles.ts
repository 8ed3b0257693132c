import { Html } from "./utils/html";
import { MARGIN, type Paper } from "./utils/paper";

/** Black and grey alone, with the system's font. Nothing is a background, since printers leave those out. */
export const stylesFor = ({ name }: Paper): Html =>
	new Html(`
		@page { size: ${name}; margin: ${MARGIN}pt; }
		body { max-width: 700px; margin: 0 auto; font: 11px/1.3 -apple-system, "Helvetica Neue", Arial, sans-serif; color: #000; overflow-wrap: anywhere; }
		h1 { margin: 0; font-size: 20px; }
		h2 { margin: 12px 0 4px; padding-bottom: 2px; border-bottom: 1px solid #000; font-size: 12px; }
		h3 { margin: 12px 0 2px; font-size: 11px; break-after: avoid; }
		p { margin: 2px 0; }
		small { color: #444; font-size: 10px; }
		header, .figures, .columns { display: flex; gap: 24px; }
		header { align-items: baseline; justify-content: space-between; }
		.figures { margin-top: 8px; }
		.figures b { font-size: 17px; }
		.columns > section { flex: 1; min-width: 0; }
		table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
		th, td { padding: 0.5px 0 0.5px 12px; text-align: right; white-space: nowrap; }
		th:first-child, td:first-child { padding-left: 0; text-align: left; }
		.weeks tr + tr td { border-top: 0.5px solid #bbb; }
		.names td:first-child { white-space: normal; }
		.share { width: 55%; }
		.share div { border-top: 8px solid #555; }
		svg { display: block; width: 100%; font-size: 10px; }
		.rule { stroke: #aaa; stroke-width: 0.5; }
		.line { fill: none; stroke: #000; stroke-linejoin: round; }
		.bars { stroke: #555; }
		.strip { font-weight: bold; }
		.notes { break-before: page; page-break-before: always; }
		.note { margin-bottom: 6px; white-space: pre-wrap; }
	`);
