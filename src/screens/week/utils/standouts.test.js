import { standoutsOf } from "./standouts";

const NONE = { daysLogged: 0, daysLoggedBefore: 0, daysMet: 0 };
const TWO_DAYS = { ...NONE, daysLogged: 2, daysLoggedBefore: 2 };
const nothing = { done: 0, of: 0 };

function kindsFor({ scores = [], tasks = nothing, goals = nothing, days = [], ...stats }) {
	return standoutsOf({
		days,
		scores: scores.map((score) => ({ score })),
		stats: { mood: NONE, sleep: NONE, activity: NONE, water: NONE, ...stats },
		totals: { tasks, goals },
	}).map(({ kind, metric }) => metric ?? kind);
}

test.each([
	["an empty week has nothing to say", {}, []],
	["a weight alone is a day on record", { days: [{ kg: 70, tasks: { due: 0 }, fasts: [] }] }, ["logged"]],
	["a hard week is not told that its mood fell", { mood: { ...TWO_DAYS, average: 24, change: -15 } }, ["hard"]],
	["a week that is only lower is told so", { mood: { ...TWO_DAYS, average: 25, change: -5 } }, ["mood"]],
	["one bad day is no hard week and no change", { mood: { ...TWO_DAYS, daysLogged: 1, average: 10, change: -20 } }, []],
	[
		"a small change is passed over",
		{ mood: { ...TWO_DAYS, change: 4 }, sleep: { ...TWO_DAYS, change: 30 } },
		["sleep"],
	],
	["a tie has no best day", { scores: [80, 80, null, 20] }, []],
	["a goal that was missed is not mentioned", { goals: { done: 1, of: 2 }, tasks: { done: 2, of: 2 } }, ["tasks"]],
	[
		"two things at most",
		{ goals: { done: 1, of: 1 }, water: { ...NONE, daysMet: 2 }, scores: [0, 9] },
		["goals", "water"],
	],
])("%s", (_, week, kinds) => {
	expect(kindsFor(week)).toEqual(kinds);
});
