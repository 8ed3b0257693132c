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
