import { journey, saveWith, tapAll } from "../support/journey";
import { PLACES } from "../support/places";
import { activity, fast, mood, sleep, stamp, task, TODAY, water } from "../support/rows";

const YESTERDAY = "2027-01-05";
const settings = (changed) => [{ id: "settings", ...changed }];
const weights = (...kgs) => kgs.map((kg, ago) => ({ date: `2027-01-0${6 - ago}`, kg }));

export const summary = [
	journey("acceptance 6: all goals met and no tasks score 100", {}, async (user) => {
		await tapAll(user, "quick-mood-5", "tab-health", "card-sleep");
		await saveWith(user, { bedtime: "23:00", wakeTime: "07:00" });
		await user.tap("card-water");
		await saveWith(user, { ml: "2.000" });
		await user.tap("card-activity");
		await saveWith(user, { minutes: "30" });
		await tapAll(user, "tab-today", "summary-card");
		await user.sees("summary-score", /^100$/);
		await user.sees("note-active", "Activity was 30 min (30 min or more) and mood 5.0 (4 or more).");
	}),

	...PLACES.map(({ name, start, words, lowNote }) =>
		journey(
			`the summary shows how mood became its share, and what raised the note: ${name}`,
			{ ...start, records: { moodEntries: [mood(TODAY, 1), mood(TODAY, 3)], sleepEntries: [sleep(TODAY, 300)] } },
			async (user) => {
				await user.sees("summary-card", lowNote);
				await user.tap("summary-card");
				await user.sees("summary-score", /^44$/);
				await user.sees("line-sleep", /5 h.*62%.*8 h/);
				await user.misses("score-working");
				await user.tap("how-scored");
				await user.sees("working-mood", "(2 − 1) ÷ 4 → 25 ");
				await user.sees("working-sleep", `5 h ÷ 8 h → 62${words.mark}5 `);
				await user.sees("working-score", new RegExp(`= 43\\${words.mark}75, .* 44$`));
				await user.sees("note-low-sleep", new RegExp(`5 h.*2\\${words.mark}0`));
			},
		),
	),

	journey(
		'a past day drops "today" and has the hydration note',
		{ records: { moodEntries: [mood("2027-01-05", 1)], sleepEntries: [sleep("2027-01-05", 300)] } },
		async (user) => {
			await tapAll(user, "tab-health", "day-previous", "open-summary");
			await user.sees("note-low-sleep", "Low sleep and low mood.");
			await user.sees("note-hydration", "0 ml logged, of a goal of 2000 ml.");
		},
	),

	journey(
		"the hydration note comes at 18:00 with the app open",
		{ now: "2027-01-06T17:58:00-03:00", records: { waterEntries: [water(TODAY, 500)] } },
		async (user) => {
			await user.tap("summary-card");
			await user.sees("summary-score", "25");
			await user.misses("note-hydration");
			await user.wait(2 * 60_000);
			await user.sees("note-hydration");
		},
	),

	journey(
		"a weight-only day shows the placeholder, its weight line and its note",
		{
			records: {
				weightEntries: [
					{ date: TODAY, kg: 71.5 },
					{ date: "2027-01-05", kg: 70 },
				],
			},
		},
		async (user) => {
			await user.tap("summary-card");
			await user.sees("line-weight", "71.5 kg");
			await user.sees("empty", "Log something to see your summary.");
			await user.sees("note-weight", "71.5 kg is 1.5 kg above the average of 70.0 kg.");
		},
	),

	journey(
		"the summary leads with a sentence, says so far until the evening, and steps between days",
		{
			now: stamp(TODAY, "17:58"),
			records: {
				moodEntries: [mood(TODAY, 4, "Lunch in the park"), mood(YESTERDAY, 2, "Headache")],
				sleepEntries: [sleep(TODAY, 480), sleep(YESTERDAY, 300), sleep("2027-01-04", 420)],
				activityEntries: [activity(TODAY, 45)],
				tasks: [task("Rent", "2027-01-04", { doneAt: stamp("2027-01-04", "09:00") }), task("Bank", "2027-01-04")],
				fasts: [fast(stamp("2027-01-04", "20:00"), stamp(YESTERDAY, "12:30")), fast(stamp(TODAY, "13:00"), null)],
			},
		},
		async (user) => {
			await user.sees("summary-card", "A good day so far, with a full night's sleep and 45 min of activity.");
			await user.tap("summary-card");
			await user.sees("line-activity", /You were active for 45 min.*150% of your 30 min goal.*Goal reached/);
			await user.seesAll("line-fast", ["You are fasting"]);
			await user.seesAll("mood-row", ["Lunch in the park"]);
			await user.wait(2 * 60_000);
			await user.sees("summary-sentence", "A good day, with a full night's sleep and 45 min of activity.");
			await user.tap("day-previous");
			await user.sees("summary-sentence", "A hard day, after a short night.");
			await user.sees("summary-score", /^44$/);
			await user.seesAll("line-fast", [/You fasted for 16 h 30 min.*Target reached/]);
			await user.seesAll("mood-row", ["Headache"]);
			await user.tap("day-previous");
			await user.sees("summary-sentence", "7 h of sleep and 1 of 2 tasks done.");
			await user.misses("reached");
			await tapAll(user, "day-next", "day-next");
			await user.returnAt(stamp("2027-01-07", "00:05"));
			await user.sees("summary-day", "January 7");
		},
	),

	journey(
		"figures shown together agree: a percentage, a weight's difference and a mood that only shows as 4.0",
		{
			records: {
				settings: settings({ waterGoalMl: 1500 }),
				waterEntries: [water(TODAY, 999), water(YESTERDAY, 1499)],
				weightEntries: weights(71, 70, 70, 69.9),
				activityEntries: [activity(YESTERDAY, 30)],
				moodEntries: Array.from({ length: 25 }, (_, index) => mood(YESTERDAY, index === 0 ? 3 : 4)),
			},
		},
		async (user) => {
			await user.sees("water-total", "66%");
			await tapAll(user, "summary-card", "how-scored");
			await user.sees("line-water", /You drank 999 ml.*66% of your 1500 ml goal/);
			await user.sees("working-water", "999 ml ÷ 1500 ml → 66.6 points");
			await user.sees("working-score", "66.6, rounded to 67");
			await user.sees("note-weight", "71.0 kg is 1.0 kg above the average of 70.0 kg.");
			await user.tap("day-previous");
			await user.sees("line-water", "99% of");
			await user.sees("working-water", "→ 99.93… points");
			await user.sees("line-mood", "4.0 · Good");
			await user.sees("working-mood", "(3.96 − 1) ÷ 4 → 74 points");
			await user.misses("note-active");
		},
	),

	journey(
		"in imperial units the summary adds up and compares as typed",
		{ now: stamp(TODAY, "20:00"), records: { weightEntries: weights(68.98, 70) } },
		async (user) => {
			await tapAll(user, "open-settings", "field-units-imperial");
			await saveWith(user, { waterGoalMl: "64" });
			await tapAll(user, "tab-health", "card-water");
			await saveWith(user, { ml: "32" });
			await user.tap("open-summary");
			await user.sees("line-water", /32\.0 fl oz.*50% of your 64\.0 fl oz goal/);
			await user.sees("summary-score", /^50$/);
			await user.misses("note-hydration");
			await user.sees("note-weight", "152.1 lb is 2.2 lb below the average of 154.3 lb.");
		},
	),

	journey(
		"raising a goal leaves each past day's score, line and chart with the goal that it had",
		{ records: { waterEntries: [water(YESTERDAY, 2000), water(TODAY, 2000)] } },
		async (user) => {
			await user.tap("open-settings");
			await saveWith(user, { waterGoalMl: "4000" });
			await user.tap("summary-card");
			await user.sees("summary-score", /^50$/);
			await user.tap("day-previous");
			await user.sees("summary-score", /^100$/);
			await user.sees("line-water", /100% of your 2000 ml goal.*Goal reached/);
			await tapAll(user, "back", "tab-health", "open-trends", "metric-water");
			await user.sees("trend-goal", "Goal 4000 ml");
			await user.misses("reached");
			await user.tap(`trend-day-${YESTERDAY}`);
			await user.sees("trend-goal", "Goal 2000 ml");
			await user.sees("reached");
		},
	),
];
