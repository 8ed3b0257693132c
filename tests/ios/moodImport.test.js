import fs from "node:fs";
import path from "node:path";
import { commit } from "@/database";
import { readLocale } from "@/i18n";
import { deviceLocale } from "@/i18n/deviceLocale";
import { snapshot } from "@/screens/backup/snapshot";
import { moodRows } from "@/screens/backup/spreadsheets";
import { csvOf } from "@/screens/backup/utils/csv";
import { allMoods, loadKnownMoods, loadMoodTags, moodTable, tagNamesOf } from "@/screens/modules/Mood";
import { tagTable } from "@/screens/modules/Mood/database";
import { importMoods, settle } from "@/screens/moodImport/actions";
import { planImport } from "@/screens/moodImport/utils/planImport";
import { orderOf, OWN_SCALE, scalesFor } from "@/screens/moodImport/utils/questions";
import { readMoodFile } from "@/screens/moodImport/utils/readMoodFile";
import expected from "../fixtures/import/expected.json";
import { setLocale } from "../support/device";
import { openNewFile, restore, withPhone } from "../support/headlessPhone";
import { fc } from "../support/property";
import { dayFrom, mood, stamp, TODAY } from "../support/rows";

const sample = (name) => fs.readFileSync(path.join(__dirname, "../fixtures/import", name));
const bytesOf = (text) => new Uint8Array(Buffer.from(text));

async function bringIn(text, { faces = {}, ...answers } = {}) {
	const file = readMoodFile(bytesOf(text));
	const settled = settle(file, { ...answers, faces: new Map(Object.entries(faces)) });
	const plan = planImport(file, settled, await loadKnownMoods());
	await importMoods(file, settled, () => {});
	return plan;
}

async function journal() {
	const tags = await loadMoodTags();
	return (await allMoods()).map(({ date, at, isTimeKnown, score, tagIds, note }) => ({
		date,
		time: isTimeKnown ? at.slice(11, 16) : null,
		mood: score,
		tags: tagNamesOf(tagIds, tags)
			.map((name) => name.toLowerCase())
			.sort(),
		note,
	}));
}

const inAnyOrder = (entries) => entries.map((entry) => JSON.stringify(entry)).sort();
const onPhone = (work) => withPhone({}, work);
const scoresAfter = (text, answers) =>
	onPhone(() => bringIn(text, answers).then(journal)).then((entries) => entries.map(({ mood }) => mood));

const FACES = { "de boa": 4, exausta: 2 };
const CAUSES = { "no such date": "badDate", "no mood": "noMood", "in the future": "future" };

/** As other programs and people save the same rows. */
const VARIANTS = {
	"as it is": (text) => text,
	"with Windows line ends": (text) => text.replace(/\r?\n/g, "\r\n"),
	"with old Mac line ends": (text) => text.replace(/\r?\n/g, "\r"),
	"with a byte-order mark and no last line end": (text) => `\uFEFF${text.trimEnd()}`,
	"with upper-case headings": (text) => text.replace(/.*(mood|humor)\W.*(note|nota).*/i, (line) => line.toUpperCase()),
	"with empty rows at the end": (text) =>
		`${text}\n,,,\n;;\n  \n`.replace(text.includes("date,") ? "\n;;" : "\n,,,", "\n"),
	"under a title": (text) => `My mood, by date\n\n${text}`,
	"with tabs": (text) =>
		text.replace(/"[^"]*"|[,;]/g, (part) => (part === (text.includes("date,") ? "," : ";") ? "\t" : part)),
	"with dates in words": (text) =>
		text.replace(/^(\d{4})-(\d\d)-(\d\d)/gm, (day) => new Date(day).toUTCString().slice(5, 16)),
	"with slashes in its dates": (text) => text.replace(/^(\d{4})-0?(\d+)-0?(\d+)/gm, "$1/$2/$3"),
};

describe.each(Object.entries(expected).filter(([, { entries }]) => entries))(
	"%s",
	(name, { entries, asksFor = {}, refusedLines = {} }) => {
		test.each(Object.entries(VARIANTS))("%s gives its entries, once", (variant, vary) =>
			onPhone(async () => {
				const text = sample(name).toString().replace("\uFEFF", "");
				const { words, leftOut } = await bringIn(vary(text), { faces: FACES });
				const wanted = entries.map(({ mood, tags, ...entry }) => ({
					date: entry.date,
					time: entry.time,
					mood: FACES[String(mood).toLowerCase()] ?? mood,
					tags: tags.map((tag) => tag.toLowerCase()).sort(),
					note: entry.note,
				}));
				const shift = variant === "under a title" ? 2 : 0;

				expect(inAnyOrder(await journal())).toEqual(inAnyOrder(wanted));
				expect(Object.fromEntries(words.map(({ word, count }) => [word, count]))).toEqual(asksFor);
				expect(leftOut.map(({ line, cause }) => [line - shift, cause])).toEqual(
					Object.entries(refusedLines).map(([line, cause]) => [Number(line), CAUSES[cause]]),
				);
				expect(await bringIn(text)).toMatchObject({ fresh: [], words: [], knownCount: entries.length });
			}),
		);
	},
);

test("a file that leaves the order and the scale in doubt asks for both", async () => {
	const file = readMoodFile(sample("either-order.csv"));
	expect(orderOf(file).unsettled.dateText).toBe("03/04/2026");
	for (const answers of [{}, { order: "dayFirst" }, { scale: [1, 10] }]) expect(settle(file, answers)).toBeUndefined();

	await onPhone(async () => {
		await bringIn(sample("either-order.csv"), { order: "monthFirst", scale: [1, 10] });
		expect(await journal()).toMatchObject([
			{ date: "2026-03-04", mood: 4 },
			{ date: "2026-05-04", mood: 2 },
		]);
	});
});

test("dates that settle the order both ways ask for it", () => {
	expect(orderOf(readMoodFile(bytesOf("date,mood\n25/03/2026,3\n03/26/2026,3")))).toHaveProperty("unsettled");
});

test.each([
	["Mood (1-10)", "3"],
	["Mood", "3/10"],
	["Mood", "0"],
])("with the heading %s and a mood of %s, it asks for the scale", (heading, mood) => {
	expect(scalesFor(readMoodFile(bytesOf(`Date,${heading}\n2026-01-01,${mood}`)))).toEqual(
		expect.arrayContaining([OWN_SCALE, [0, 10]]),
	);
});

test("a scale's numbers are spread over the faces, and one between two faces is asked about", async () => {
	const fileOf = (...moods) =>
		`date;mood\n${moods.map((mood, index) => `${dayFrom("2026-01-01", index)};${mood}`).join("\n")}`;
	expect(await scoresAfter(fileOf(1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 77), { scale: [1, 10] })).toEqual([
		1, 1, 2, 2, 3, 3, 4, 4, 5, 5,
	]);
	expect(await scoresAfter(fileOf("3,5", "4/5", "ÓTIMO", "meh"))).toEqual([4, 5, 3]);
	expect(
		await scoresAfter(fileOf("3,5", "n/a", "constructor"), { faces: { 3.5: 3, "n/a": null, constructor: 1 } }),
	).toEqual([3, 1]);
	expect(await scoresAfter("full_date,mood\n2026-01-01,great")).toEqual([]);
});

test.each([
	["2026-03-07 21:10:59", "21:10"],
	["2026-03-07T21:10:00.000+09:00", "21:10"],
	['"Saturday, March 7, 2026 9:10\u202fPM"', "21:10"],
	["7 de março de 2026 21h10", "21:10"],
	["07-Mar-26", null],
	["20260307", null],
	["46088", null],
	["2026.3.7 12 a.m.", "00:00"],
])("%s is 7 March at %s", (cell, time) => {
	expect(readMoodFile(bytesOf(`Humor,Data\n4,${cell}`)).rows).toMatchObject([
		{ date: { dayFirst: "2026-03-07", monthFirst: "2026-03-07" }, time },
	]);
});

test("each row that cannot be read is named by its line, and the rest is whole", () => {
	const lines = [
		"date,time,mood,note,sleep",
		'2026-01-01,,3,"two',
		'lines",8',
		"2026-01-02,25:00,3,,",
		"2026-01-03,13:00 pm,3,,",
		",,3,,",
		"2026-01-04,,3,one, two, three",
		`2026-01-05,,3,${"a".repeat(20_001)},`,
		`2026-01-06,,3,${"😀".repeat(20_000)},`,
		'2026-01-07,,3,"never closed',
		"2026-01-08,,3,,",
	];
	const { rows, leftOut, unread } = readMoodFile(bytesOf(lines.join("\n")));
	expect(rows.map(({ line, note }) => [line, [...note].length])).toEqual([
		[2, 9],
		[9, 20_000],
	]);
	expect(leftOut.map(({ line, cause }) => `${line} ${cause}`)).toEqual([
		"4 badTime",
		"5 badTime",
		"6 noDate",
		"7 broken",
		"8 longNote",
		"10 broken",
	]);
	expect(unread).toEqual(["sleep"]);
});

test("a writer's own angle brackets and ampersands are no markup", () => {
	const [{ note }] = readMoodFile(
		bytesOf('full_date,mood,note\n2026-01-01,rad,"<sigh> a <b and c> d &copy=1 &lt;3<BR/><p>End&nbsp;&#33;</p>"'),
	).rows;
	expect(note).toBe("<sigh> a <b and c> d &copy=1 <3\nEnd !");
});

test.each([
	["notUtf8", sample("windows-1252.csv")],
	["notUtf8", Buffer.from("date,mood\n2026-01-01,3", "utf16le")],
	["noMoods", "date,mood\n\n"],
	["noMoods", "Date,Score,Mood average,Mood entries\n2026-01-01,50,3,1"],
])("a file is refused as %s (%#)", (reason, text) => {
	expect(() => readMoodFile(bytesOf(text))).toThrow(reason);
});

test("an entry keeps a wall time that the clocks skipped", () =>
	withPhone({ zone: "Europe/Lisbon" }, async () => {
		await bringIn("date,time,mood\n2026-03-29,01:30,3");
		expect(await journal()).toMatchObject([{ time: "01:30" }]);
	}));

describe("importing again", () => {
	const HEAD = "full_date,time,mood,activities,note\n";
	const [A, B] = ["2026-03-06,21:15,meh,work,A\n", "2026-03-06,21:15,good,,B\n"];

	test("adds only what is new, whatever was edited or deleted here, or renamed there", () =>
		onPhone(async () => {
			await bringIn(HEAD + A + A + B);
			const [first, second] = await allMoods();
			await commit([
				moodTable.put({ ...first, score: 1, note: "Edited", at: stamp("2026-03-06", "08:00") }),
				moodTable.remove(second.id),
			]);
			const later =
				HEAD + "2026-03-07,09:00,rad,,C\n" + B.replace("good", "fine") + (A + A + A).replaceAll("work", "office");
			const { fresh } = await bringIn(later, { faces: { fine: 4 } });
			expect(fresh.map(({ row }) => row.note)).toEqual(["A", "C"]);
		}));

	test("takes a different row in the same minute for another entry", () =>
		onPhone(async () => {
			for (const row of ["3,Okay,A", "4,Good,B"]) await bringIn(`Date,Time,Mood,Feeling,Note\n2026-03-06,21:15,${row}`);
			expect(await journal()).toHaveLength(2);
		}));

	test("takes another app's row for no entry that was logged here in its minute", () =>
		onPhone(async () => {
			await commit(
				moodTable.put({ ...mood("2026-03-06", 5, "Mine", "21:15"), id: "mine", tagIds: [], isTimeKnown: true }),
			);
			await bringIn("date,time,mood\n2026-03-06,21:15,2");
			expect(await journal()).toHaveLength(2);
		}));

	test("on another phone doubles nothing in a restore, and undoes no edit", () =>
		onPhone(async () => {
			await bringIn(HEAD + A + B);
			const [first] = await allMoods();
			await commit(moodTable.put({ ...first, note: "Edited" }));
			const backup = await snapshot();
			jest.setSystemTime(Date.now() + 60_000);
			await openNewFile();
			await bringIn(HEAD + A + B);
			await restore(backup);
			expect((await journal()).map(({ note }) => note === "Edited").sort()).toEqual([false, true]);
		}));
});

test("an export, imported on an empty phone in either language, gives back the same entries, and adds none on its own", async () => {
	const text = (maxLength) =>
		fc
			.array(fc.constantFrom(..."aÇ=+-@'\",;|<>&😀 ", "<b>", "&amp;", "\n"), { minLength: 1, maxLength })
			.map((parts) => parts.join("").trim());
	const entry = fc.record({
		ago: fc.nat(3),
		time: fc.constantFrom(null, "00:30", "09:00", "12:00"),
		score: fc.integer({ min: 1, max: 5 }),
		note: text(12),
		tags: fc.subarray(["work", "rest", "0", "1"]),
	});
	const names = fc.uniqueArray(
		text(5).filter((name) => name && !name.includes("\n")),
		{ minLength: 2, maxLength: 2 },
	);
	const locale = fc.constantFrom("en-US", "pt-BR");
	const speak = (tag) => [setLocale(tag), readLocale()];

	await fc
		.assert(
			fc.asyncProperty(
				fc.array(entry, { minLength: 1, maxLength: 8 }),
				names,
				locale,
				locale,
				(entries, ownTags, from, to) =>
					onPhone(async () => {
						speak(from);
						const rows = entries.map(({ ago, time, score, note, tags }, index) => {
							const date = dayFrom(TODAY, -ago);
							return {
								id: `mood ${index}`,
								date,
								at: stamp(date, time ?? "12:00"),
								isTimeKnown: time !== null,
								score,
								note: note || null,
								tagIds: tags,
							};
						});
						await commit([
							...ownTags.map((name, id) => tagTable.put({ id: String(id), name })),
							...rows.map((row) => moodTable.put(row)),
						]);
						const [original, exported] = [await journal(), csvOf(await moodRows(), deviceLocale().decimalMark)];
						await commit(moodTable.put({ ...rows[0], score: 3, note: "Edited since" }));
						expect((await bringIn(exported)).fresh).toEqual([]);

						await openNewFile();
						speak(to);
						expect((await bringIn(exported)).leftOut).toEqual([]);
						expect(inAnyOrder(await journal())).toEqual(inAnyOrder(original));
					}),
			),
			{ numRuns: 40 },
		)
		.finally(() => speak("en-US"));
});
