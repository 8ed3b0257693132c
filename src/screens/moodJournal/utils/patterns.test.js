import { fraction, rounded } from "@/utils/fraction";
import { dayFrom, stamp } from "../../../../tests/support/rows";
import { journalDays } from "./journalDays";
import { compareHabits, moodInPart, moodOnWeekday } from "./patterns";

const A_MONDAY = "2026-10-05";
const DATES = Array.from({ length: 97 }, (_, index) => dayFrom(A_MONDAY, index));

function dayWith(index, scores, { tagIds = [], ...facts } = {}) {
	const total = scores.reduce((sum, score) => sum + score, 0);
	return {
		date: DATES[index],
		isOver: true,
		goals: { sleepGoalH: 7.5 },
		mood: scores.length > 0 ? { total, count: scores.length, mean: fraction(total, scores.length) } : null,
		moments: scores.map((score) => ({ score, at: null, tagIds })),
		tasks: { due: 0, done: 0 },
		fasts: [],
		...facts,
	};
}

const comparisonOf = (id, days) => compareHabits(days, []).find(({ habit }) => habit.id === id);

test.each([
	["sleep", { sleep: { minutes: 390 } }, true],
	["sleep", { sleep: { minutes: 391 } }, false],
	["sleep", {}, undefined],
	["activity", { activity: { minutes: 30 } }, true],
	["activity", { activity: { minutes: 29 } }, false],
	["activity", {}, false],
	["activity", { isOver: false }, undefined],
	["water", { water: { amount: 2000, goal: 2000 }, isOver: false }, true],
	["water", { water: { amount: 1999, goal: 2000 } }, false],
	["water", { water: { amount: 1999, goal: 2000 }, isOver: false }, undefined],
	["water", {}, undefined],
	["fast", { fasts: [{ isCompleted: false }, { isCompleted: true }] }, true],
	["fast", { fasts: [{ isCompleted: false }] }, false],
	["tasks", { tasks: { due: 2, done: 2 } }, true],
	["tasks", { tasks: { due: 2, done: 1 } }, false],
	["tasks", {}, undefined],
	["weekend", { date: "2026-10-10" }, true],
	["weekend", { date: "2026-10-09" }, false],
	["weekend", { mood: null }, undefined],
])("%s on a day with %j counts as %s", (id, facts, side) => {
	const { withIt, without } = comparisonOf(id, [dayWith(0, [3], facts)]);
	expect([withIt.count, without.count]).toEqual([Number(side === true), Number(side === false)]);
});

test("it takes five days on each side, and a gap that matters", () => {
	const nights = (shortCount, scores) =>
		Array.from({ length: 21 }, (_, index) =>
			index % 4 === 1 && index < shortCount * 4
				? dayWith(index, scores, { sleep: { minutes: 300 } })
				: dayWith(index, [4], { sleep: { minutes: 480 } }),
		);
	const verdicts = [nights(4, [1]), nights(5, [2]), nights(5, [4, 4, 3])].map(
		(days) => comparisonOf("sleep", days).verdict,
	);
	expect(verdicts).toEqual(["tooFew", "clear", "alike"]);
});

test("a weekday averages its days, and a time of day those entries whose time is known", () => {
	const moments = ["04:59", "05:00", "11:59", "12:00", "18:00", null].map((time, index) => ({
		at: time && stamp(A_MONDAY, time),
		score: (index % 5) + 1,
	}));
	const days = [dayWith(0, [1, 1, 1], { moments }), dayWith(7, [5], { moments: [] })];
	expect(rounded(moodOnWeekday(days, 1).mean, 1)).toBe(3);
	const parts = ["night", "morning", "afternoon", "evening"].map((part) => rounded(moodInPart(days, part).mean, 1));
	expect(parts).toEqual([1, 2.5, 4, 5]);
});

test("a mood from before 04:00 goes with the day that was ending, and is shifted only once", () => {
	const at = (time, score) => ({ at: time && stamp(DATES[2], time), score, tagIds: [] });
	const moments = { [DATES[1]]: [at("01:00", 1)], [DATES[2]]: [at("03:59", 2), at("04:00", 4), at(null, 5)] };
	const days = journalDays(
		[0, 1, 2].map((index) => dayWith(index, [])),
		moments,
		DATES[2],
	);
	expect(days.map(({ mood }) => mood && rounded(mood.mean, 1))).toEqual([null, 1.5, 4.5]);
});

test("a tag is not praised for the absence of a worse one", () => {
	const tags = ["work", "family", "friends"].map((id) => ({ id, name: id }));
	const days = Array.from({ length: 60 }, (_, index) => {
		const { id } = tags[((index * index) % 7) % 3];
		return dayWith(index, [id === "work" ? 2 : 4], { tagIds: [id] });
	});
	const verdicts = compareHabits(days, tags).filter(({ habit }) => habit.kind === "tag");
	expect(verdicts.map(({ verdict }) => verdict)).toEqual(["clear", "explained", expect.not.stringMatching("clear")]);
});

describe("made-up people", () => {
	const PEOPLE = Number(process.env.PEOPLE ?? 300);
	const TAGS = [..."abcdef"].map((id) => ({ id, name: id }));
	/** How much of a day's mood is left on the next, and how often a habit simply goes on as it was. */
	const LIKENESS = Number(process.env.LIKENESS ?? 0.5);

	function generator(seed) {
		let state = Math.imul(seed, 0x9e3779b1);
		return () => {
			state = (state + 0x6d2b79f5) | 0;
			let mixed = Math.imul(state ^ (state >>> 15), state | 1);
			mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
			return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
		};
	}

	const HABITS = ["sleep", "activity", "water", "fast", "tasks", ...TAGS.map(({ id }) => id)];
	const SHARES = [0.35, 0.45, 0.5, 0.35, 0.5, ...TAGS.map(() => 0.25)];
	const apart = (draws) => draws.map((draw, habit) => draw < SHARES[habit]);
	const oneTagOf = (count) => (draws) =>
		apart(draws).map((held, habit) => (habit < 5 ? held : habit - 5 === Math.floor(draws[5] * count)));

	/** How a day's habits follow from its draws. In "together", activity and a tag go by the night on six days in ten. */
	const WAYS = {
		apart,
		"one tag of three": oneTagOf(3),
		"one tag of four": oneTagOf(4),
		together: (draws, random) =>
			apart(draws).map((held, habit, all) =>
				[1, 5].includes(habit) && random() < 0.6 ? all[0] === (habit === 5) : held,
			),
	};

	/** `links` says by how much each habit moves this person's mood. Nothing else has any bearing on it. */
	function lifeOf(seed, dayCount, way, links) {
		const random = generator(seed);
		const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
		let draws = HABITS.map(random);
		let level = 0.6 * normal();
		return Array.from({ length: dayCount }, (_, index) => {
			level = LIKENESS * level + Math.sqrt(1 - LIKENESS ** 2) * 0.6 * normal();
			draws = draws.map((draw) => (random() < LIKENESS ? draw : random()));
			const habits = WAYS[way](draws, random);
			const [isShort, isActive, hasDrunk, hasFasted, isDone, ...tagged] = habits;
			const moved = HABITS.reduce((total, id, habit) => total + (links[id] ?? 0) * (habits[habit] - SHARES[habit]), 0);
			const score = () => Math.round(3.3 + moved + level + 0.5 * normal());
			const length = random() < 0.15 ? 0 : 1 + Math.floor(random() * 4);
			const scores = Array.from({ length }, () => Math.min(Math.max(score(), 1), 5));
			return dayWith(index + (seed % 7), scores, {
				sleep: { minutes: isShort ? 330 : 470 },
				activity: { minutes: isActive ? 40 : 10 },
				water: { amount: hasDrunk ? 2000 : 1000, goal: 2000 },
				fasts: [{ isCompleted: hasFasted }],
				tasks: { due: 1, done: Number(isDone) },
				tagIds: TAGS.filter((_tag, tag) => tagged[tag]).map(({ id }) => id),
			});
		});
	}

	test.each([
		["apart", 30, {}],
		["apart", 60, {}],
		["apart", 90, {}],
		["apart", 30, { sleep: -2 }],
		["apart", 60, { sleep: -1 }],
		["apart", 60, { sleep: -2, activity: 1 }],
		["one tag of three", 60, {}],
		["one tag of three", 60, { a: -2 }],
		["one tag of three", 60, { a: -1 }],
		["one tag of three", 60, { a: -2, sleep: -1 }],
		["one tag of four", 90, { a: -2, b: 1 }],
		["together", 60, { sleep: -2 }],
		["together", 60, { sleep: -1 }],
	])("%s, after %i days with %j: at most 6 in 100 see a false link, and 75 each true one", (way, dayCount, links) => {
		const seen = Array.from({ length: PEOPLE }, (_, person) =>
			compareHabits(lifeOf(50_000_000 + dayCount * 100_000 + person, dayCount, way, links), TAGS).flatMap(
				({ habit, verdict }) => (verdict === "clear" ? habit.id : []),
			),
		);
		const percentWhoSee = (isWanted) => (100 * seen.filter((ids) => ids.some(isWanted)).length) / PEOPLE;
		const falsely = percentWhoSee((id) => !links[id]);
		const found = Object.keys(links).map((link) => percentWhoSee((id) => id === link));
		if (process.env.PEOPLE)
			process.stdout.write(`${way}, ${dayCount} days, ${JSON.stringify(links)}: false ${falsely}%, found ${found}\n`);
		expect(falsely).toBeLessThanOrEqual(6);
		expect(Math.min(...found)).toBeGreaterThanOrEqual(75);
	});
});
