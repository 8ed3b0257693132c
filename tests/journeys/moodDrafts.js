import { journey, saveWith, tapAll } from "../support/journey";
import { mood, stamp, TODAY } from "../support/rows";

const RAINY = { id: "rainy", ...mood(TODAY, 2, "Rainy") };
const oneMood = { records: { moodEntries: [RAINY] } };

const storedDraft = (id, date, contents) => ({
	id,
	draft: JSON.stringify({ id, at: { date, time: "09:00", original: stamp(date, "09:00") }, ...contents }),
});

export const moodDrafts = [
	journey("a corrected mood outdates its toast, so Add note cannot bring the old score back", {}, async (user) => {
		await tapAll(user, "quick-mood-4", "tab-health", "mood-row", "field-score-1", "save");
		await user.sees("mood-average", "1.0");
		await user.misses("add-note");
		await user.tap("mood-row");
		await saveWith(user, { note: "Later" });
		await user.seesAll("mood-row", [/Awful.*Later/]);
	}),

	journey("a double tap on a face or on Save acts once", {}, async (user) => {
		await user.tapTwice("quick-mood-4");
		await user.sees("today-mood-average", "1 entry");
		await user.tap("undo");
		await user.misses("today-mood-average");
		await tapAll(user, "tab-health", "card-mood", "field-score-2");
		await user.tapTwice("save");
		await user.sees("mood-average", "1 entry");
		await user.sees("open-trends");
		await user.misses("field-note");
	}),

	journey("a draft belongs to its own day's form and link, and counts nowhere", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-2");
		await user.type("field-note", "On the 6th");
		await user.returnAt("2027-01-09T10:00:00-03:00");
		await user.restart();
		await user.tap("card-mood");
		await user.holds("field-date", "2027-01-09");
		await user.misses("draft");
		await user.type("field-note", "On the 9th");
		await user.restart();
		await user.sees("card-mood", "Not logged");
		await user.seesAll("resume-draft", ["Jan 6", "Today"]);
		await user.tap("resume-draft", "Today");
		await user.holds("field-note", "On the 9th");
		await tapAll(user, "field-score-5", "save");
		await user.seesAll("resume-draft", ["Jan 6"]);
		await tapAll(user, "day-previous", "day-previous", "day-previous");
		await user.sees("card-mood", "Not logged");
		await user.tap("card-mood");
		await user.sees("draft");
		await user.tap("save");
		await user.seesAll("mood-row", [/Bad · 2:00 PM.*On the 6th/]);
		await user.misses("resume-draft");
	}),

	journey("discarded text stays discarded", oneMood, async (user) => {
		await tapAll(user, "tab-health", "mood-row");
		await user.type("field-note", "Second thoughts");
		await user.restart();
		await tapAll(user, "resume-draft", "draft-action", "yes");
		await user.holds("field-note", "Rainy");
		await user.restart();
		await user.sees("mood-row", "Rainy");
		await user.misses("resume-draft");
	}),

	journey(
		"a resumed correction changes only what was touched",
		{
			records: {
				moodEntries: [RAINY],
				moodDrafts: [storedDraft("rainy", TODAY, { score: 5, note: "Rainy, then sun", touched: ["note"] })],
			},
		},
		async (user) => {
			await user.sees("resume-draft", "Unsaved changes");
			await tapAll(user, "resume-draft", "save", "tab-health");
			await user.seesAll("mood-row", [/Bad.*Rainy, then sun/]);
		},
	),

	journey("a note that was cleared and a tag that was taken off stay out of the draft", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-2");
		await user.type("field-note", "Better left unsaid");
		await user.type("field-note", "");
		await user.restart();
		await user.tap("resume-draft");
		await user.holds("field-note", "");
		await user.tap("field-tags-work");
		await user.wait(1000);
		await user.tap("field-tags-work");
		await user.restart();
		await tapAll(user, "resume-draft", "save");
		await user.seesAll("mood-row", [/Bad · 2:0\d\sPM$/]);
	}),

	journey("Delete asks nothing, and its Undo also brings back what was typed", oneMood, async (user) => {
		await tapAll(user, "tab-health", "mood-row");
		await user.type("field-note", "Second thoughts");
		await user.tap("delete");
		await user.sees("card-mood", "Not logged");
		await user.misses("resume-draft");
		await user.tap("undo");
		await user.seesAll("mood-row", ["Rainy"]);
		await user.tap("resume-draft");
		await user.holds("field-note", "Second thoughts");
	}),

	journey("text typed on a quick mood outlives its Undo, as an unsaved mood", {}, async (user) => {
		await tapAll(user, "quick-mood-4", "tab-health", "mood-row");
		await user.type("field-note", "Worth keeping");
		await user.wait(1000);
		await user.tap("undo");
		await user.restart();
		await user.sees("card-mood", "Not logged");
		await tapAll(user, "resume-draft", "save");
		await user.seesAll("mood-row", [/Good.*Worth keeping/]);
		await user.misses("resume-draft");
	}),

	journey(
		"a format 3 draft resumed in another zone takes a time that is past there",
		{ zone: "Asia/Tokyo", records: { moodDrafts: [storedDraft("old", TODAY, { score: 3, note: "Packing" })] } },
		async (user) => {
			await user.tap("resume-draft");
			await saveWith(user, { at: "01:15", date: "2027-01-07" });
			await user.tap("tab-health");
			await user.seesAll("mood-row", [/Okay · 1:15 AM.*Packing/]);
		},
	),

	journey(
		"a day of 500 long moods is listed in pages, under the average of them all",
		{
			records: {
				moodEntries: Array.from({ length: 500 }, (_, index) => mood(TODAY, index < 250 ? 1 : 5, "long ".repeat(399))),
			},
		},
		async (user) => {
			await user.tap("tab-health");
			await user.sees("mood-average", /3\.0.*500 entries/);
			await user.seesAll("mood-row", Array(10).fill("Awful"));
			await user.tap("more-moods");
			await user.seesAll("mood-row", Array(40).fill("Awful"));
		},
	),
];
