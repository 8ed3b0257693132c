import fs from "node:fs";
import { DatabaseSync } from "node:sqlite";
import { expect } from "@playwright/test";
import { chooseFile, download } from "../support/browserFiles";
import { test } from "../support/browserUser";
import { damageTable, dump, writeDatabase } from "../support/databaseFile";
import { mood, TODAY, water } from "../support/rows";
import { START } from "../support/start";
import { tourRecords } from "../support/tour";

function contentsOf(file) {
	const database = new DatabaseSync(file, { readOnly: true });
	const contents = dump(database);
	database.close();
	// Each profile schedules its own notifications, and each backup leaves a mark.
	return {
		...contents,
		backupMarks: null,
		reminders: contents.reminders.map((row) => ({ ...row, notificationIds: null })),
	};
}

test("a whole life moves from one profile to another", async ({ launch, browser, baseURL }) => {
	const records = { ...tourRecords(), settings: [{ id: "settings", waterGoalMl: 3000 }] };
	records.moodEntries.push(mood(TODAY, 2, `"Café" ☕\n'); DROP TABLE tasks; --`, "13:45"));
	const user = await launch({ records });
	await user.tap("open-settings");
	const [saved] = await download(user.page, "save-backup");
	await user.sees("backup-outcome", `Backup saved as routine-backup-${TODAY}.sqlite`);
	const sheets = await download(user.page, "export-csv", 2);
	expect(sheets.map((file) => fs.readFileSync(file, "utf8").slice(0, 11))).toEqual([
		"\uFEFFDate,Time,",
		"\uFEFFDate,Score",
	]);

	const profile = await browser.newContext({ baseURL, timezoneId: START.zone });
	const page = await profile.newPage();
	await page.clock.install({ time: new Date(START.now) });
	await page.goto("/");
	await page.getByTestId("open-settings").click();
	await chooseFile(page, sheets[0]);
	await expect(page.getByTestId("backup-outcome")).toContainText("not a backup of this app");
	await chooseFile(page, saved);
	await expect(page.getByRole("dialog")).toContainText(`${records.moodEntries.length} moods`);
	await page.getByTestId("confirm").click();
	await expect(page.getByTestId("backup-outcome")).toContainText("Restored. Added");
	await expect(page.getByTestId("backup-outcome")).toBeInViewport({ ratio: 1 });
	await expect(page.getByTestId("field-waterGoalMl")).toHaveValue("3000");

	await page.reload();
	await page.getByTestId("open-settings").click();
	const [again] = await download(page, "save-backup");
	expect(contentsOf(again)).toEqual(contentsOf(saved));
	const pageSizeOf = (file) => fs.readFileSync(file).readUInt16BE(16);
	expect(pageSizeOf(again)).toBe(16_384);
	await profile.close();
});

test("a damaged database is set aside for a backup, until all data is deleted", async ({ launch, page }, info) => {
	const [backup, ruined] = [info.outputPath("backup"), info.outputPath("ruined")];
	writeDatabase(backup, { waterEntries: [water(TODAY, 750)], moodTags: [{ name: "Marmalade tag" }] });
	writeDatabase(ruined, {});
	damageTable(ruined, "moodEntries");
	const user = await launch({ records: { moodEntries: [mood(TODAY, 3, "Marmalade")] } });
	await user.tap("open-settings");
	await chooseFile(page, ruined);
	await user.sees("backup-outcome", "This file is damaged");

	const inFiles = async (work) => {
		await page.goto("/blank");
		let result;
		await expect(async () => (result = await page.evaluate(work))).toPass();
		await page.goto("/");
		return result;
	};
	const ruinHeader = async () => {
		for await (const handle of (
			await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
		).values()) {
			const name = await (await handle.getFile()).slice(0, 64).text();
			const writer = await handle.createWritable({ keepExistingData: name.includes("organizer.db\0") });
			await writer.write({ type: "write", position: 4096, data: "ruined" });
			await writer.close();
		}
	};
	const holdsNote = async () => {
		for await (const handle of (
			await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite")
		).values()) {
			if ((await (await handle.getFile()).text()).includes("Marmalade")) return true;
		}
		return false;
	};
	// The damage is reported, as it should be.
	page.removeAllListeners("console");
	await inFiles(ruinHeader);
	await user.sees("failure", "damaged");
	await chooseFile(page, backup);
	await user.answer("confirm");
	await user.sees("water-total", "750/2000");
	expect(await inFiles(holdsNote)).toBe(true);

	await user.sees("water-total", "750/2000");
	await user.tap("open-settings");
	await download(page, "save-backup");
	await user.tap("delete-all");
	await user.type("field-confirmation", "DELETE");
	await user.tap("confirm");
	await user.sees("water-total", /^0\/2000/);
	expect(await inFiles(holdsNote)).toBe(false);
	expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
