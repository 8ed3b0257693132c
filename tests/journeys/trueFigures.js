import { journey, saveWith, tapAll } from "../support/journey";
import { activity, dayFrom, fast, mood, stamp, TODAY, water } from "../support/rows";

const YESTERDAY = dayFrom(TODAY, -1);
const TWENTY_FOUR = "field-protocolId-00000000-0000-4000-8000-000000002004";
const switchTo = (user, units) => tapAll(user, "tab-today", "open-settings", `field-units-${units}`, "save");

export const trueFigures = [
	journey(
		"days entered in ml keep their score, tick and note in fl oz",
		{ records: { waterEntries: [...Array(5).fill(water(TODAY, 400)), ...Array(4).fill(water(YESTERDAY, 249))] } },
		async (user) => {
			await switchTo(user, "imperial");
			await user.sees("water-total", "67.6/67.6 fl oz (100%)");
			await tapAll(user, "summary-card", "day-previous");
			await user.sees("line-water", "49% of");
			await user.sees("note-hydration");
		},
	),

	journey("a day entered in fl oz keeps them in ml", {}, async (user) => {
		await tapAll(user, "open-settings", "field-units-imperial");
		await saveWith(user, { waterGoalMl: "64", targetKg: "154.3" });
		await user.sees("water-add-500", "+16 fl oz");
		await tapAll(user, ...Array(4).fill("water-add-500"), "quick-weight");
		await saveWith(user, { kg: "154.4" });
		await user.sees("water-total", "64.0/64.0 fl oz (100%)");
		await switchTo(user, "metric");
		await user.sees("water-total", "1893/1893 ml (100%)");
		await user.hears("quick-weight", /70\.0 kg$/);
	}),

	journey(
		"a target weight that is set today marks no earlier day",
		{ records: { weightEntries: [YESTERDAY, TODAY].map((date) => ({ date, kg: 70 })) } },
		async (user) => {
			await user.tap("open-settings");
			await saveWith(user, { targetKg: "70" });
			await user.tap("summary-card");
			await user.sees("line-weight", "Target reached");
			await user.tap("day-previous");
			await user.sees("line-weight", /^\P{L}*\p{L}[^.]*70\.0 kg$/u);
		},
	),

	journey(
		"on a day with an activity Health opens a blank form, each type offers its last length, and Save has Undo",
		{ records: { activityEntries: [{ ...activity(YESTERDAY, 50), type: "gym" }, activity(TODAY, 20, 2500)] } },
		async (user) => {
			await tapAll(user, "tab-health", "card-activity");
			await user.seesAll("entry-row", ["Walk · 20 min"]);
			await user.holds("field-minutes", "");
			await user.tap("field-type-walk");
			await user.holds("field-minutes", "20");
			await tapAll(user, "field-type-gym", "save");
			await user.sees("toast", "Added Gym · 50 min");
			await user.tap("undo");
			await user.sees("card-activity", /Activity20 min/);

			await user.tap("card-activity");
			await user.type("field-minutes", "15");
			await user.tap("field-type-gym");
			await user.holds("field-minutes", "15");
		},
	),

	journey(
		"an amount typed like the last one is saved beside a quick button's",
		{ records: { waterEntries: [water(YESTERDAY, 250)] } },
		async (user) => {
			await user.tap("open-water");
			for (const text of ["2", "25", "250"]) await user.type("field-ml", text);
			await tapAll(user, "water-add-500", "save");
			await user.sees("quick-sleep");
			await user.sees("water-total", /^750\//);
		},
	),

	journey("changing only a night's quality asks nothing", {}, async (user) => {
		await tapAll(user, "tab-health", "card-sleep", "save", "card-sleep", "field-quality-5", "save");
		await user.sees("card-sleep", /8 h.*Quality 5/);
		await user.misses("toast");
	}),

	journey("a past fast's end follows its protocol and its start, until it is set by hand", {}, async (user) => {
		await tapAll(user, "tab-fasting", "open-history", "add-fast", TWENTY_FOUR);
		await user.sees("fast-length", /20 h$/);
		await user.type("field-start-date", "2026-12-29");
		await user.holds("field-end-date", "2026-12-30");
		await user.type("field-end-time", "17:00");
		await saveWith(user, { "start-time": "19:00" });
		await user.seesAll("fast-row", [/20:4 · Completed22 h/]);
	}),

	journey(
		"a fast has one length, and its protocol can be corrected",
		{ records: { fasts: [fast("2027-01-05T20:00:40.000-03:00", stamp(TODAY, "12:00"), "ended_early")] } },
		async (user) => {
			await tapAll(user, "tab-fasting", "open-history");
			await user.sees("fast-row", "15 h 59 min");
			await user.tap("fast-row");
			await user.sees("fast-length", "15 h 59 min");
			await tapAll(user, TWENTY_FOUR.replace("2004", "1410"), "save");
			await user.seesAll("fast-row", ["14:10 · Completed"]);
		},
	),

	journey(
		"a search outlasts a look at the calendar",
		{ records: { moodEntries: [mood(TODAY, 4, "Long\n\nwalk"), mood(TODAY, 2, "Rain")] } },
		async (user) => {
			await tapAll(user, "tab-health", "open-mood-history", "mood-view-notes");
			await user.type("mood-search", "long walk");
			await tapAll(user, "mood-view-calendar", "mood-view-notes");
			await user.seesAll("mood-row", ["Long walk"]);
		},
	),
];
