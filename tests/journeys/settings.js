import { journey, saveWith, tapAll } from "../support/journey";
import { fast, mood, reminder, sleep, stamp, task, TODAY, water } from "../support/rows";

export const settings = [
	journey(
		"acceptance 12: deleting all data returns to the empty state, with no notification left",
		{
			records: {
				moodEntries: [mood(TODAY, 4)],
				tasks: [task("Pay rent", TODAY)],
				reminders: [reminder("Pill", "14:30")],
				fasts: [fast(stamp(TODAY, "08:00"), null)],
				settings: [{ id: "settings", waterGoalMl: 3000 }],
			},
		},
		async (user) => {
			await tapAll(user, "open-settings", "delete-all");
			await user.type("field-confirmation", "delet");
			await user.tap("confirm");
			await user.sees("problem-confirmation", "nothing was deleted");
			await user.type("field-confirmation", " delete ");
			await user.tap("confirm");
			await user.sees("empty", "Nothing planned today");
			await user.sees("summary-card", "Log something");
			await user.sees("water-total", "0/2000");
			await user.wait(24 * 3_600_000);
			await user.isNotNotified();
			await tapAll(user, "tab-fasting", "open-protocols");
			await user.seesAll("protocol-row", ["12:12", "14:10", "16:8", "18:6", "20:4"]);
		},
	),

	journey(
		"in Portuguese the word is APAGAR",
		{ locale: "pt-BR", records: { tasks: [task("Aluguel", TODAY)] } },
		async (user) => {
			await tapAll(user, "open-settings", "delete-all");
			await user.type("field-confirmation", "Apagar");
			await user.tap("confirm");
			await user.sees("empty", "Nada planejado para hoje");
		},
	),

	journey(
		"a changed goal counts from today, and a past day keeps the goal that it had",
		{ records: { waterEntries: [water(TODAY, 1000)], sleepEntries: [sleep("2027-01-05", 360)] } },
		async (user) => {
			await user.tap("open-settings");
			await saveWith(user, { waterGoalMl: "249", sleepGoalH: "17", activityGoalMin: "", targetKg: "x" });
			await user.sees("problem-waterGoalMl", "from 250 to 10,000");
			await user.sees("problem-sleepGoalH", "from 1 to 16");
			await user.sees("problem-activityGoalMin", "from 1 to 600");
			await user.sees("problem-targetKg", "from 20 to 400");
			await saveWith(user, { waterGoalMl: "2.500", sleepGoalH: "7,5", activityGoalMin: "45", targetKg: "70" });
			await user.sees("water-total", "1000/2500 ml (40%)");
			await tapAll(user, "tab-health", "day-previous", "open-summary");
			await user.sees("summary-score", "75");
			await user.sees("line-weight", /No weight logged$/);
			await user.tap("day-next");
			await user.sees("line-weight", "Your target is 70.0 kg");
		},
	),

	journey("imperial units read back as typed, and switching back changes nothing", {}, async (user) => {
		await tapAll(user, "open-settings", "field-units-imperial");
		await user.holds("field-waterGoalMl", "67.6");
		await user.tap("save");
		await user.sees("water-add-250", "+8 fl oz");
		await tapAll(user, "water-add-250", "tab-health", "card-weight");
		await saveWith(user, { kg: "160.3" });
		await user.sees("card-weight", "160.3 lb");
		await tapAll(user, "tab-today", "open-settings", "field-units-metric", "save");
		await user.sees("water-total", "237/2000 ml");
		await user.tap("tab-health");
		await user.sees("card-weight", "72.7 kg");
	}),

	journey(
		"a Sunday start moves the grid and the week, and loses no goal",
		{ records: { weeklyGoals: [{ title: "Run", weekStart: "2027-01-04", target: 3, progress: 1 }] } },
		async (user) => {
			await tapAll(user, "tab-plan", "plan-goals");
			await user.sees("week-title", "Jan 4 – Jan 10");
			await tapAll(user, "tab-today", "open-settings", "field-weekStart-sun", "save", "tab-plan");
			await user.sees("week-title", "Jan 3 – Jan 9");
			await user.seesAll("goal-row", ["Run"]);
			await user.tap("plan-calendar");
			await user.sees("weekdays", /^Sun/);
		},
	),
];
