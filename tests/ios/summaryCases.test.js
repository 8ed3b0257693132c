import { cases, defaults } from "../fixtures/summary.json";
import { all, launch } from "../support/iosUser";
import { activity, dayFrom, mood, sleep, stamp, task, TODAY, water } from "../support/rows";

// Each case goes the whole way: stored rows, queries, rules and the screen.
test.each(cases.map((one) => [one.name, one]))("%s", async (_, { day, expect: expected }) => {
	const date = day.pastDay ? dayFrom(TODAY, -1) : TODAY;
	const weights = Object.entries({ ...day.kgByDaysAgo, ...(day.kg && { 0: day.kg }) });
	const user = await launch({
		now: stamp(TODAY, day.time ?? defaults.time),
		records: {
			settings: [{ id: "settings", ...defaults.goals, ...day.goals }],
			moodEntries: (day.moods ?? []).map((score) => mood(date, score)),
			sleepEntries: day.sleepMin ? [sleep(date, day.sleepMin)] : [],
			waterEntries: (day.waterMl ?? []).map((ml) => water(date, ml)),
			activityEntries: (day.activityMin ?? []).map((minutes) => activity(date, minutes)),
			weightEntries: weights.map(([ago, kg]) => ({ date: dayFrom(date, -ago), kg })),
			tasks: Array.from({ length: day.tasksDue ?? 0 }, (_, index) =>
				task("Task", date, { doneAt: index < day.tasksDone ? stamp(date, "08:00") : null }),
			),
		},
	});
	await user.tap("tab-health");
	if (day.pastDay) await user.tap("day-previous");
	await user.seesAll("mood-average", expected.moodAverage === null ? [] : [expected.moodAverage]);
	await user.tap("open-summary");
	await user.seesAll("summary-score", expected.score === null ? [] : [new RegExp(`^${expected.score}$`)]);
	expect(all(/^note-/).map(({ props }) => props.testID.slice(5))).toEqual(expected.notes);
});
