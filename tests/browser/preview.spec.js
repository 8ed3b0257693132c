import { expect } from "@playwright/test";
import { test } from "../support/browserUser";
import { saveWith, tapAll } from "../support/journey";
import { dayFrom, stamp, TODAY } from "../support/rows";

test("a second tab cannot open the database, says so, and opens it on Retry once the first is closed", async ({
	launch,
	context,
}) => {
	const user = await launch();
	await user.tap("quick-mood-4");
	await user.sees("today-mood-average");
	const second = await context.newPage();
	await second.goto("/");
	await expect(second.getByTestId("failure")).toContainText("Nothing was deleted");
	if (process.env.SCREENSHOTS) await second.screenshot({ path: `${process.env.SCREENSHOTS}/failure.png` });

	await user.page.close();
	await expect(async () => {
		await second.getByTestId("retry").tap({ timeout: 1000 });
		await expect(second.getByTestId("today-mood-average")).toContainText("4.0", { timeout: 3000 });
	}).toPass();
});

test.describe("in dark mode", () => {
	test.use({ colorScheme: "dark", javaScriptEnabled: false });

	test("the ground is dark before any script runs", async ({ page }) => {
		await page.goto("/");
		await expect(page.locator("html")).toHaveCSS("background-color", "rgb(30, 30, 46)");
	});
});

test.describe("on a small phone, in Portuguese", () => {
	test.use({ locale: "pt-BR", viewport: { width: 375, height: 667 } });

	test("a new user's fortnight adds up", async ({ launch }) => {
		const user = await launch();
		const look = (name) =>
			process.env.SCREENSHOTS && user.page.screenshot({ path: `${process.env.SCREENSHOTS}/fortnight/${name}.png` });
		const scores = [2, 3, 0, 2, 1, 3, 4, 4, 0, 5, 3, 4, 5, 2];
		for (const [day, score] of scores.entries()) {
			await user.returnAt(stamp(dayFrom(TODAY, day), "19:00"));
			await user.sees("water-total", /^0\//);
			if (score === 0) continue;
			await tapAll(user, `quick-mood-${score}`, "add-note");
			await saveWith(user, { note: `Dia ${day + 1}` });
			await user.tap("water-add-500");
			await user.sees("water-total", /^500\//);
		}
		await user.wait(5000);
		await look("today");
		await tapAll(user, "tab-health", "card-sleep");
		await saveWith(user, { bedtime: "02:00" });
		await user.sees("card-sleep", "5 h");
		await look("health");
		await user.tap("open-summary");
		await user.sees("summary-score", /^38$/);
		await user.sees("note-low-sleep");
		await user.sees("note-hydration");
		await look("summary");
		await tapAll(user, "back", "open-trends");
		await user.sees("stat-average", "3,8");
		await user.sees("stat-change", "+1,3");
		await look("week");
		await user.tap("range-30");
		await user.sees("stat-days", "12/30");
		await look("month");
		await tapAll(user, "back", "open-mood-history");
		await user.sees("mood-row", "Dia 14");
		await look("history");
	});
});
