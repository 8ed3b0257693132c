import { journey, saveWith, tapAll } from "../support/journey";
import { activity, dayFrom, mood, sleep, stamp, TODAY, water } from "../support/rows";

const YESTERDAY = dayFrom(TODAY, -1);
const TOMORROW = dayFrom(TODAY, 1);

export const health = [
	journey("acceptance 5: two taps on +500 fill half the bar", {}, async (user) => {
		await tapAll(user, "water-add-500", "water-add-500");
		await user.sees("water-total", "1000/2000 ml (50%)");
	}),

	journey("acceptance 11: sleep from 23:00 to 22:30 is refused", {}, async (user) => {
		await tapAll(user, "tab-health", "card-sleep");
		await saveWith(user, { bedtime: "23:00", wakeTime: "22:30" });
		await user.sees("problem-wakeTime", "Sleep must last from 1 to 16 hours, and this is 23 h 30 min.");
		await user.holds("field-wakeTime", "22:30");
	}),

	journey(
		"the Sleep card starts from the logged night, a second one asks to replace it, and correcting it does not",
		{ records: { sleepEntries: [sleep(YESTERDAY, 300), sleep(TODAY, 450)] } },
		async (user) => {
			await tapAll(user, "tab-health", "card-sleep");
			await user.holds("field-bedtime", "23:30");
			await user.sees("sleep-length", "7 h 30 min");
			await saveWith(user, { bedtime: "01:00" });
			await user.isAsked("This day already has 7 h 30 min of sleep. The new entry has 6 h.");
			await user.answer("cancel");
			await user.sees("sleep-length", /^6 h$/);
			await user.seesAll("entry-row", ["7 h 30 min"]);
			await user.tap("save");
			await user.answer("confirm");
			await user.sees("card-sleep", "6 h");
			await tapAll(user, "card-sleep", "entry-row");
			await user.sees("delete");
			await tapAll(user, "field-quality-5", "save");
			await user.sees("card-sleep", "Quality 5 of 5");
		},
	),

	journey("activity takes grouped steps, names a bad range, and adds up", {}, async (user) => {
		await tapAll(user, "tab-health", "card-activity", "field-type-run");
		await saveWith(user, { minutes: "601", steps: "lots" });
		await user.sees("problem-minutes", "Minutes: enter a whole number from 1 to 600.");
		await user.sees("problem-steps", "Steps: enter a whole number from 0 to 200,000.");
		await saveWith(user, { minutes: " 45 ", steps: "10.000" });
		await user.tap("card-activity");
		await user.seesAll("entry-row", ["Run · 45 min"]);
		await saveWith(user, { minutes: "20" });
		await user.sees("card-activity", /1 h 5 min.*10,000 steps/);
	}),

	journey("weight takes a decimal comma, and a later save replaces the day's", { locale: "pt-BR" }, async (user) => {
		await tapAll(user, "tab-health", "card-weight");
		await saveWith(user, { kg: "72,45" });
		await user.sees("problem-kg", "Peso (kg): digite um número de 20 a 400, com no máximo uma casa decimal.");
		await saveWith(user, { kg: "72,4" });
		await user.sees("card-weight", "72,4 kg");
		await user.tap("card-weight");
		await saveWith(user, { kg: "71.9", date: "2027-01-07" });
		await user.sees("problem-date", "futuro");
		await saveWith(user, { date: TODAY });
		await user.tap("card-weight");
		await user.seesAll("entry-row", ["71,9 kg"]);
	}),

	journey(
		"water shows a total past the goal, and a wrong tap can be removed",
		{ records: { waterEntries: [water(TODAY, 2000)] } },
		async (user) => {
			await user.tap("water-add-250");
			await user.sees("water-total", "2250/2000 ml (112%)");
			await user.tap("undo");
			await user.sees("water-total", "2000/2000 ml (100%)");
			await user.tap("open-water");
			await saveWith(user, { ml: "49" });
			await user.sees("problem-ml", "from 50 to 2000");
			await user.type("field-ml", "2000");
			await tapAll(user, "entry-row", "delete");
			await user.sees("water-total", /^0\/2000/);
			await user.tap("undo");
			await user.sees("water-total", /^2000\/2000/);
		},
	),

	journey("quick water on a past day goes to that day", {}, async (user) => {
		await tapAll(user, "tab-health", "day-previous", "card-water", "water-add-250");
		await user.seesAll("entry-row", ["250 ml12:00 PM"]);
		await user.back();
		await user.tap("tab-today");
		await user.sees("water-total", /^0\/2000/);
	}),

	journey(
		"a weight moved onto a day that has one replaces it, and Undo puts both back",
		{
			records: {
				weightEntries: [
					{ date: YESTERDAY, kg: 71 },
					{ date: TODAY, kg: 72.4 },
				],
			},
		},
		async (user) => {
			await tapAll(user, "tab-health", "card-weight", "entry-row");
			await user.sees("delete");
			await saveWith(user, { date: YESTERDAY });
			await user.seesAll("toast", ["Replaced 71.0 kg with 72.4 kg", "Saved: Yesterday"]);
			await user.sees("card-weight", "Not logged");
			await user.tap("undo");
			await user.sees("card-weight", "72.4 kg");
			await user.tap("day-previous");
			await user.sees("card-weight", "71.0 kg");
		},
	),

	journey(
		"Undo brings back a deleted night whose day was taken, and offers the other back in turn",
		{ records: { sleepEntries: [sleep(TODAY, 450)] } },
		async (user) => {
			await tapAll(user, "quick-sleep", "entry-row", "delete");
			await user.sees("quick-sleep", "Log");
			await user.tap("quick-sleep");
			await saveWith(user, { bedtime: "01:00" });
			await user.sees("quick-sleep", "6 h");
			await user.tap("undo");
			await user.sees("quick-sleep", "7 h 30");
			await user.seesAll("toast", ["Replaced 6 h with 7 h 30 min"]);
			await user.tap("undo");
			await user.sees("quick-sleep", "6 h");
			await user.misses("toast");
		},
	),

	journey(
		"in a water form left open overnight the buttons add to the new day, and Save adds nothing more",
		{ now: "2027-01-06T23:50:00-03:00", records: { waterEntries: [water(TODAY, 330)] } },
		async (user) => {
			await user.tap("open-water");
			await user.holds("field-ml", "330");
			await user.returnAt(stamp(TOMORROW, "07:30"));
			await user.sees("water-total", /^0\/2000/);
			await user.tap("water-add-500");
			await user.sees("toast", /^Added 500 mlUndo/);
			await user.holds("field-date", TOMORROW);
			await user.holds("field-ml", "");
			await user.tap("save");
			await user.sees("quick-sleep");
			await user.tap("open-water");
			await user.seesAll("entry-row", ["500 ml7:30 AM"]);
			await user.type("field-date", TODAY);
			await user.seesAll("entry-row", ["330 ml"]);
			await user.tap("water-add-250");
			await user.seesAll("entry-row", ["330 ml", "250 ml12:00 PM"]);
			await user.seesAll("toast", ["Added 500 ml", "Added 250 ml · Yesterday"]);
		},
	),

	journey("fluid ounces add up and compare as typed", { now: "2027-01-06T19:00:00-03:00" }, async (user) => {
		const drink = async (opener, count, ml) => {
			for (let glass = 0; glass < count; glass++) {
				await user.tap(opener);
				await (glass === 0 ? saveWith(user, { ml }) : user.tap("save"));
			}
		};
		await tapAll(user, "open-settings", "field-units-imperial");
		await saveWith(user, { waterGoalMl: "64" });
		await drink("open-water", 1, "32");
		await user.sees("water-total", "32.0/64.0 fl oz (50%)");
		await user.tap("summary-card");
		await user.sees("summary-score", /^50$/);
		await user.misses("note-hydration");
		await user.back();

		await user.returnAt(stamp(TOMORROW, "19:00"));
		await drink("open-water", 4, "16");
		await user.sees("water-total", "64.0/64.0 fl oz (100%)");
		await user.sees("reached");
		await user.returnAt(stamp(dayFrom(TODAY, 2), "19:00"));
		await drink("open-water", 8, "8");
		await user.tap("tab-health");
		await user.sees("card-water", /^💧Water.?64\.0 fl oz/u);
	}),

	journey(
		"entries in a repeated hour are listed as they happened",
		{ zone: "Europe/Lisbon", now: "2027-10-31T01:40:00+01:00" },
		async (user) => {
			await user.tap("water-add-500");
			await user.returnAt("2027-10-31T01:10:00+00:00");
			await tapAll(user, "water-add-250", "open-water");
			await user.seesAll("entry-row", ["500 ml1:40 AM", "250 ml1:10 AM"]);
			await user.holds("field-ml", "250");
		},
	),

	journey(
		"after a flight west, entries are listed as they happened and tomorrow's can be reached",
		{ zone: "Asia/Tokyo", now: "2027-01-06T23:00:00+09:00" },
		async (user) => {
			await user.tap("water-add-500");
			await user.returnAt("2027-01-07T01:00:00+09:00");
			await user.tap("water-add-250");
			await user.travel("America/Sao_Paulo");
			await tapAll(user, "water-add-250", "tab-health", "card-water");
			await user.seesAll("entry-row", ["500 ml11:00 PM", /250 ml1:0. PM/]);
			await tapAll(user, "back", "day-next");
			await user.sees("day-title", "Tomorrow");
			await tapAll(user, "card-water", "save");
			await user.sees("problem-at", "future");
			await tapAll(user, "entry-row", "delete");
			await user.sees("day-title", "Today");
		},
	),

	journey(
		"Health's date opens a calendar, every arrow tap counts, and one tap leads back to today",
		{ records: { activityEntries: [activity("2026-11-20", 45)], moodEntries: [mood("2026-11-18", 4)] } },
		async (user) => {
			await user.tap("tab-health");
			await user.misses("day-today");
			await user.tap("day-title");
			await tapAll(user, "month-previous", "month-previous", "day-picker-2026-11-20");
			await user.sees("card-activity", "45 min");
			await user.misses("day-picker");
			await user.tapTwice("day-previous", 0, 100);
			await user.sees("day-title", "November 18");
			await user.sees("mood-average", "4.0");
			await user.tap("day-today");
			await user.sees("day-title", "January 6");
		},
	),

	journey(
		"a long day is listed a page at a time",
		{ records: { waterEntries: Array.from({ length: 23 }, (_, index) => water(TODAY, 100 + index)) } },
		async (user) => {
			const amounts = (count) => Array.from({ length: count }, (_, index) => `${100 + index} ml`);
			await user.tap("open-water");
			await user.seesAll("entry-row", amounts(20));
			await user.tap("more-entries");
			await user.seesAll("entry-row", amounts(23));
			await user.misses("more-entries");
		},
	),
];
