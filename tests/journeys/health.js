import { journey, saveWith, tapAll } from "../support/journey";
import { sleep, TODAY, water } from "../support/rows";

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
		"a second night asks to replace the first, and correcting it does not",
		{ records: { sleepEntries: [sleep(TODAY, 480)] } },
		async (user) => {
			await tapAll(user, "tab-health", "card-sleep");
			await saveWith(user, { bedtime: "01:00" });
			await user.answer("cancel");
			await user.seesAll("entry-row", ["8 h"]);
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
			await user.type("field-ml", "");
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
];
