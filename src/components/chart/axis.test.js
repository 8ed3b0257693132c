import { fc, holdsFor } from "../../../tests/support/property";
import { axisAround, axisTowards } from "./axis";

test("an axis holds every value, on whole steps", () => {
	const values = fc.array(
		fc.integer({ min: 1, max: 90_000 }).map((tenths) => tenths / 10),
		{ minLength: 1 },
	);
	holdsFor(values, fc.boolean(), (shown, startsAtZero) => {
		const { min, max } = axisAround(shown, startsAtZero);
		expect(shown.every((value) => value >= min && value <= max)).toBe(true);
		expect([min % 1, (max - min) % 4]).toEqual([0, 0]);
		expect(min === 0 || !startsAtZero).toBe(true);
	});
});

test.each([
	[undefined, { min: 72, max: 76 }],
	[70, { min: 70, max: 74 }],
	[66, { min: 66, max: 74 }],
	[65, { min: 72, max: 76 }],
	[90, { min: 72, max: 76 }],
])("a target of %s widens the axis of 72.1 and 72.8 only while they stay readable", (target, axis) => {
	expect(axisTowards([72.1, 72.8], target)).toEqual(axis);
});
