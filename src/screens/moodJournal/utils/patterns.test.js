import { fraction, rounded } from "@/utils/fraction";
import { dayFrom } from "../../../../tests/support/rows";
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
		moments: scores.map((score) => ({ score, time: "12:00", tagIds })),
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
	["water", { water: { total: 2000, goal: 2000 }, isOver: false }, true],
	["water", { water: { total: 1999, goal: 2000 } }, false],
	["water", { water: { total: 1999, goal: 2000 }, isOver: false }, undefined],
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

test("a weekday averages its days, and a time of day its entries", () => {
	const moments = ["04:59", "05:00", "11:59", "12:00", "18:00"].map((time, index) => ({ time, score: index + 1 }));
	const days = [dayWith(0, [1, 1, 1], { moments }), dayWith(7, [5], { moments: [] })];
	expect(rounded(moodOnWeekday(days, 1).mean, 1)).toBe(3);
	const parts = ["night", "morning", "afternoon", "evening"].map((part) => rounded(moodInPart(days, part).mean, 1));
	expect(parts).toEqual([1, 2.5, 4, 5]);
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

	/** Short nights lower this person's mood by `link`. Nothing else has any bearing on it. */
	function lifeOf(seed, dayCount, link) {
		const random = generator(seed);
		const normal = () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
		const shares = [0.35, 0.45, 0.5, 0.35, 0.5, ...TAGS.map(() => 0.25)];
		let habits = shares.map((share) => random() < share);
		let level = 0.6 * normal();
		return Array.from({ length: dayCount }, (_, index) => {
			level = LIKENESS * level + Math.sqrt(1 - LIKENESS ** 2) * 0.6 * normal();
			habits = habits.map((held, habit) => (random() < LIKENESS ? held : random() < shares[habit]));
			const [isShort, isActive, hasDrunk, hasFasted, isDone, ...tagged] = habits;
			const score = () => Math.round(3.3 + link * (0.35 - isShort) + level + 0.5 * normal());
			const length = random() < 0.15 ? 0 : 1 + Math.floor(random() * 4);
			const scores = Array.from({ length }, () => Math.min(Math.max(score(), 1), 5));
			return dayWith(index + (seed % 7), scores, {
				sleep: { minutes: isShort ? 330 : 470 },
				activity: { minutes: isActive ? 40 : 10 },
				water: { total: hasDrunk ? 2000 : 1000, goal: 2000 },
				fasts: [{ isCompleted: hasFasted }],
				tasks: { due: 1, done: Number(isDone) },
				tagIds: TAGS.filter((_tag, tag) => tagged[tag]).map(({ id }) => id),
			});
		});
	}

	function percentWhoSee(isWanted, dayCount, link) {
		const seeds = Array.from({ length: PEOPLE }, (_, person) => 50_000_000 + (dayCount + link) * 100_000 + person);
		const sees = (seed) =>
			compareHabits(lifeOf(seed, dayCount, link), TAGS).some(
				({ habit, verdict }) => verdict === "clear" && isWanted(habit),
			);
		const percent = (100 * seeds.filter(sees).length) / PEOPLE;
		if (process.env.PEOPLE) process.stdout.write(`${dayCount} days, link of ${link}: ${percent}%\n`);
		return percent;
	}

	test.each([30, 60, 90])("at most 6 in 100 with no link see any pattern after %i days", (dayCount) => {
		expect(percentWhoSee(() => true, dayCount, 0)).toBeLessThanOrEqual(6);
	});

	test.each([
		[2, 30],
		[1, 60],
	])("at least 75 in 100 with a link of %i see it after %i days", (link, dayCount) => {
		expect(percentWhoSee(({ id }) => id === "sleep", dayCount, link)).toBeGreaterThanOrEqual(75);
	});
});
