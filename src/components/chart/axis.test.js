import { fc, holdsFor } from "../../../tests/support/property";
import { axisAround } from "./axis";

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
