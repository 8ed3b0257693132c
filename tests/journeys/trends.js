import { journey, saveWith, tapAll } from "../support/journey";
import { PLACES } from "../support/places";
import { activity, mood, sleep, TODAY, water } from "../support/rows";

const moodEntries = [
	mood("2026-12-26", 2),
	...["08:00", "09:00", "10:00"].map((time) => mood("2027-01-04", 1, `Monday at ${time}`, time)),
	mood("2027-01-05", 5, "Tuesday"),
];

export const trends = [
	...PLACES.map(({ name, start, words }) =>
		journey(
			`the mood chart gives each day, the period's figures and the period before: ${name}`,
			{ ...start, records: { moodEntries } },
			async (user) => {
				await tapAll(user, "tab-health", "open-trends");
				await user.sees("stat-average", `3${words.mark}0`);
				await user.sees("stat-days", "2/7");
				await user.sees("stat-change", `+1${words.mark}0`);
				await user.seesAll("mood-row", ["Tuesday"]);
				await user.hears(
					"trend-day-2027-01-04",
					new RegExp(`4.*: 1\\${words.mark}0 · ${words[1]} · 3 ${words.entries}`),
				);
				await user.hears("trend-day-2027-01-03", /: (Not logged|Sem registro)$/);
				await user.tap("trend-day-2027-01-04");
				await user.seesAll("mood-row", ["Monday at 08:00", "Monday at 09:00", "Monday at 10:00"]);
				await user.tap("period-previous");
				await user.sees("stat-average", `2${words.mark}0`);
				await user.sees("stat-change", "–");
				await user.tap("range-30");
				await user.sees("stat-days", "3/30");
				await user.sees("stat-average", `2${words.mark}7`);
			},
		),
	),

	journey(
		"in a month a tap reaches a gap beside a point, and arrows reach every day",
		{ records: { moodEntries } },
		async (user) => {
			await tapAll(user, "tab-health", "open-trends", "range-30", "trend-day-2026-12-25");
			await user.sees("day-title", "December 25");
			await user.sees("log-day", "Dec 25");
			await user.tap("day-next");
			await user.sees("trend-value", "2.0 · Bad · 1 entry");
			await user.tap("day-next");
			await user.sees("trend-value", "Not logged");
			await user.misses("mood-row");
		},
	),

	journey("a period without entries has no chart, and offers to log one", {}, async (user) => {
		await tapAll(user, "tab-health", "open-trends");
		await user.sees("empty", "No moods in this period");
		await user.tap("metric-sleep");
		await user.sees("empty", "Nothing logged in this period");
		await user.misses("trend-chart");
		await tapAll(user, "metric-weight", "log-day");
		await saveWith(user, { kg: "70" });
		await user.sees("trend-value", "70.0 kg");
	}),

	journey(
		"a selected day shows what went with its mood and leads to its summary, and an unlogged one offers to log it",
		{ records: { moodEntries, sleepEntries: [sleep("2027-01-04", 310)], waterEntries: [water("2027-01-04", 750)] } },
		async (user) => {
			await tapAll(user, "tab-health", "open-trends", "trend-day-2027-01-04");
			await user.sees("glance-sleep", "5 h 10 min");
			await user.sees("glance-activity", "Not logged");
			await user.sees("glance-water", "750 ml");
			await user.misses("log-day");
			await user.tap("open-day-summary");
			await user.sees("summary-day", "January 4");
			await tapAll(user, "back", "trend-day-2027-01-02", "log-day", "field-score-3", "save");
			await user.sees("day-title", "January 2");
			await user.sees("trend-value", "3.0");
			await user.sees("stat-days", "3/7");
		},
	),

	journey(
		"a change is the difference of the averages shown",
		{
			records: {
				moodEntries: [
					...[3, 3, 3, 3, 3, 3, 2].map((score) => mood(TODAY, score)),
					...[...Array(21).fill(3), 4].map((score) => mood("2026-12-28", score)),
				],
			},
		},
		async (user) => {
			await tapAll(user, "tab-health", "open-trends");
			await user.sees("stat-average", "2.9");
			await user.sees("stat-change", "−0.1");
			await user.tap("period-previous");
			await user.sees("stat-average", "3.0");
		},
	),

	journey(
		"every other metric has its chart, unit, stat cards and goal",
		{
			records: {
				settings: [{ id: "settings", targetKg: 70 }],
				sleepEntries: [sleep(TODAY, 450), sleep("2027-01-02", 421), sleep("2026-12-28", 480)],
				activityEntries: [activity(TODAY, 20), activity(TODAY, 25)],
				weightEntries: [
					{ date: TODAY, kg: 72.4 },
					{ date: "2026-12-28", kg: 82.1 },
				],
				waterEntries: [water(TODAY, 250), water(TODAY, 500), water("2026-12-28", 500)],
			},
		},
		async (user) => {
			await tapAll(user, "tab-health", "open-trends");
			for (const [metric, value, unit, average, change, goal] of [
				["sleep", "7 h 30 min", "h", "7 h 16 min", "−44 min", "Goal 8 h"],
				["activity", "45 min", "min", "45 min", "–", "Goal 30 min"],
				["water", "750 ml", "ml", "750 ml", "+250 ml", "Goal 2000 ml"],
				["weight", "72.4 kg", "kg", "72.4 kg", "−9.7 kg", /Target 70\.0 kg$/],
			]) {
				await user.tap(`metric-${metric}`);
				await user.sees("stat-change", change);
				await user.sees("stat-average", average);
				await user.sees("trend-value", value);
				await user.sees("trend-unit", unit);
				await user.sees("trend-goal", goal);
				await user.sees("goal-line");
				await user.hears(`trend-day-${TODAY}`, new RegExp(`: ${value}$`));
			}
			await user.tap("period-previous");
			await user.sees("trend-goal", "Target 70.0 kg, outside the chart");
			await user.misses("goal-line");
			await user.tap("range-30");
			await user.sees("stat-days", "2/30");
		},
	),
];
