import { commit, openDatabase } from "@/database";
import { excerptOf } from "@/utils/excerpt";
import { fc } from "../../../../tests/support/property";
import { mood, TODAY } from "../../../../tests/support/rows";
import { moodTable } from "./database";
import { moodsMatching } from "./search";

const folded = (text) => text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
const SIGNS = [..."aAãÃcÇéErRřśSяЯ1%_'\"*?[]^-\\.($😀", "a\u0303"];
const textOf = (maxLength) =>
	fc.array(fc.constantFrom(...SIGNS), { minLength: 1, maxLength }).map((signs) => signs.join(""));

test("a search and its marked part find just what matches apart from case and accents", async () => {
	await openDatabase();
	await fc.assert(
		fc.asyncProperty(textOf(3), textOf(8), textOf(2), async (typed, around, other) => {
			for (const [note, text] of [
				[around + typed.toUpperCase() + around, folded(typed)],
				[folded(around + typed), typed],
				[around, other],
			]) {
				await commit(moodTable.put({ id: "one", ...mood(TODAY, 3, note), tagIds: [], isTimeKnown: true }));
				const isThere = folded(note).includes(folded(text));
				expect(await moodsMatching({ text, scores: [], tagId: null }, 1, 0).load()).toHaveLength(Number(isThere));
				expect(folded(excerptOf(note, text).match)).toBe(isThere ? folded(text) : "");
			}
		}),
	);
});

test.each([
	["cao", "Uma LIÇÃO"],
	["cao", "Um cão"],
	["aa", "Ãa"],
	["e a", "Café\nà noite"],
	["dia a", "Dia à toa"],
	["long walk", "A long\n\nwalk"],
	["long walk", "A long  walk"],
	["long  walk", "A long walk"],
	["viet", "Tiếng Việt"],
	["da nang", "Đà Nẵng"],
	["strasse", "Die Straße"],
	["straße", "DIE STRASSE"],
	["stras", "Die Straße"],
	["lodz", "Łódź"],
	["coeur", "Mon cœur"],
	["it's", "It’s"],
	["ΟΔΟΣ", "οδός"],
])("%j is found in %j", async (text, note) => {
	await openDatabase();
	await commit(moodTable.put({ id: "one", ...mood(TODAY, 3, note), tagIds: [], isTimeKnown: true }));
	expect(await moodsMatching({ text, scores: [], tagId: null }, 1, 0).load()).toHaveLength(1);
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
