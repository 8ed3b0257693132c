import { journey, saveWith, tapAll } from "../support/journey";
import { PLACES } from "../support/places";
import { dayFrom, mood as moodRow, TODAY } from "../support/rows";

const AWKWARD_NOTE = `Ação 😀 "quotes" 'too'; DROP TABLE moodEntries; -- %{word} <b>x</b>\nsecond line`;
const oneMood = { records: { moodEntries: [moodRow(TODAY, 2, "Rainy")] } };

const inEachPlace = PLACES.flatMap(({ name, start, words, afternoon }) => [
	journey(`one tap from launch saves a mood, which outlives a restart: ${name}`, start, async (user) => {
		await user.hears("quick-mood-4", `${words[4]}, 4 ${words.of} 5`);
		await user.tap("quick-mood-4");
		await user.sees("toast", words[4]);
		await user.restart();
		await user.tap("tab-health");
		await user.seesAll("mood-row", [`${words[4]} · ${afternoon}`]);
	}),

	journey(`a note added from the toast reads back as typed: ${name}`, start, async (user) => {
		await tapAll(user, "quick-mood-3", "add-note");
		await saveWith(user, { note: `  ${AWKWARD_NOTE}\n` });
		await tapAll(user, "tab-health", "open-mood-history");
		await user.seesAll("mood-row", ["%{word} <b>x</b>"]);
		await user.tap("mood-row");
		await user.holds("field-note", AWKWARD_NOTE);
	}),

	journey(`the average follows each save, edit, delete and undo everywhere: ${name}`, start, async (user) => {
		const average = (figure, score, count) =>
			`${figure.replace(".", words.mark)} · ${words[score]} · ${count} ${words.entries}`;
		for (const [index, score] of [2, 3, 5].entries()) {
			await user.tap(`quick-mood-${score}`);
			await user.sees("today-mood-average", `· ${index + 1} `);
		}
		await user.sees("today-mood-average", average("3.3", 3, 3));
		await user.tap("tab-health");
		await user.sees("mood-average", `3${words.mark}3`);
		await user.tap("open-mood-history");
		await user.tap("mood-row", words[2]);
		await tapAll(user, "field-score-4", "save");
		await user.sees("history-average", average("4.0", 4, 3));
		await user.wait(5000);
		await user.tap("mood-row", words[3]);
		await user.tap("delete");
		await user.sees("history-average", average("4.5", 5, 2));
		await user.tap("undo");
		await user.sees("history-average", average("4.0", 4, 3));
		await user.back();
		await user.tap("open-summary");
		await user.sees("line-mood", average("4.0", 4, 3));
	}),
]);

export const mood = [
	...inEachPlace,

	journey("Undo takes a quick mood back, and is gone after five seconds", {}, async (user) => {
		await tapAll(user, "quick-mood-1", "undo");
		await user.misses("today-mood-average");
		await user.tap("quick-mood-5");
		await user.sees("undo");
		await user.wait(5000);
		await user.misses("undo");
		await user.sees("today-mood-average", "5.0 · Great · 1 entry");
	}),

	journey("Add note opens its own entry, also over another mood form", {}, async (user) => {
		await tapAll(user, "quick-mood-2", "tab-health", "card-mood", "field-score-5", "add-note");
		await saveWith(user, { note: "For the quick one" });
		await user.seesAll("mood-row", [/Bad.*For the quick one/]);
		await user.tap("save");
		await user.sees("mood-average", "3.5");
	}),

	journey("no score is preselected, and the form keeps its note when it is refused", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood");
		await user.holds("field-date", TODAY);
		await user.holds("field-at", "14:00");
		await saveWith(user, { note: "Kept" });
		await user.sees("problem-score", "Mood: choose one.");
		await user.tap("field-score-2");
		await user.misses("problem-score");
		await saveWith(user, { at: "15:00" });
		await user.sees("problem-at", "can't be in the future");
		await user.holds("field-note", "Kept");
	}),

	journey("a missed day opens at noon, and shows only a time that was chosen", {}, async (user) => {
		await tapAll(user, "tab-health", "day-previous", "card-mood");
		await user.holds("field-date", "2027-01-05");
		await user.holds("field-at", "12:00");
		await tapAll(user, "field-score-5", "save", "card-mood", "field-score-1");
		await saveWith(user, { at: "08:15" });
		await user.sees("mood-average", "3.0");
		await user.seesAll("mood-row", ["Awful · 8:15 AM", /Great$/]);
		await user.tap("day-next");
		await user.sees("card-mood", "Not logged");
	}),

	journey("an entry moves to another day from the list under the form", oneMood, async (user) => {
		await tapAll(user, "tab-health", "card-mood");
		await user.sees("field-note");
		await user.tap("mood-row");
		await user.holds("field-note", "Rainy");
		await saveWith(user, { date: "2027-01-05" });
		await user.sees("card-mood", "Not logged");
		await user.tap("day-previous");
		await user.seesAll("mood-row", ["Bad · 9:00 AM"]);
	}),

	journey("a note holds 20,000 characters, counted in code points, and is never cut", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-3");
		await user.type("field-note", "a".repeat(1700));
		await user.misses("counter");
		await saveWith(user, { note: "😀".repeat(20_001) });
		await user.sees("counter", "20,001 of 20,000");
		await user.sees("problem-note", "Note: up to 20,000 characters fit, and this has 20,001.");
		await user.holds("field-note", "😀".repeat(20_001));
		await saveWith(user, { note: "😀".repeat(20_000) });
		await user.sees("mood-average", "3.0");
		await user.tap("mood-row");
		await user.holds("field-note", "😀".repeat(20_000));
	}),

	journey("leaving with unsaved changes asks first", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood");
		await user.type("field-note", "Half a thought");
		await user.back();
		await user.answer("cancel");
		await user.holds("field-note", "Half a thought");
		await user.back();
		await user.answer("confirm");
		await user.sees("card-mood");
		await user.misses("resume-draft");
		await user.tap("card-mood");
		await user.holds("field-note", "");
	}),

	journey(
		"the notes view is newest first and loads in pages",
		{
			records: {
				moodEntries: Array.from({ length: 35 }, (_, ago) => moodRow(dayFrom(TODAY, -ago), 3, `${ago} days ago.`)),
			},
		},
		async (user) => {
			await tapAll(user, "tab-health", "open-mood-history", "mood-view-notes");
			await user.sees("history-average");
			await user.sees("mood-row", "0 days ago.");
			await user.scrollsTo("mood-row", "34 days ago.");
		},
	),

	journey(
		"an entry keeps its day and time after travel, also when it is corrected",
		{ now: "2027-01-06T22:30:00-03:00" },
		async (user) => {
			await user.tap("quick-mood-4");
			await user.sees("today-mood-average");
			await user.travel("Asia/Tokyo");
			await user.sees("subtitle", "January 7");
			await user.misses("today-mood-average");
			await tapAll(user, "tab-health", "day-previous", "mood-row", "field-score-5", "save");
			await user.sees("day-title", "January 6");
			await user.seesAll("mood-row", ["Great · 10:30 PM"]);
		},
	),

	journey(
		"at midnight the screens move on, but an open form and a picked day stay",
		{ now: "2027-01-06T23:58:00-03:00" },
		async (user) => {
			await tapAll(user, "tab-health", "card-mood", "field-score-3");
			await user.wait(3 * 60_000);
			await user.holds("field-date", TODAY);
			await user.tap("save");
			await user.sees("day-title", "January 7");
			await user.sees("card-mood", "Not logged");
			await user.tap("day-previous");
			await user.seesAll("mood-row", ["11:58 PM"]);
			await user.returnAt("2027-01-08T09:00:00-03:00");
			await user.sees("day-title", "January 6");
			await tapAll(user, "tab-today", "quick-mood-5");
			await user.sees("subtitle", "January 8");
			await user.sees("today-mood-average", "1 entry");
		},
	),

	journey(
		"a time that daylight saving skips moves forward",
		{ zone: "Europe/Lisbon", now: "2027-03-28T10:00:00+01:00" },
		async (user) => {
			await tapAll(user, "tab-health", "card-mood", "field-score-3");
			await saveWith(user, { at: "01:30" });
			await user.sees("card-mood");
			await user.seesAll("mood-row", ["2:30 AM"]);
		},
	),

	journey(
		"any other language gives English, with the device's numbers and clock",
		{ locale: "de-DE" },
		async (user) => {
			await tapAll(user, "quick-mood-4", "tab-health");
			await user.sees("mood-average", "4,0");
			await user.seesAll("mood-row", ["Good · 14:00"]);
			await user.sees("day-title", "January");
		},
	),

	journey("Portugal gets Portuguese too", { locale: "pt-PT" }, (user) => user.sees("tab-health", "Saúde")),
];
