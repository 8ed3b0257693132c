import { expect } from "@playwright/test";
import { test } from "../support/browserUser";
import { busyMorning, MORNING } from "../support/busyMorning";
import { tapAll } from "../support/journey";
import { activity, dayFrom, sleep, TODAY } from "../support/rows";

const YESTERDAY = dayFrom(TODAY, -1);

for (const locale of ["en-US", "pt-BR"]) {
	test.describe(locale, () => {
		// What an iPhone leaves between its status bar and its home bar.
		test.use({ locale, viewport: { width: 390, height: 763 } });

		test("on a busy morning, what matters is in sight without scrolling, and the page is short", async ({ launch }) => {
			const { page, ...user } = await launch({ now: MORNING, records: busyMorning() });
			await user.sees("summary-card");
			await user.sees("due-reminder", "Vitamin D");
			await user.sees("event-row", "Team meeting");

			const faces = [1, 2, 3, 4, 5].map((score) => `quick-mood-${score}`);
			for (const id of [
				...faces,
				"due-reminder",
				"event-row",
				"water-total",
				"water-add-250",
				"fast-card",
				"task-row",
			]) {
				await expect(page.getByTestId(id).first(), id).toBeInViewport({ ratio: 0.99 });
			}
			await expect(page.getByTestId("task-row").nth(1)).toBeInViewport({ ratio: 0.99 });
			const length = await page.getByTestId("summary-card").evaluate((card) => card.parentElement.offsetHeight);
			expect(length).toBeGreaterThan(763);
			expect(length).toBeLessThanOrEqual(1300);
		});
	});
}

test("no checkbox moves as the rows of a busy morning are ticked", async ({ launch }) => {
	const { page, ...user } = await launch({ now: MORNING, records: busyMorning() });
	for (const [id, index] of [
		["due-reminder-checkbox", 0],
		["task-checkbox", 0],
		["task-checkbox", 1],
		["task-checkbox", 2],
	]) {
		const box = page.getByTestId(id).nth(index);
		const before = [await box.getAttribute("aria-label"), await box.boundingBox()];
		await user.tap(id, index);
		await expect(box).toBeChecked();
		expect([await box.getAttribute("aria-label"), await box.boundingBox()]).toEqual(before);
	}
});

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
