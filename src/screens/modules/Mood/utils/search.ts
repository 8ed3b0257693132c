const ACCENTS = /[\u0300-\u036f]/g;

/** Latin, Greek and Cyrillic letters, as ranges of code points. */
const ALPHABETS = [
	[0xc0, 0x17e],
	[0x386, 0x3ce],
	[0x400, 0x45f],
] as const;

/** An iPhone curls quotes in a note, and a line break reads as a space. */
const ALIKE = ["'‘’", '"“”', " \n\u00a0"];

const plain = (sign: string): string => sign.normalize("NFD").replace(ACCENTS, "").normalize("NFC").toLowerCase();

let accented: Map<string, string> | undefined;

function accentedLetters(): Map<string, string> {
	const letters = new Map<string, string>();
	for (const [first, last] of ALPHABETS) {
		for (let code = first; code <= last; code++) {
			const letter = String.fromCharCode(code);
			letters.set(plain(letter), (letters.get(plain(letter)) ?? "") + letter);
		}
	}
	return letters;
}

const signsOf = (typed: string): string[] => [
	...typed.replaceAll("\0", "").trim().normalize("NFC").replace(ACCENTS, ""),
];

/** For each sign that was typed, all the signs that count as it. */
function spellingsOf(typed: string): string[][] {
	return signsOf(typed).map((sign) => {
		const letters = (accented ??= accentedLetters());
		const cases = [sign, plain(sign)].flatMap((form) => [form.toLowerCase(), form.toUpperCase()]);
		const others = ALIKE.find((signs) => signs.includes(sign)) ?? letters.get(plain(sign)) ?? "";
		return [...new Set([...cases.filter((form) => [...form].length === 1), sign, ...others])];
	});
}

const globSetsOf = (typed: string): string[] =>
	spellingsOf(typed).map((forms) => forms.join("").replace(/^(.{2,}|[*?[])$/su, "[$1]"));

/** A GLOB pattern for the text anywhere, in any case and with any accents. It is empty for a blank search. */
export function globFor(typed: string): string {
	const sets = globSetsOf(typed);
	return sets.length > 0 ? `*${sets.join("")}*` : "";
}

const NEVER_ACCENTED_IN_LATIN_1 = /[\dbdfghj-mp-tvwxz]/i;

/**
 * Looser patterns that start on one fixed letter. SQLite skips straight to such a sign, where it must try a set of signs
 * at every place. The first is for a note in lower case. The second, if any, is for where that letter has an accent.
 */
export function quickGlobsFor(typed: string): [plain: string, accented: string] {
	const signs = signsOf(typed);
	const steady = signs.findIndex((sign) => NEVER_ACCENTED_IN_LATIN_1.test(sign));
	const start = Math.max(steady, 0);
	const anchor = plain(signs[start] ?? "");
	if (!/^[a-z\d]$/.test(anchor)) return ["*", ""];
	const rest = globSetsOf(typed).slice(start + 1);
	return [`*${anchor}${rest.join("")}*`, steady < 0 ? `*[^ -~]${rest.join("")}*` : ""];
}

function matchIn(note: string, typed: string): RegExpExecArray | null {
	const escaped = (sign: string): string => sign.replace(/[$()*+.?[\\\]^{|}]/, "\\$&");
	const signs = spellingsOf(typed).map((forms) => `(?:${forms.map(escaped).join("|")})${ACCENTS.source}*`);
	return signs.length > 0 ? new RegExp(signs.join("")).exec(note) : null;
}

const EXCERPT_LENGTH = 140;
const LEAD_LENGTH = 40;

// Both cut between words where there is a space near, and never through an emoji's two halves.
const startOf = (text: string, length: number): string =>
	text.length > length ? `${text.slice(0, length).replace(/ \S{0,20}$|[\uD800-\uDBFF]$/, "")}…` : text;

const endOf = (text: string, length: number): string =>
	text.length > length ? `…${text.slice(-length).replace(/^\S{0,20} |^[\uDC00-\uDFFF]/, "")}` : text;

const inOneLine = (text: string): string => text.replace(/\s+/g, " ");

export type Excerpt = { before: string; match: string; after: string };

/** A note as a list shows it: its start, or the part around what was searched for. */
export function excerptOf(note: string, typed: string): Excerpt {
	const found = matchIn(note, typed);
	const [match = ""] = found ?? [];
	const at = found?.index ?? 0;
	const after = inOneLine(note.slice(at + match.length));
	const before = endOf(inOneLine(note.slice(0, at)), Math.max(LEAD_LENGTH, EXCERPT_LENGTH - after.length));
	return { before, match: inOneLine(match), after: startOf(after, EXCERPT_LENGTH - before.length + 1) };
}
