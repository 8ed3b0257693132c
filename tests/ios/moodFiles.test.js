import fs from "node:fs";
import path from "node:path";
import { inSettings } from "../support/backupFiles";
import { dump } from "../support/databaseFile";
import { expectFaults } from "../support/faults";
import { all, launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { files, FOLDER } from "../support/nodeFiles";
import { sqlite } from "../support/nodeSqlite";
import { activity, dayFrom, mood, sleep, TODAY } from "../support/rows";
import { fullTourRecords } from "../support/tour";

const sample = (name) => new Uint8Array(fs.readFileSync(path.join(__dirname, "../fixtures/import", name)));
const stored = () => dump(sqlite.database);

async function pickMoods(user, contents, size) {
	files.picked = {
		name: "moods.txt",
		bytes: typeof contents === "string" ? new TextEncoder().encode(contents) : contents,
		size,
	};
	await user.tap("import-moods");
}

describe("an import", () => {
	test("asks for each unknown word, shows what will come, and writes only when told to", async () => {
		const user = await inSettings();
		await pickMoods(user, sample("tracker-own-words.csv"));
		await user.seesAll("import-word", [/de boa.*1 entry/, /Exausta.*2 entries/]);
		await user.tap("import-score-4");
		await user.misses("import-confirm");
		await user.tap("import-score-2", 1);
		await user.sees("import-summary", "3 new entriesMay 1, 2026 – May 3, 2026");
		await user.seesAll("import-entry", [
			/Bad · 7:45 PM.*fila do banco/,
			"Bad · 8:00 AM",
			/Good · 9:10 PM.*Energia: 4\/5.*praia/,
		]);
		await user.sees("import-tags", "família, praia");
		expect([stored().moodEntries, files.stored.size]).toEqual([[], 0]);

		await user.tapTwice("import-confirm");
		await user.sees("toast", "Imported 3 entries");
		await pickMoods(user, sample("tracker-own-words.csv"));
		await user.sees("import-summary", "Nothing new to import3 are already here");
		await user.misses("import-confirm");
		expect(stored().moodImports).toHaveLength(1);
	});

	test("is offered by an empty journal, names what is left out, and an entry without a time shows none", async () => {
		const user = await launch({ now: "2026-04-25T09:00:00-03:00" });
		await tapAll(user, "tab-health", "open-mood-history");
		await pickMoods(user, sample("typed.csv"));
		await user.seesAll("import-left-out", [
			"Line 7: no such date (31/04/2026)",
			"Line 8: no mood",
			"Line 9: in the future",
		]);
		await user.tap("import-confirm");
		await user.misses("import-moods");
		await user.seesAll("mood-row", [/Bad$/]);
		await user.sees("month-average", "3.0");
		await user.tap("undo");
		await user.sees("import-moods");
	});

	test("asks for the order of day and month, and for the scale", async () => {
		const user = await inSettings();
		await pickMoods(user, sample("either-order.csv"));
		await user.sees("import-order-dayFirst", "April 3, 2026");
		await user.tap("import-order-dayFirst");
		await user.misses("import-confirm");
		await user.tap("import-scale-1-10");
		await user.seesAll("import-entry", ["Good", "Bad"]);
	});

	test("that cannot be read is refused with its cause, and a large one unread", async () => {
		const user = await inSettings();
		for (const [contents, size, cause] of [
			[sample("windows-1252.csv"), undefined, "save it as “CSV UTF-8”"],
			["a,b\n1,2", undefined, "columns headed Date and Mood"],
			["date,mood", 50_000_001, "over 50 MB"],
		]) {
			files.calls = [];
			await pickMoods(user, contents, size);
			await user.sees("backup-outcome", cause);
		}
		expect(files.calls.filter((call) => call.startsWith("bytes"))).toEqual([]);
	});

	test("is all or nothing, and can be tried again", async () => {
		expectFaults(/disk I.O error/);
		const user = await inSettings();
		const before = stored();
		await pickMoods(
			user,
			`date,mood,tags\n${Array.from({ length: 2500 }, (_, ago) => `${dayFrom(TODAY, -ago)},3,New`).join("\n")}`,
		);
		let batches = 0;
		sqlite.beforeStatement = (sql) => {
			if (sql.startsWith("INSERT INTO moodEntries") && ++batches === 3) throw new Error("disk I/O error");
		};
		await user.tap("import-confirm");
		await user.sees("toast", "Couldn't save");
		expect(stored()).toEqual(before);
		await user.tap("import-confirm");
		expect(stored().moodEntries).toHaveLength(2500);
	});

	test("is undone from its toast, which asks only if that would lose an edit", async () => {
		const user = await inSettings();
		const importOne = async () => {
			await pickMoods(user, `date,time,mood\n${TODAY},09:00,2`);
			await user.tap("import-confirm");
		};
		await importOne();
		await user.tap("undo");
		expect(stored().moodEntries).toEqual([]);

		await importOne();
		await tapAll(user, "back", "tab-health", "mood-row");
		await saveWith(user, { note: "Edited" });
		await user.tap("undo");
		await user.isAsked("You have edited 1 of them since");
		await user.answer("cancel");
		expect(stored().moodEntries).toMatchObject([{ note: "Edited" }]);
	});

	test("is taken back with the tags that only it used, after saying what was edited since", async () => {
		const user = await inSettings({
			records: { moodTags: [{ id: "old", name: "Old" }], moodEntries: [mood(TODAY, 5, "Mine", "08:00")] },
		});
		await pickMoods(user, `date,time,mood,tags\n${TODAY},09:00,2,"old, Kept, Gone"`);
		await tapAll(user, "import-confirm", "back", "tab-health", "mood-row");
		await user.tap(`field-tags-${stored().moodTags.find(({ name }) => name === "Kept").id}`);
		await user.tap("save");
		await user.tap("mood-row", 1);
		await saveWith(user, { note: "Edited" });
		await user.restart();
		await tapAll(user, "tab-today", "open-settings", "take-back-import");
		await user.isAsked("You have edited 1 of them since");
		await user.answer("confirm");
		await user.misses("take-back-import");
		expect(stored().moodEntries).toMatchObject([{ note: "Mine" }]);
		expect(
			stored()
				.moodTags.map(({ name }) => name)
				.sort(),
		).toEqual(["Kept", "Old"]);
	});
});

test("with a hundred tags the form shows the most used and the entry's own, and leads to the rest", async () => {
	const moodTags = Array.from({ length: 100 }, (_, index) => ({ id: `tag-${index}`, name: `Tag ${index}` }));
	const tagged = (day, ...numbers) => ({
		...mood(day, 3),
		tagIds: JSON.stringify(numbers.map((number) => `tag-${number}`)),
	});
	const usual = Array.from({ length: 12 }, (_, index) => 80 + index);
	const user = await launch({
		records: {
			moodTags,
			moodEntries: [tagged(TODAY, 5), ...[-1, -2].map((ago) => tagged(dayFrom(TODAY, ago), ...usual))],
		},
	});
	await tapAll(user, "tab-health", "mood-row", "field-tags-tag-5");
	await user.seesAll(
		/^field-tags-/,
		[5, ...usual].map((number) => `Tag ${number}`),
	);
	await user.tap("more-tags");
	expect(all(/^field-tags-/)).toHaveLength(108);
});

describe("the report", () => {
	const HOSTILE = `<script>alert(1)</script><img src="x"> & %{count} \${x}`;
	const records = {
		moodTags: [{ id: "own", name: "<i>Band</i>" }],
		moodEntries: [
			...[1, 1, 1].map((score) => mood("2027-01-04", score)),
			{ ...mood("2027-01-06", 5, HOSTILE), tagIds: '["own"]' },
			mood("2026-12-07", 4, "Too early for 30 days"),
		],
		sleepEntries: [sleep("2027-01-04", 420), sleep("2027-01-05", 450)],
		activityEntries: [activity("2027-01-04", 20), activity("2027-01-05", 45)],
	};
	const page = () => files.printed.at(-1).html;
	const words = () =>
		page()
			.replace(/<style>[^]*<\/style>/, "")
			.replace(/<[^>]*>/g, " ")
			.replace(/\s+/g, " ");

	async function inReport(options) {
		const user = await launch({ records, ...options });
		await tapAll(user, "tab-health", "open-mood-history", "open-report");
		return user;
	}

	test("has the screens' figures for the last 30 days and no note, and leaves only its file", async () => {
		const user = await inReport();
		await user.tap("save-report");
		await user.sees("backup-outcome", `Report saved as mood-report-${TODAY}.pdf`);
		expect([...files.stored.keys()]).toEqual([`${FOLDER}/mood-report-${TODAY}.pdf`]);
		expect(files.printed).toMatchObject([{ width: 612, height: 792 }]);

		for (const part of [
			"Dec 8, 2026 – Jan 6, 2027",
			"self-reported",
			"2 of 30 Days logged 3.0 Average",
			"1 Awful 3 entries",
			"Band&lt;/i&gt; 1 day",
			"Jan 4 – Jan 6 2 3.0 7 h 15 min 1 h 5 min",
		]) {
			expect(words()).toContain(part);
		}
		expect(page()).not.toMatch(/alert|Too early/);
		expect(page().match(/class="line"[^>]* d="([^"]*)"/)[1]).toMatch(/^M[^LM]*M[^LM]*$/);
	});

	test("adds notes only when asked each time, as text", async () => {
		// Turning a switch off sends a command to its native view, which is not here.
		expectFaults(/dispatchCommand/);
		const user = await inReport();
		await user.toggle("field-withNotes");
		await tapAll(user, "field-range-90", "save-report");
		expect(words()).toContain("Too early for 30 days");
		expect(page()).toContain("&lt;script&gt;alert(1)&lt;/script&gt;&lt;img src=&quot;x&quot;&gt; &amp; %{count} ${x}");
		expect(page()).not.toMatch(/<script|<img|<i>|https?:|url\(/);
		await user.holds("field-withNotes", false);
	});

	test("is on A4 in Brazil, in Portuguese, without what is not tracked", async () => {
		const user = await inReport({
			locale: "pt-BR",
			records: { ...fullTourRecords(), settings: [{ id: "settings", tracksSleep: 0 }] },
		});
		await tapAll(user, "field-range-90", "save-report");
		expect(files.printed).toMatchObject([{ width: 595, height: 842 }]);
		expect(words()).toContain("Atividade total");
		expect(words()).not.toMatch(/sono|noites/i);
	});

	test("names the pattern that Patterns names", async () => {
		const user = await inReport({ records: fullTourRecords() });
		await tapAll(user, "field-range-90", "save-report", "back", "mood-view-patterns");
		const [, mean, days] = words().match(/A lower mood goes with short nights\. (\S+) on those days \((\d+) days\)/);
		await user.sees("pattern-sleep", `${mean} (${days} days)`);
	});

	test("refuses dates that are backwards, ahead or without moods", async () => {
		const user = await inReport();
		await user.tap("field-range-custom");
		for (const [from, to, id, message] of [
			["2027-01-05", "2027-01-04", "problem-to", "can't be before"],
			["2027-01-05", "2027-01-07", "problem-to", "future"],
			["2027-01-05", "2027-01-05", "backup-outcome", "no moods on these dates"],
		]) {
			await user.type("field-from", from);
			await user.type("field-to", to);
			await user.tap("save-report");
			await user.sees(id, message);
		}
		expect(files.calls).toEqual([]);
	});

	test("that is not drawn or not written says so and leaves nothing, and one left by a kill goes with all data", async () => {
		expectFaults(/not drawn|refused/);
		const user = await inReport();
		for (const phone of [
			{ printsNothing: true },
			{
				printsNothing: false,
				onWrite() {
					throw new Error("refused");
				},
			},
		]) {
			Object.assign(files, phone);
			await user.tap("save-report");
			await user.sees("backup-outcome", "No report was saved");
			expect(files.stored.size).toBe(0);
		}
		files.stored.set("/Library/Caches/Print/left.pdf", new Uint8Array(1));
		await tapAll(user, "back", "back", "tab-today", "open-settings", "delete-all");
		await user.type("field-confirmation", "DELETE");
		await user.tap("confirm");
		expect(files.stored.size).toBe(0);
	});
});
