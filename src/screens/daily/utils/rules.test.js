import { hydrationOf } from "@/screens/modules/Water";
import { fraction, rounded } from "@/utils/fraction";
import { percentOf } from "@/utils/percent";
import { fc, holdsFor } from "../../../../tests/support/property";
import { notesFor } from "./notes";
import { cutOff, scoreDay } from "./score";

const between = (min, max) => fc.integer({ min, max });
const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 3 });
const anyKg = between(690, 730).map((tenths) => tenths / 10);

const dayOf = ({ sleepMin, waterMl, activityMin, mood, ...rest }, goals) => ({
	...rest,
	goals,
	mood: mood && { mean: mood },
	sleep: sleepMin && { minutes: sleepMin },
	activity: activityMin && { minutes: activityMin },
	water: waterMl && hydrationOf([{ ml: waterMl, units: "metric" }], goals.waterGoalMl, "metric"),
});

const anyFacts = fc.record({
	sleepMin: maybe(between(60, 960)),
	waterMl: maybe(between(50, 6000)),
	activityMin: maybe(between(1, 90)),
	mood: maybe(between(12, 60).map((total) => fraction(total, 12))),
	tasks: between(0, 9).chain((due) => fc.record({ due: fc.constant(due), done: between(0, due) })),
	kg: maybe(anyKg),
	kgBefore: fc.array(anyKg, { maxLength: 7 }),
	isEveningOrPast: fc.boolean(),
});
const anyGoals = fc.record({
	sleepGoalH: between(10, 160).map((tenths) => tenths / 10),
	waterGoalMl: between(250, 10_000),
	activityGoalMin: between(1, 600),
});

test("the score is the nearest whole number to the mean of its parts, and of their points", () => {
	holdsFor(anyFacts, anyGoals, (facts, goals) => {
		const parts = [
			facts.sleepMin / goals.sleepGoalH / 60,
			facts.waterMl / goals.waterGoalMl,
			facts.activityMin / goals.activityGoalMin,
			facts.mood ? (rounded(facts.mood, 12) - 1) / 4 : NaN,
			facts.tasks.done / facts.tasks.due,
		].filter((part) => !Number.isNaN(part));
		const { score, shares } = scoreDay(dayOf(facts, goals));
		if (parts.length === 0) return expect(score).toBeNull();

		const mean = (100 * parts.reduce((total, part) => total + Math.min(part, 1), 0)) / parts.length;
		expect(Number.isInteger(score) && Math.abs(score - mean) <= 0.500001).toBe(true);
		const points = Object.values(shares).reduce((total, share) => total + rounded(share, 9), 0);
		expect(points / parts.length).toBeCloseTo(mean, 6);
	});
});

test("more of what is logged never lowers the score, and weight never moves it", () => {
	holdsFor(anyFacts, anyGoals, fc.constantFrom("sleepMin", "waterMl", "activityMin"), (facts, goals, field) => {
		const scoreWith = (patch) => scoreDay(dayOf({ ...facts, ...patch }, goals)).score;
		expect(scoreWith({ [field]: 130 })).toBeGreaterThanOrEqual(scoreWith({ [field]: 100 }));
		expect(scoreWith({ kg: 300, kgBefore: [50] })).toBe(scoreWith({}));
	});
});

test("the notes are exactly those whose rule holds, in order", () => {
	holdsFor(anyFacts, anyGoals, fc.boolean(), (facts, goals, hasScore) => {
		const twelfths = Number(facts.mood?.top);
		const tenthsOff = facts.kgBefore.reduce((total, kg) => total + Math.round((facts.kg - kg) * 10), 0);
		const rules = {
			"low-sleep": facts.sleepMin < 360 && twelfths <= 24,
			hydration: hasScore && facts.isEveningOrPast && (facts.waterMl ?? 0) < goals.waterGoalMl / 2,
			active: facts.activityMin >= 30 && twelfths >= 48,
			weight: Math.abs(tenthsOff) > 10 * facts.kgBefore.length,
		};
		expect(notesFor(dayOf(facts, goals), hasScore, facts.isEveningOrPast).map(({ kind }) => kind)).toEqual(
			Object.keys(rules).filter((kind) => rules[kind]),
		);
	});
});

test("the points shown start with the percentage shown, and the mean shown rounds to the score", () => {
	holdsFor(anyFacts, anyGoals, (facts, goals) => {
		const { score, mean, shares } = scoreDay(dayOf({ ...facts, sleepMin: 400 }, goals));
		expect(Math.floor(cutOff(shares.sleep, 2).value)).toBe(
			Math.min(percentOf(400, Math.round(goals.sleepGoalH * 60)), 100),
		);
		expect(Math.round(cutOff(mean, 2).value)).toBe(score);
	});
});
