import fs from "node:fs";
import { expect, test } from "@playwright/test";
import { scratchFolder } from "../support/databaseFile";

// A private window keeps its files in memory, and fails in another way than a profile on disk does.
for (const isOnDisk of [true, false]) {
	for (const failing of ["quick-mood-1", "save"]) {
		test(`what is confirmed after a full quota is there at the next launch: ${failing}, on disk ${isOnDisk}`, async ({
			playwright,
			context,
			baseURL,
			launchOptions,
		}) => {
			const folder = scratchFolder();
			const profile = isOnDisk ? await playwright.chromium.launchPersistentContext(folder, launchOptions) : context;
			const page = await profile.newPage();
			const devTools = await profile.newCDPSession(page);
			const setQuota = (quotaSize) => devTools.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize });
			const shown = (id) => page.getByTestId(id).filter({ visible: true });
			const failure = shown("toast").filter({ hasText: "Couldn't save" });
			const average = shown("today-mood-average");
			// Sooner, a tap would be the second half of a double one.
			const save = () => page.waitForTimeout(400).then(() => shown(failing).tap());

			await page.goto("/");
			await shown("quick-mood-1").tap();
			await expect(average).toContainText("1 entry");
			await setQuota(1);

			// The browser has set some room aside already, which takes a few writes to use up.
			let count = 1;
			for (; count < 200; count++) {
				if (failing === "save") {
					for (const id of ["tab-health", "card-mood", "field-score-1"]) await shown(id).tap();
				}
				await save();
				const saved = shown(/mood-average/).filter({ hasText: `${count + 1} entries` });
				await expect(failure.or(saved).first()).toBeVisible();
				if (await failure.isVisible()) break;
			}
			await expect(failure).toBeVisible();

			await setQuota(undefined);
			await save();
			await shown("tab-today").tap();
			await shown("water-add-500").tap();
			await expect(shown("water-total")).toContainText("500/");
			await expect(average).toContainText(`${count + 1} entries`);
			await expect(shown("read-failure")).toHaveCount(0);

			await page.reload();
			await expect(shown("water-total")).toContainText("500/");
			await expect(average).toContainText(`${count + 1} entries`);
			await profile.close();
			fs.rmSync(folder, { recursive: true });
		});
	}
}
