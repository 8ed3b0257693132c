import { journey, tapAll } from "../support/journey";
import { fast, mood, stamp, TODAY, water } from "../support/rows";
import { fullTourRecords } from "../support/tour";

async function flip(user, ...names) {
	await tapAll(user, "tab-today", "open-settings");
	for (const name of names) await user.toggle(`field-tracked-${name}`);
	await user.tap("save");
}

const LIFE = fullTourRecords();
const records = {
	...LIFE,
	fasts: LIFE.fasts.filter(({ end }) => end),
	weightEntries: [...LIFE.weightEntries, { date: TODAY, kg: 80 }],
	moodEntries: LIFE.moodEntries.map((entry) => ({ ...entry, note: null })),
	tasks: LIFE.tasks.filter(({ title }) => !title.includes("Water")),
};

/** The steps to each screen that could show a metric, and an id that is on it. */
const SCREENS = [
	[[], "summary-card"],
	[["add", "add-health"], "add-mood"],
	[["close-add", "summary-card"], "summary-day"],
	[["day-previous"], "line-mood"],
	[["open-week"], "week-mood"],
	[["week-previous"], "week-mood"],
	[["back", "back", "tab-health"], "open-summary"],
	[["open-trends"], "open-day-summary"],
	[["back", "open-mood-history", "mood-view-patterns"], "patterns"],
];

const WORDS = {
	sleep: /sleep|slept|short night/i,
	activity: /activ/i,
	weight: /weigh|\bkg\b/i,
	water: /water|\bml\b/i,
	fasting: /\bfast/i,
	score: /score|of 100/i,
};

export const tracking = [
	...Object.entries(WORDS).map(([name, words]) =>
		journey(`switched off, ${name} is on no screen`, { now: stamp(TODAY, "19:00"), records }, async (user) => {
			await flip(user, name);
			for (const [steps, id] of SCREENS) {
				await tapAll(user, ...steps);
				await user.sees(id);
				await user.showsNoWord(words);
				if (name === "score")
					for (const ring of ["summary-card-score", "open-summary-score", "week-chart"]) await user.misses(ring);
			}
		}),
	),

	journey(
		"a score and its working stay as they were, and the records come back with the switch",
		{ records: { moodEntries: [mood(TODAY, 5)], waterEntries: [water(TODAY, 500)] } },
		async (user) => {
			await user.sees("summary-card-score", "63");
			await flip(user, "water");
			await user.misses("water-total");
			await user.misses("empty-log-water");
			await tapAll(user, "summary-card", "how-scored");
			await user.sees("summary-score", "63");
			await user.sees("working-water", "500 ml ÷ 2000 ml");
			await user.misses("line-water");
			await tapAll(user, "back", "open-settings");
			await user.misses("field-waterGoalMl");
			await user.back();
			await user.restart();
			await flip(user, "water");
			await user.sees("water-total", "500/2000");
		},
	),

	journey("a goal that was typed wrongly does not stop its switch from being saved", {}, async (user) => {
		await user.tap("open-settings");
		const goals = { weight: "targetKg", sleep: "sleepGoalH", water: "waterGoalMl", activity: "activityGoalMin" };
		for (const [name, goal] of Object.entries(goals)) {
			await user.type(`field-${goal}`, "x");
			await user.toggle(`field-tracked-${name}`);
		}
		await user.tap("save");
		await user.sees("quick-fast");
		await user.misses("quick-weight");
	}),

	journey(
		"fasting keeps its tab until the running fast is ended",
		{ records: { fasts: [fast(stamp(TODAY, "08:00"), null)] } },
		async (user) => {
			await flip(user, "fasting");
			await user.sees("fast-card");
			await tapAll(user, "tab-fasting", "fast-toggle", "yes");
			await user.sees("summary-card");
			await user.misses("tab-fasting");
			await user.misses("quick-fast");
			await user.restart();
			await user.tap("tab-reminders");
			await user.sees("new-reminder");
			await flip(user, "fasting");
			await tapAll(user, "tab-fasting", "open-history");
			await user.seesAll("fast-row", ["Ended early"]);
		},
	),
];
