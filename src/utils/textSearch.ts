const ACCENT = "[\\u0300-\\u036f]";
const ACCENTS = new RegExp(ACCENT, "g");

/** Latin, Greek and Cyrillic letters beyond ASCII. In other scripts a mark makes another letter. */
const ACCENTED = /[\u00c0-\u04ff\u1e00-\u1fff]+/g;

/** What is typed, with the signs that it also stands for although they are not it with an accent. */
const ALIKE: Record<string, string> = {
	ss: "ßẞ",
	ae: "æ",
	oe: "œ",
	o: "ø",
	d: "đð",
	l: "ł",
	i: "ı",
	"'": "‘’",
	'"': "“”",
};

const withAccentsApart = (text: string): string => text.replace(ACCENTED, (letters) => letters.normalize("NFD"));

function plain(typed: string): string {
	const spelled = (sign: string): string => Object.keys(ALIKE).find((key) => ALIKE[key]?.includes(sign)) ?? sign;
	return withAccentsApart(typed)
		.replace(ACCENTS, "")
		.toLowerCase()
		.replace(/[^ -~]/g, spelled)
		.replaceAll("\0", "")
		.trim();
}

// A joined letter also answers to either half, so that a word that is typed only that far is found.
function patternFor(part: string): string {
	if (part.trim() === "") return "\\s+";
	if (part.length > 1) return `(?:${[...part].map(patternFor).join("")}|[${ALIKE[part]}])`;
	const others = Object.entries(ALIKE).flatMap(([key, signs]) => (key.includes(part) ? signs : []));
	return `[${part.replace(/[\\\]^]/, "\\$&")}${others.join("")}]${ACCENT}*`;
}

export type Found = { before: string; match: string; after: string };

/** Finds a phrase in any case, with any accents, quotes and spaces. Every other sign is literal. */
export function searchFor(typed: string): { isIn: (text: string) => boolean; findIn: (text: string) => Found | null } {
	const parts = plain(typed).match(/\s+|ss|ae|oe|[^]/g) ?? [];
	const pattern = new RegExp(parts.map(patternFor).join(""), "i");

	return {
		isIn: (text) => pattern.test(withAccentsApart(text)),
		findIn(text) {
			const apart = withAccentsApart(text);
			const found = pattern.exec(apart);
			if (!found) return null;
			const part = (from: number, to?: number): string => apart.slice(from, to).normalize("NFC");
			const end = found.index + found[0].length;
			return { before: part(0, found.index), match: part(found.index, end), after: part(end) };
		},
	};
}

/** The first of a record's other texts that a search matches, unless its title does. */
export function matchBeside(title: string, others: (string | null)[], typed: string): string | undefined {
	const { isIn } = searchFor(typed);
	return isIn(title) ? undefined : others.find((text): text is string => text !== null && isIn(text));
}
