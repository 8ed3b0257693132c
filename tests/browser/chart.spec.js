import { expect } from "@playwright/test";
import { test } from "../support/browserUser";
import { tapAll } from "../support/journey";
import { dayFrom, mood, TODAY } from "../support/rows";

const middleOf = async (locator) => {
	const { x, y, width, height } = await locator.boundingBox();
	return { x: x + width / 2, y: y + height / 2 };
};

test.use({ viewport: { width: 375, height: 667 } });

test("each point sits on its face's line and over its day, and the month fits the screen", async ({ launch }) => {
	const days = [-4, -3, -2, -1, 0].map((offset) => dayFrom(TODAY, offset));
	const user = await launch({ records: { moodEntries: days.map((day, index) => mood(day, index + 1)) } });
	const { page } = user;
	await tapAll(user, "tab-health", "open-trends");

	for (const range of [7, 30]) {
		await user.tap(`range-${range}`);
		await user.sees("stat-days", `5/${range}`);
		const points = page.getByTestId("trend-line").locator("circle");
		await expect(points).toHaveCount(5);
		const line = await middleOf(
			page.getByTestId("trend-line").locator("path:not([stroke=transparent]):not([stroke=none])").last(),
		);
		const middlePoint = await middleOf(points.nth(2));
		expect(Math.hypot(line.x - middlePoint.x, line.y - middlePoint.y)).toBeLessThan(1);
		for (const [index, day] of days.entries()) {
			const point = await middleOf(points.nth(index));
			expect(point.y).toBeCloseTo((await middleOf(page.getByTestId("trend-rule").nth(index))).y, -0.3);
			expect(Math.abs(point.x - (await middleOf(page.getByTestId(`trend-day-${day}`))).x)).toBeLessThan(1);
			expect(point.x).toBeLessThan(375);
		}
	}
});
