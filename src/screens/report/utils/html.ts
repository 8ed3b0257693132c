import { escapeUTF8 } from "entities/escape";

/** Markup that the app wrote. Anything else that goes into a page is text. */
export class Html {
	constructor(readonly markup: string) {}
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

function markupOf(part: Part): string {
	if (part instanceof Html) return part.markup;
	if (Array.isArray(part)) return part.map(markupOf).join("");
	return part === false || part == null ? "" : escapeUTF8(String(part));
}

/** A template whose values are escaped, unless they came from it themselves. */
export function markup(literals: TemplateStringsArray, ...parts: Part[]): Html {
	return new Html(literals.map((literal, index) => literal + markupOf(parts[index])).join(""));
}
