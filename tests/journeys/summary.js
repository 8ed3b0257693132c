import { journey, saveWith, tapAll } from "../support/journey";
import { PLACES } from "../support/places";
import { mood, sleep, TODAY, water } from "../support/rows";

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
				await user.sees("line-mood", `(4 ÷ 2 − 1) ÷ 4 = 25% → 12${words.mark}5 pts`);
				await user.sees("line-sleep", `5 h ${words.of} 8 h`);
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
			await user.sees("note-weight", "71.5 kg is more than 1.0 kg from the average of 70.0 kg.");
		},
	),
];
