import { DatabaseSync } from "node:sqlite";
import { fc, holdsFor } from "../../../../../tests/support/property";
import { excerptOf, globFor } from "./search";

const glob = new DatabaseSync(":memory:").prepare("SELECT ? GLOB ? AS isFound");
const folded = (text) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
const textOf = (maxLength) =>
	fc
		.array(fc.constantFrom(..."aAãÃcÇéEяЯ%_'\"*?[]^-\\.($😀"), { minLength: 1, maxLength })
		.map((signs) => signs.join(""));

test("SQLite and the marked part both find just what matches apart from case and accents", () => {
	holdsFor(textOf(3), textOf(20), textOf(2), (typed, around, other) => {
		for (const [note, search] of [
			[around + typed.toUpperCase() + around, folded(typed)],
			[folded(around + typed), typed],
			[around, other],
		]) {
			const isThere = folded(note).includes(folded(search));
			expect(glob.get(note, globFor(search)).isFound).toBe(Number(isThere));
			expect(folded(excerptOf(note, search).match)).toBe(isThere ? folded(search) : "");
		}
	});
});

test("a long note is cut between words, around its match or else from its start", () => {
	const note = `${"before ".repeat(100)}Reunião\n\n${"after ".repeat(100)}`;
	expect(excerptOf(note, " reuniao ")).toEqual({
		before: expect.stringMatching(/^…(before ){5}$/),
		match: "Reunião",
		after: expect.stringMatching(/^( after){10,20}…$/),
	});
	expect(excerptOf(note, "").after).toMatch(/^before( before){15,20}…$/);
});

test("a cut never splits an emoji", () => {
	for (const pad of ["", "a"]) {
		const { before, after } = excerptOf(`${"😀".repeat(200)}${pad}x${pad}${"😀".repeat(200)}`, "x");
		expect([before.isWellFormed(), after.isWellFormed()]).toEqual([true, true]);
	}
});
