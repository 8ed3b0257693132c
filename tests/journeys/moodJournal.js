import { journey, saveWith, tapAll } from "../support/journey";
import { dayFrom, mood, sleep, TODAY } from "../support/rows";

const OPEN = ["tab-health", "open-mood-history"];
const tagged = (entry, ...tagIds) => ({ ...entry, tagIds: JSON.stringify(tagIds) });

const isShort = (ago) => [1, 5, 6, 10, 15, 19].includes(ago);
const threeWeeks = {
	records: {
		moodEntries: Array.from({ length: 24 }, (_, ago) =>
			tagged(mood(dayFrom(TODAY, -ago), (isShort(ago) ? 1 : 3) + Number(ago % 3 > 0)), ...(ago < 2 ? ["work"] : [])),
		),
		sleepEntries: Array.from({ length: 21 }, (_, ago) => sleep(dayFrom(TODAY, -ago), isShort(ago) ? 420 : 421)),
	},
};

export const moodJournal = [
	journey(
		"the calendar shows each day, logs a missed one, and reaches any month through the year",
		{
			records: {
				moodEntries: [
					...[1, 1, 1].map((score) => mood("2027-01-04", score, "Monday")),
					mood("2027-01-05", 5),
					mood("2026-03-14", 4, "Spring"),
				],
			},
		},
		async (user) => {
			await tapAll(user, ...OPEN);
			await user.hears("mood-day-2027-01-04", "Monday, January 4, 1.0 · Awful · 3 entries");
			await user.hears("mood-day-2027-01-06", "Wednesday, January 6, Today, Not logged");
			await user.sees("mood-day-2027-01-05", "😄");
			await user.sees("month-average", "3.0");
			await user.sees("spread-1", "Awful3");
			await user.tap("mood-day-2027-01-04");
			await user.seesAll("mood-row", ["Monday", "Monday", "Monday"]);
			await user.tap("mood-day-2027-01-02");
			await user.sees("log-day", "Log this day");
			await user.tap("log-day");
			await user.holds("field-date", "2027-01-02");
			await tapAll(user, "field-score-4", "save");
			await user.sees("history-average", "4.0 · Good · 1 entry");
			await user.sees("month-average", "3.3");
			await tapAll(user, "open-year", "year-previous");
			await user.hears("mood-month-2026-03", "March, 4.0, Good, 1 day");
			await user.tap("mood-month-2026-03");
			await user.tap("mood-day-2026-03-14");
			await user.seesAll("mood-row", ["Spring"]);
			await user.sees("check-in-offer");
		},
	),

	journey("tags are chosen and made in the form, and travel in a draft and an Undo", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-4", "field-tags-outdoors", "add-tag");
		await saveWith(user, { name: " WORK " });
		await user.sees("problem-name", "already in use");
		await saveWith(user, { name: "x".repeat(31) });
		await user.sees("problem-name", "up to 30");
		await saveWith(user, { name: "Música" });
		await user.sees("field-note");
		await user.restart();
		await tapAll(user, "resume-draft", "save");
		await user.seesAll("mood-tag", ["Outdoors", "Música"]);
		await tapAll(user, "mood-row", "delete", "undo");
		await user.seesAll("mood-tag", ["Outdoors", "Música"]);
	}),

	journey(
		"a tag is renamed or removed everywhere, and its entries stay",
		{
			locale: "pt-BR",
			records: {
				moodTags: [{ id: "own", name: "Música" }],
				moodEntries: [tagged(mood(TODAY, 4, "Ensaio"), "work", "rest", "own")],
			},
		},
		async (user) => {
			await user.tap("tab-health");
			await user.seesAll("mood-tag", ["Trabalho", "Descanso", "Música"]);
			await tapAll(user, "mood-row", "edit-tags");
			await user.tap("tag-row", "Trabalho");
			await saveWith(user, { name: "MÚSICA" });
			await user.sees("problem-name");
			await saveWith(user, { name: "Escritório" });
			for (const name of ["Descanso", "Música"]) {
				await user.tap("tag-row", name);
				await tapAll(user, "delete", "yes");
			}
			await user.sees("tag-row");
			await user.restart();
			await user.seesAll("mood-row", ["Ensaio"]);
			await user.seesAll("mood-tag", ["Escritório"]);
		},
	),

	journey(
		"notes are searched as typed, apart from case and accents, and filtered by score and tag",
		{
			records: {
				moodEntries: [
					tagged(mood("2027-01-06", 2, `${"Long morning. ".repeat(100)}Reunião difícil`), "work"),
					mood("2027-01-05", 4, "Pasted REUNIÃO".normalize("NFD")),
					mood("2027-01-04", 5, "100% it’s a_b [ok]*"),
					tagged(mood("2027-01-03", 2), "work"),
				],
			},
		},
		async (user) => {
			await tapAll(user, ...OPEN, "mood-view-notes");
			await user.seesAll("mood-row", [/^.{0,200}…Work$/u, "Pasted", "100%", "Bad"]);
			await user.type("mood-search", "reuniao");
			await user.seesAll("match", ["Reunião", "REUNI"]);
			await user.tap("filter-score-4");
			await user.seesAll("mood-row", ["Pasted"]);
			await user.tap("filter-tag-work");
			await user.sees("empty", "Nothing found");
			await tapAll(user, "clear-search", "filter-score-2");
			await user.seesAll("mood-row", ["Long morning", "Bad"]);
			await tapAll(user, "filter-tag-work", "filter-score-4", "filter-score-2");
			for (const text of ["%", "_", "it's", "[ok]*"]) {
				await user.type("mood-search", text);
				await user.seesAll("match", [text.replace("'", "’")]);
				await user.seesAll("mood-row", ["100%"]);
			}
			await tapAll(user, "mood-row", "delete");
			await user.sees("empty", "Nothing found");
		},
	),

	journey("six short nights in three weeks are named, and the rest say what is missing", threeWeeks, async (user) => {
		await tapAll(user, ...OPEN, "mood-view-patterns");
		await user.sees("pattern-sleep", "A lower mood goes with short nights");
		await user.sees("pattern-sleep", "After short nights your mood averaged 1.7 (6 days), against 3.7 (15 days).");
		await user.misses("pattern-weekend");
		await user.sees("unclear-water", "Needs 5 more days with this and 5 without.");
		await user.seesAll("unclear-tag", [/Work.*Needs 3 more days with this/, "Family, Friends"]);
		await user.sees("mood-weekday-3", "Wednesday3.54 days");
		await user.sees("mood-time-morning", "Morning3.224 entries");
	}),
];
