import { expect } from "@playwright/test";
import { test } from "../support/browserUser";
import { tapAll } from "../support/journey";
import { dayFrom, mood, TODAY, water } from "../support/rows";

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

test("a tapped day's value is in sight without scrolling, and the goal's line steps where it was changed", async ({
	launch,
}) => {
	const pastGoals = [{ id: "2027-01-04", waterGoalMl: 1000, sleepGoalH: 8, activityGoalMin: 30 }];
	const waterEntries = [water("2027-01-02", 1000), water(TODAY, 2000)];
	const user = await launch({ records: { pastGoals, waterEntries, moodEntries: [mood(TODAY, 4)] } });
	const { page } = user;
	await tapAll(user, "tab-health", "open-trends");
	for (const metric of ["mood", "water"]) {
		await tapAll(user, `metric-${metric}`, "trend-day-2027-01-02");
		for (const id of ["metric-mood", "trend-value", "trend-chart"]) {
			await expect(page.getByTestId(id)).toBeInViewport({ ratio: 0.99 });
		}
	}

	const points = page.getByTestId("trend-line").locator("circle");
	const [low, high] = [await middleOf(points.first()), await middleOf(points.last())];
	const line = page.getByTestId("goal-line").locator("path");
	expect((await middleOf(line)).y).toBeCloseTo((low.y + high.y) / 2, -0.3);
	expect(await line.evaluate((path) => path.getBBox().height)).toBeCloseTo(low.y - high.y, 0);
});

test.describe("in Portugal", () => {
	test.use({ locale: "pt-PT" });

	test("the chart's weekdays do not overprint", async ({ launch }) => {
		const user = await launch({ records: { moodEntries: [mood(TODAY, 4)] }, textScale: 3.5 });
		await tapAll(user, "tab-health", "open-trends");
		const dates = user.page.getByTestId("trend-date");
		await expect(dates).toHaveCount(7);
		const spans = await dates.evaluateAll((nodes) =>
			nodes.map((node) => {
				const range = new Range();
				range.selectNodeContents(node);
				return range.getBoundingClientRect().toJSON();
			}),
		);
		expect(spans.slice(1).filter(({ left }, index) => left < spans[index].right + 2)).toEqual([]);
	});
});
