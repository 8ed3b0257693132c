import { rounded } from "@/utils/fraction";
import { A_MONDAY, DATES, dayWith } from "../../../../tests/support/journalDay";
import { stamp } from "../../../../tests/support/rows";
import { journalDays } from "./journalDays";
import { compareHabits, moodInPart, moodOnWeekday } from "./patterns";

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
