import { cases, days, goals, pastGoals, weeklyGoals } from "../fixtures/week.json";
import { all, launch, textOf } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { activity, dayFrom, fast, mood, sleep, stamp, task, TODAY, water } from "../support/rows";

const rowsOf = (make) => Object.entries(days).flatMap(([date, day]) => make(date, day) ?? []);

function fastEndingOn(date, minutes) {
	const start = new Date(Date.parse(`${date}T12:00Z`) - minutes * 60_000).toISOString().replace("Z", "-03:00");
	return fast(start, stamp(date, "12:00"), minutes >= 960 ? "completed" : "ended_early");
}

const records = {
	pastGoals: [pastGoals],
	moodEntries: rowsOf((date, day) => day.moods?.map((score) => mood(date, score))),
	sleepEntries: rowsOf((date, day) => day.sleep && sleep(date, day.sleep)),
	waterEntries: rowsOf((date, day) => day.water?.map((ml) => water(date, ml))),
	activityEntries: rowsOf((date, day) => day.activity?.map((minutes) => activity(date, minutes))),
	weightEntries: rowsOf((date, { kg }) => kg && { date, kg }),
	fasts: rowsOf((date, day) => day.fasts?.map((minutes) => fastEndingOn(date, minutes))),
	tasks: rowsOf((date, { tasks: [done, due] = [0, 0] }) =>
		Array.from({ length: due }, (_, index) =>
			task("Task", date, { doneAt: index < done ? stamp(date, "08:00") : null }),
		),
	),
	weeklyGoals: Object.entries(weeklyGoals).flatMap(([weekStart, counts]) =>
		counts.map(([progress, target]) => ({ title: "Run", weekStart, progress, target })),
	),
};

// The expected figures were worked out apart from the app's code, in exact fractions.
test.each(cases.map((one) => [one.name, one]))("%s", async (_, expected) => {
	const settings = [{ id: "settings", ...goals, weekStart: expected.weekStart }];
	const user = await launch({ records: { ...records, settings } });
	await tapAll(user, "summary-card", "open-week", ...Array(expected.weeksBack).fill("week-previous"));

	const { activity: active, ...averages } = expected.averages;
	const sameDays = [0, 1, 2, 3, 4, 5, 6].filter((index) => dayFrom(expected.first, index) <= TODAY);
	const [total, totalBefore] = [0, -7].map((shift) => {
		const minutes = sameDays
			.flatMap((index) => days[dayFrom(expected.first, index + shift)]?.activity ?? [])
			.reduce((a, b) => a + b);
		return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(/^0 h | 0 min$/, "");
	});
	await user.sees(
		"week-activity",
		new RegExp(`Activity${total}.*Total of ${active.logged} day[^]*Before: ${totalBefore}$`),
	);
	await user.sees("week-activity", active.average);

	for (const [metric, { average, logged, unlogged, met, before, change }] of Object.entries(averages)) {
		const id = `week-${metric}`;
		const figures = metric === "score" && change ? `${average} (${change})` : average + (change ?? "");
		await user.sees(id, `${figures}${logged === 1 ? "From" : "Average of"} ${logged} day`);
		await user.sees(id, `Before: ${before}`);
		const text = textOf(all(id)[0]);
		const countIn = (phrase) => Number(text.match(phrase)?.[1] ?? 0);
		expect([metric, countIn(/(\d) not logged/), countIn(/Reached on (\d)/)]).toEqual([metric, unlogged, met]);
	}
	for (const [kind, [count, before]] of Object.entries(expected.counts)) {
		await user.sees(`week-${kind}`, new RegExp(`${count}.*Before: ${before}$`));
	}
	for (const [index, score] of expected.scores.entries()) {
		const id = `week-day-${dayFrom(expected.first, index)}`;
		await user.hears(id, score === null ? /No score|Still to come/ : `Score ${score} of`);
		if (score === null) continue;
		await user.tap(id);
		await user.sees("summary-score", new RegExp(`^${score}$`));
		await user.back();
	}
});
