import { expect } from "@playwright/test";
import { test } from "../support/browserUser";
import { tapAll } from "../support/journey";
import { activity, dayFrom, fast, mood, sleep, stamp, task, TODAY } from "../support/rows";

const YESTERDAY = dayFrom(TODAY, -1);

// The preview has no status bar or home bar, so the page is shorter by an iPhone's two insets.
const INSETS = 59 + 34;

for (const locale of ["en-US", "pt-BR"]) {
	test.describe(locale, () => {
		test.use({ locale, viewport: { width: 390, height: 844 - INSETS } });

		test("a busy day's faces, water, compact row and first task are in sight without scrolling", async ({ launch }) => {
			const tasks = [-3, -2, -1, 0, 0, 0].map((days, index) => task(`Task ${index}`, dayFrom(TODAY, days)));
			const { page, ...user } = await launch({
				records: {
					tasks,
					fasts: [fast(stamp(TODAY, "03:00"), null)],
					moodEntries: [mood(TODAY, 4)],
					sleepEntries: [sleep(TODAY, 450)],
				},
			});
			await user.seesAll("task-row", ["Task 3", "Task 4", "Task 5"]);
			await user.sees("quick-sleep", "7 h 30");
			await user.sees("quick-fast", "68%");
			const faces = [1, 2, 3, 4, 5].map((score) => `quick-mood-${score}`);
			const tiles = ["sleep", "activity", "weight", "fast"].map((name) => `quick-${name}`);
			for (const id of [...faces, "water-total", "water-add-250", ...tiles, "overdue", "task-row"]) {
				await expect(page.getByTestId(id).first(), id).toBeInViewport({ ratio: 0.99 });
			}
		});
	});
}

test("each everyday entry takes one or two taps from Today", async ({ launch }) => {
	const { page, ...user } = await launch({
		records: {
			sleepEntries: [sleep(YESTERDAY, 435)],
			weightEntries: [{ date: YESTERDAY, kg: 72.4 }],
			activityEntries: [activity(YESTERDAY, 25, 3100)],
			weeklyGoals: [{ title: "Run", weekStart: "2027-01-04", target: 3, progress: 1 }],
		},
	});
	await page.evaluate(() => {
		window.taps = 0;
		addEventListener("pointerdown", () => window.taps++, true);
	});
	async function tapsUntil(id, text, act) {
		const before = await page.evaluate(() => window.taps);
		await act();
		await user.sees(id, text);
		return (await page.evaluate(() => window.taps)) - before;
	}

	// The keys go to whatever has the focus, and must replace the suggested 72.4.
	async function typeWeight() {
		await user.tap("quick-weight");
		await expect(page.getByTestId("field-kg")).toBeFocused();
		await page.keyboard.type("71.9");
		await user.tap("save");
	}

	expect({
		night: await tapsUntil("quick-sleep", "7 h 15", () => tapAll(user, "quick-sleep", "save")),
		weight: await tapsUntil("quick-weight", "71.9 kg", typeWeight),
		walk: await tapsUntil("quick-activity", "25 min", () => tapAll(user, "quick-activity", "save")),
		goal: await tapsUntil("goal-row", /2\D+3/, () => user.tap("goal-row-plus")),
		water: await tapsUntil("water-total", /^250\//, () => user.tap("water-add-250")),
		fast: await tapsUntil("quick-fast", "0%", () => user.tap("quick-fast")),
	}).toEqual({ night: 2, weight: 2, walk: 2, goal: 1, water: 1, fast: 1 });

	await page.getByTestId("undo").last().tap();
	await user.sees("quick-fast", "Start");
});
