// The app's storage, routine and notifications without its screens, for tests that take thousands of steps.
import fs from "node:fs";
import path from "node:path";
import { Alert, AppState } from "react-native";
import { newId, openDatabase, pin } from "@/database";
import { dismissAllToasts, readClock, runToastAction, useToasts } from "@/hooks";
import { nextFiring } from "@/notifications";
import { createMemoryNotifier } from "@/notifications/memoryNotifier";
import { addBackup, tryBackup } from "@/screens/backup/restore/addBackup";
import { readBackup } from "@/screens/backup/restore/readBackup";
import { SETTINGS } from "@/settings";
import { followNotifications } from "@/startup/followNotifications";
import { followStorage } from "@/startup/followStorage";
import { startRoutine } from "@/startup/routine";
import { dayOf, stampNow } from "@/utils/timestamps";
import { scratchFolder } from "./databaseFile";
import { device, setLocale, setZone } from "./device";
import { sqlite } from "./nodeSqlite";
import { START } from "./start";

const scratch = scratchFolder();
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const onForeground = new Set();
AppState.addEventListener = (_, listener) =>
	onForeground.add(listener) && { remove: () => onForeground.delete(listener) };

export const today = () => dayOf(stampNow());

export const pickFrom = (items, index) => items[index % items.length];

/** Every question gets the first of these answers that it offers. */
export function answerWith(...ids) {
	Alert.alert = (_, __, buttons) => ids.flatMap((id) => buttons.filter((button) => button.id === id))[0].onPress();
}

export async function openNewFile(prepareFile) {
	sqlite.file = path.join(scratch, `${newId()}.db`);
	prepareFile?.(sqlite.file);
	await openDatabase();
	await Promise.all([pin(SETTINGS), startRoutine()]);
}

/** Every switch is on, unless `switches` are given. Gives the trial's report and the restore's. */
export async function restore(bytes, switches = new Proxy({}, { get: () => true })) {
	const { rows, unreadable } = await readBackup(bytes.slice(), () => {});
	const choices = { now: stampNow(), switches };
	const trial = await tryBackup(rows, choices);
	const report = await addBackup(rows, choices, () => {});
	await rows.close();
	return { trial, report, unreadable };
}

/** Lets all that follows a write run its course. */
export async function rest() {
	for (let seen; seen !== sqlite.activity;) {
		seen = sqlite.activity;
		for (let turn = 0; turn < 3; turn++) await jest.advanceTimersByTimeAsync(15);
	}
}

export async function returnAt(instant, zone = device.zone) {
	jest.setSystemTime(instant);
	device.notifier.advance(0);
	device.zone = zone;
	readClock();
	onForeground.forEach((listener) => listener("active"));
	await rest();
}

/** Counts back from the latest toast that has an Undo. */
export async function undo(index = 0) {
	const toast = pickFrom(
		useToasts
			.getState()
			.toasts.filter(({ actions }) => actions)
			.reverse(),
		index,
	);
	if (toast) await runToastAction(toast.key, toast.actions[0]);
}

/** Each pending notification as its instant and its title, soonest first. */
export const pendingRings = () =>
	device.notifier
		.pending()
		.map(({ trigger, title }) => `${nextFiring(trigger, Date.now())} ${title}`)
		.sort();

export async function withPhone({ now = START.now, zone = START.zone, prepareFile }, work) {
	setZone(zone);
	setLocale(START.locale);
	jest.setSystemTime(new Date(now));
	readClock();
	dismissAllToasts();
	device.notifier = createMemoryNotifier();
	const stops = [followStorage()];
	await openNewFile(prepareFile);
	stops.push(followNotifications(device.notifier));
	try {
		return await work();
	} finally {
		await rest();
		stops.forEach((stop) => stop());
	}
}
