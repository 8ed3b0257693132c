import * as Expo from "expo-notifications";
import { commit } from "@/database";
import { createDeviceNotifier } from "@/notifications/deviceNotifier";
import { fastTable } from "@/screens/modules/Fasting";
import { reminderTable } from "@/screens/modules/Reminders";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { all, launch, one, settle, textOf } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { fc } from "../support/property";
import { CATEGORIES, fast, reminder, stamp, TODAY } from "../support/rows";

jest.mock("expo-notifications", () => ({
	SchedulableTriggerInputTypes: jest.requireActual("../../node_modules/expo-notifications/build/Notifications.types")
		.SchedulableTriggerInputTypes,
	setNotificationHandler: jest.fn(),
	getPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
	requestPermissionsAsync: jest.fn(async () => ({ status: "denied" })),
	scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
	cancelScheduledNotificationAsync: jest.fn(),
	getAllScheduledNotificationsAsync: async () => [{ identifier: "a" }],
	dismissAllNotificationsAsync: jest.fn(),
}));

const HOUR = 3_600_000;
const pendingIds = () =>
	device.notifier
		.pending()
		.map(({ id }) => id)
		.sort();

describe("the device's notifier", () => {
	test.each([
		[
			{ type: "date", at: 1_800_000_000_001 },
			{ type: "date", date: 1_800_000_001_000 },
		],
		[
			{ type: "daily", time: "08:05" },
			{ type: "daily", hour: 8, minute: 5 },
		],
		[
			{ type: "weekly", weekday: 1, time: "00:00" },
			{ type: "weekly", weekday: 2, hour: 0, minute: 0 },
		],
		[
			{ type: "weekly", weekday: 6, time: "23:59" },
			{ type: "weekly", weekday: 7, hour: 23, minute: 59 },
		],
		[
			{ type: "weekly", weekday: 7, time: "09:00" },
			{ type: "weekly", weekday: 1, hour: 9, minute: 0 },
		],
	])("hands over %j", async (given, trigger) => {
		expect(await createDeviceNotifier().schedule("id", "Title", "Body", given)).toBe("id");
		expect(Expo.scheduleNotificationAsync).toHaveBeenLastCalledWith({
			identifier: "id",
			content: { title: "Title", body: "Body", sound: true },
			trigger,
		});
	});

	test("schedules nothing without permission", async () => {
		Expo.scheduleNotificationAsync.mockClear();
		Expo.getPermissionsAsync.mockResolvedValueOnce({ status: "denied" });
		expect(await createDeviceNotifier().schedule("id", "Title", "Body", { type: "daily", time: "08:00" })).toBeNull();
		expect(Expo.scheduleNotificationAsync).not.toHaveBeenCalled();
	});

	test("asks, lists, cancels, dismisses and shows in the foreground", async () => {
		const notifier = createDeviceNotifier();
		expect([await notifier.requestPermission(), await notifier.pendingIds()]).toEqual(["denied", ["a"]]);
		await notifier.cancel("a");
		await notifier.dismissDelivered();
		expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith("a");
		expect(Expo.dismissAllNotificationsAsync).toHaveBeenCalled();
		const [{ handleNotification }] = Expo.setNotificationHandler.mock.lastCall;
		expect(await handleNotification()).toMatchObject({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
		});
	});
});

test("permission is asked at the first fast, which works without it, and read again on each foreground", async () => {
	const user = await launch({ deniesNotifications: true });
	expect(await device.notifier.getPermission()).toBe("undetermined");
	await tapAll(user, "tab-fasting", "fast-toggle");
	await user.sees("fast-toggle", "End fast");
	expect([await device.notifier.getPermission(), pendingIds()]).toEqual(["denied", []]);

	device.notifier.setPermission("granted");
	await user.foreground();
	expect(device.notifier.pending()).toMatchObject([
		{ trigger: { at: Date.parse(dump(sqlite.database).fasts[0].start) + 16 * HOUR } },
	]);
});

test("when scheduling throws, the reminder is saved with the warning, and the next foreground tries again", async () => {
	const user = await launch();
	const schedule = jest.spyOn(device.notifier, "schedule").mockRejectedValueOnce(new Error("Refused"));
	await tapAll(user, "tab-reminders", "new-reminder", "field-repeat-weekdays");
	await saveWith(user, { title: "Stretch" });
	await user.seesAll("reminder-row", ["couldn't be scheduled"]);
	await user.sees("reminder-warning");
	await user.sees("permission-banner");
	expect([schedule.mock.calls.length, pendingIds()]).toEqual([5, []]);

	await user.foreground();
	await user.misses("reminder-warning");
	expect(device.notifier.pending().map(({ trigger }) => trigger.weekday)).toEqual([1, 2, 3, 4, 5]);
});

test("within 64, one place is kept for the fast and whole reminders go soonest first", async () => {
	const week = { repeat: "custom", weekdays: "[1,2,3,4,5,6,7]" };
	const reminders = Array.from({ length: 10 }, (_, index) => reminder(`Week ${index}`, `15:0${9 - index}`, week));
	const user = await launch({ records: { reminders } });
	expect(pendingIds()).toHaveLength(63);
	await tapAll(user, "tab-fasting", "fast-toggle", "tab-reminders");
	expect(pendingIds()).toHaveLength(64);
	expect(all("reminder-warning")).toHaveLength(1);
	expect(textOf(one("reminder-row", "iPhone holds 64"))).toMatch(/Week 0/);
});

test('a "once" follows the zone on the next foreground, and also when the zone changes with the app open', async () => {
	const user = await launch({
		records: { reminders: [reminder("Call", "09:00", { repeat: "once", date: "2027-01-08" })] },
	});
	await user.travel("Asia/Tokyo");
	expect(device.notifier.pending()).toMatchObject([{ trigger: { at: Date.parse("2027-01-08T09:00+09:00") } }]);
	device.zone = "Europe/Lisbon";
	await user.wait(60_000);
	expect(device.notifier.pending()).toMatchObject([{ trigger: { at: Date.parse("2027-01-08T09:00Z") } }]);
});

describe("after any run of changes, the pending notifications are those that the records call for", () => {
	const anyId = fc.constantFrom("a", "b", "c");
	const anyReminder = fc.record({
		id: anyId,
		title: fc.constantFrom("Pill", "Walk"),
		time: fc.constantFrom("08:00", "15:30"),
		enabled: fc.boolean(),
		when: fc.oneof(
			fc.constantFrom(TODAY, "2027-01-08").map((date) => ({ repeat: "once", date, weekdays: [] })),
			fc.constant({ repeat: "daily", date: null, weekdays: [] }),
			fc.subarray([1, 3, 7], { minLength: 1 }).map((weekdays) => ({ repeat: "custom", date: null, weekdays })),
		),
	});
	const anyStep = fc.oneof(
		{ weight: 4, arbitrary: anyReminder.map((saved) => ["save", saved]) },
		anyId.map((id) => ["delete", id]),
		fc.constantFrom("08:00", "11:00").map((time) => ["startFast", time]),
		fc.constantFrom("granted", "denied").map((permission) => ["permit", permission]),
		fc.constantFrom(["endFast"], ["orphan"], ["returnLater"], ["restart"]),
	);

	const STEPS = {
		save: (_, { when, ...saved }) =>
			settle(() => commit(reminderTable.put({ ...saved, ...when, categoryId: CATEGORIES[0], notificationIds: [] }))),
		delete: (_, id) => settle(() => commit(reminderTable.remove(id))),
		startFast: (_, time) => settle(() => commit(fastTable.put({ id: "f", ...fast(stamp(TODAY, time), null) }))),
		endFast: () =>
			settle(() => commit(fastTable.put({ id: "f", ...fast(stamp(TODAY, "08:00"), stamp(TODAY, "09:00")) }))),
		returnLater: (user) => user.returnAt(Date.now() + 9 * HOUR),
		restart: (user) => user.restart(),
		permit(user, permission) {
			device.notifier.setPermission(permission);
			return user.foreground();
		},
		async orphan(user) {
			await device.notifier.schedule("orphan", "", "", { type: "daily", time: "01:00" });
			await user.foreground();
		},
	};

	function calledFor({ reminders, fasts }) {
		const ofReminder = ({ title, time, date, weekdays }) => {
			const body = `Medicine: ${title}`;
			if (date) return [{ body, trigger: { type: "date", at: Date.parse(stamp(date, time)) } }];
			if (weekdays === "[]") return [{ body, trigger: { type: "daily", time } }];
			return JSON.parse(weekdays).map((weekday) => ({ body, trigger: { type: "weekly", weekday, time } }));
		};
		const ofFast = ({ start }) => ({
			body: "You have fasted for 16 h.",
			trigger: { type: "date", at: Date.parse(start) + 16 * HOUR },
		});
		return [
			...reminders.filter(({ enabled }) => enabled).flatMap(ofReminder),
			...fasts.filter(({ end }) => !end).map(ofFast),
		].filter(({ trigger }) => !(trigger.at <= Date.now()));
	}

	const sorted = (requests) => requests.map(({ body, trigger }) => JSON.stringify({ body, trigger })).sort();

	test.each(fc.sample(fc.array(anyStep, { minLength: 14, maxLength: 20 }), 20).map((steps) => [steps]))(
		"run %#",
		async (steps) => {
			const user = await launch();
			for (const [name, argument] of steps) {
				await STEPS[name](user, argument);
				const records = dump(sqlite.database);
				const isDenied = (await device.notifier.getPermission()) === "denied";
				expect(sorted(device.notifier.pending())).toEqual(isDenied ? [] : sorted(calledFor(records)));
				const storedIds = records.reminders.flatMap(({ notificationIds }) => JSON.parse(notificationIds));
				expect(storedIds.sort()).toEqual(pendingIds().filter((id) => id !== "fast:f"));
			}
		},
	);
});
