import { Parser } from "htmlparser2";

const BLOCKS = ["p", "div", "ul", "ol", "li", "blockquote", "h1", "h2", "h3"];
const INLINE = ["br", "b", "i", "u", "s", "a", "em", "strong", "strike", "del", "span", "font"];

/** A "<" or an "&" that starts no markup is the writer's own, as in "<sigh>" or "R&D". */
const OWN_SIGN = new RegExp(
	`<(?!/?(?:${[...BLOCKS, ...INLINE].join("|")})(?:\\s+[\\w-]+\\s*=[^<>]*)?\\s*/?>)|&(?!#?\\w+;)`,
	"gi",
);

/** A note's text without its markup. Each break and each item of a list starts a line. */
export function withoutMarkup(note: string): string {
	if (!/[<&]/.test(note)) return note;

	let text = "";
	const endLine = (tag: string): void =>
		void (BLOCKS.includes(tag) && text !== "" && !text.endsWith("\n") && (text += "\n"));
	new Parser({
		ontext: (part) => (text += part),
		onopentagname: (tag) => (tag === "br" ? (text += "\n") : endLine(tag)),
		onclosetag: endLine,
	}).end(note.replace(OWN_SIGN, (sign) => (sign === "<" ? "&lt;" : "&amp;")));
	return text.replaceAll("\u00a0", " ");
}
