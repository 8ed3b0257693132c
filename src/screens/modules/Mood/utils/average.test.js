import { rounded } from "@/utils/fraction";
import { fc, holdsFor } from "../../../../../tests/support/property";
import { dailyAverage, nearestScore } from "./average";

test("the average is shown half up, within its scores, in any order", () => {
	holdsFor(fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 60, size: "max" }), (scores) => {
		const { mean, total, count } = dailyAverage(scores);
		expect(rounded(mean, 1)).toBe(Math.floor((total * 20 + count) / (2 * count)) / 10);
		expect(dailyAverage([...scores].reverse()).total).toBe(total);
		expect(nearestScore(mean)).toBeGreaterThanOrEqual(Math.min(...scores));
		expect(nearestScore(mean)).toBeLessThanOrEqual(Math.max(...scores));
	});
});
