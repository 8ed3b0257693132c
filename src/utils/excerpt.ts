import { searchFor, type Found } from "@/utils/textSearch";

const EXCERPT_LENGTH = 140;
const LEAD_LENGTH = 40;

// Both cut between words where there is a space near, and never through an emoji's two halves.
const startOf = (text: string, length: number): string =>
	text.length > length ? `${text.slice(0, length).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, "")}…` : text;

const endOf = (text: string, length: number): string =>
	text.length > length ? `…${text.slice(-length).replace(/^\S{0,20} |^[\uDC00-\uDFFF]/, "")}` : text;

const inOneLine = (text: string): string => text.replace(/\s+/g, " ");

/** A note as a list shows it: its start, or the part around what was searched for. */
export function excerptOf(note: string, typed: string): Found {
	const found = (typed ? searchFor(typed).findIn(note) : null) ?? { before: "", match: "", after: note };
	const after = inOneLine(found.after);
	const before = endOf(inOneLine(found.before), Math.max(LEAD_LENGTH, EXCERPT_LENGTH - after.length));
	return { before, match: inOneLine(found.match), after: startOf(after, EXCERPT_LENGTH - before.length + 1) };
}
