import fs from "node:fs";
import path from "node:path";
import { scratchFolder, writeDatabase } from "./databaseFile";
import { launch } from "./iosUser";
import { files, resetFiles } from "./nodeFiles";
import { sqlite } from "./nodeSqlite";

const scratch = scratchFolder();
afterAll(() => fs.rmSync(scratch, { recursive: true }));
beforeEach(() => {
	resetFiles();
	sqlite.onOpen = undefined;
});

/** The bytes of a backup. `spoil` is given its path. */
export function fileWith(records, spoil, format) {
	const file = path.join(scratch, crypto.randomUUID());
	writeDatabase(file, records, format);
	spoil?.(file);
	return new Uint8Array(fs.readFileSync(file));
}

export async function inSettings(options) {
	const user = await launch(options);
	await user.tap("open-settings");
	return user;
}

/** From Settings, as far as the question. */
export async function pick(user, bytes) {
	files.picked = { bytes: bytes.slice() };
	await user.tap("restore-backup");
}

export async function restoreFrom(user, bytes) {
	await pick(user, bytes);
	await user.answer("confirm");
}

/** From Settings. */
export async function backUp(user) {
	await user.tap("save-backup");
	return [...files.stored.values()].at(-1);
}
