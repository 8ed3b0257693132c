import { expect } from "@playwright/test";

/** Taps a test id, and gives the paths of the files that it saves. */
export async function download(page, id, count = 1) {
	const downloads = [];
	const note = (file) => downloads.push(file);
	page.on("download", note);
	await page.getByTestId(id).click();
	await expect.poll(() => downloads.length, { intervals: [20], timeout: 120_000 }).toBe(count);
	page.off("download", note);
	return Promise.all(downloads.map((file) => file.path()));
}

/** Taps a row that asks for a file, and picks one. */
export async function chooseFile(page, file, id = "restore-backup") {
	const chooser = page.waitForEvent("filechooser");
	// A second tap on one spot within a moment would be taken for a double tap.
	await page.getByTestId(id).filter({ visible: true }).click({ delay: 450 });
	await (await chooser).setFiles(file);
}
