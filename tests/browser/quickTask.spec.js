import { expect } from "@playwright/test";
import { test } from "../support/browserUser";

test("typing on through several returns adds each task, and the bar keeps the focus", async ({ launch, page }) => {
	const user = await launch();
	await user.tap("tab-plan");
	await user.tap("quick-task");
	await page.keyboard.type("Milk\nEggs\nRice\nHalf a");
	await user.seesAll("task-row", ["Milk", "Eggs", "Rice"]);
	await user.holds("quick-task", "Half a");
	await expect(page.getByTestId("quick-task")).toBeFocused();
});

test("the bar is at the foot, and its toast does not cover it", async ({ launch, page }) => {
	const user = await launch();
	await user.tap("tab-plan");
	await user.type("quick-task", "Milk");
	await user.pressReturn("quick-task");
	await user.sees("toast");
	const [toast, bar, tab] = await Promise.all(
		["toast", "quick-task", "tab-plan"].map((id) => page.getByTestId(id).boundingBox()),
	);
	expect(toast.y + toast.height).toBeLessThan(bar.y);
	expect(tab.y - (bar.y + bar.height)).toBeLessThan(30);
});

test("typing on through many returns adds each step, and the line to type in stays in sight", async ({
	launch,
	page,
}) => {
	const user = await launch();
	await user.tap("empty-add-task");
	await user.tap("field-step");
	await page.keyboard.type(`${Array.from({ length: 25 }, (_, index) => `Box ${index}\n`).join("")}Half a`);
	await expect(page.getByTestId("step-text")).toHaveCount(25);
	await user.holds("field-step", "Half a");
	await expect(page.getByTestId("field-step")).toBeFocused();
	await expect(page.getByTestId("field-step")).toBeInViewport();
});
