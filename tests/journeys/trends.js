import { journey, tapAll } from "../support/journey";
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
		"in a month a tap beside a point reaches it, and arrows reach every day",
		{ records: { moodEntries } },
		async (user) => {
			await tapAll(user, "tab-health", "open-trends", "range-30", "trend-day-2026-12-24");
			await user.sees("day-title", "December 26");
			await user.sees("trend-value", "2.0 · Bad · 1 entry");
			await user.tap("day-next");
			await user.sees("trend-value", "Not logged");
			await user.misses("mood-row");
		},
	),

	journey("a period without entries has no chart", {}, async (user) => {
		await tapAll(user, "tab-health", "open-trends");
		await user.sees("empty", "No moods in this period");
		await user.tap("metric-sleep");
		await user.sees("empty", "Nothing logged in this period");
		await user.misses("trend-chart");
	}),

	journey(
		"every other metric has its chart",
		{
			records: {
				sleepEntries: [sleep(TODAY, 450)],
				activityEntries: [activity(TODAY, 20), activity(TODAY, 25)],
				weightEntries: [{ date: TODAY, kg: 72.4 }],
				waterEntries: [water(TODAY, 250), water(TODAY, 500)],
			},
		},
		async (user) => {
			await tapAll(user, "tab-health", "open-trends");
			for (const [metric, value] of Object.entries({
				sleep: "7 h 30 min",
				activity: "45 min",
				weight: "72.4 kg",
				water: "750 ml",
			})) {
				await tapAll(user, `metric-${metric}`, "range-7");
				await user.sees("trend-value", value);
				await user.tap("range-30");
				await user.hears(`trend-day-${TODAY}`, new RegExp(`: ${value}$`));
			}
		},
	),
];
