import * as Expo from "expo-notifications";
import { commit } from "@/database";
import { createDeviceNotifier } from "@/notifications/deviceNotifier";
import { eventTable } from "@/screens/modules/Events";
import { fastTable } from "@/screens/modules/Fasting";
import { reminderTable } from "@/screens/modules/Reminders";
import { taskTable } from "@/screens/modules/Tasks";
import { dump } from "../support/databaseFile";
import { device, setLocale } from "../support/device";
import { all, launch, one, openQuestion, settle, textOf } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { fc } from "../support/property";
import { CATEGORIES, dayFrom, event, fast, reminder, stamp, task, TODAY } from "../support/rows";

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
	setNotificationCategoryAsync: jest.fn(),
	addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
	getLastNotificationResponse: jest.fn(),
	clearLastNotificationResponse: jest.fn(),
}));

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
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
			{ type: "once", day: "2027-01-08", time: "09:05" },
			{ type: "calendar", year: 2027, month: 1, day: 8, hour: 9, minute: 5 },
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

	test("gives only a reminder the buttons, which bring the app forward", async () => {
		const notifier = createDeviceNotifier();
		await notifier.labelActions((action) => action.toUpperCase());
		const options = { opensAppToForeground: true };
		expect(Expo.setNotificationCategoryAsync).toHaveBeenCalledWith("reminder", [
			{ identifier: "done", buttonTitle: "DONE", options },
			{ identifier: "snooze", buttonTitle: "SNOOZE", options },
		]);
		for (const [kind, category] of [["reminder", "reminder"], ["task"]]) {
			const subject = { kind, id: "a", day: TODAY };
			await notifier.schedule("id", "", "", { type: "daily", time: "08:00" }, subject);
			const [{ content }] = Expo.scheduleNotificationAsync.mock.lastCall;
			expect([content.data, content.categoryIdentifier]).toEqual([{ subject }, category]);
		}
	});

	test("passes on the response that launched the app and later ones, and clears each", () => {
		const subject = { kind: "fast" };
		const response = (actionIdentifier, data) => ({
			actionIdentifier,
			notification: { date: 5, request: { identifier: "a", content: { data } } },
		});
		Expo.getLastNotificationResponse.mockReturnValueOnce(response("snooze", { subject }));
		const listener = jest.fn();
		createDeviceNotifier().onResponse(listener);
		const [emit] = Expo.addNotificationResponseReceivedListener.mock.lastCall;
		emit(response("expo.modules.notifications.actions.DEFAULT", { subject }));
		emit(response("done", null));
		expect(listener.mock.calls).toEqual(
			["snooze", "open"].map((action) => [{ id: "a", deliveredAt: 5, subject, action }]),
		);
		expect(Expo.clearLastNotificationResponse).toHaveBeenCalledTimes(3);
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

test("alerts take what reminders leave, soonest first, and only one whose next does not fit warns", async () => {
	const reminders = Array.from({ length: 60 }, (_, index) => reminder(`Daily ${index}`, "23:00"));
	const on = (day, time) => [stamp(day, time), stamp(day, "23:00")];
	const user = await launch({
		records: {
			reminders,
			events: [event("Standup", ...on(TODAY, "15:00"), { repeat: "daily", alert: 0 })],
			tasks: [task("Rent", "2027-01-07", { alert: 0 }), task("Tax", "2027-01-20", { alert: 0 })],
		},
	});
	const alerts = () => device.notifier.pending().flatMap(({ title }) => (title === "Reminder" ? [] : title));
	expect(alerts()).toEqual(["Standup", "Rent", "Standup"]);
	await user.misses("schedule-warning");
	await tapAll(user, "tab-plan", "filter-upcoming");
	await user.seesAll("task-row", [/^(?!.*holds 64).*Rent/, /Tax.*holds 64/]);
});

test("the buttons follow the device's language", async () => {
	const user = await launch();
	const labelActions = jest.spyOn(device.notifier, "labelActions");
	await settle(() => setLocale("pt-BR"));
	await user.foreground();
	expect(["done", "snooze"].map(labelActions.mock.lastCall[0])).toEqual(["Feito", "Adiar 10 minutos"]);
});

describe('a "once"', () => {
	const launchWith = (date, time) =>
		launch({ records: { reminders: [reminder("Call", time, { repeat: "once", date })] } });

	test("keeps its wall time in another zone", async () => {
		const user = await launchWith("2027-01-08", "09:00");
		await user.travel("Asia/Tokyo");
		await user.returnAt("2027-01-08T09:00+09:00");
		expect(device.notifier.delivered).toMatchObject([{ deliveredAt: Date.parse("2027-01-08T09:00+09:00") }]);
	});

	test.each([
		["the next foreground", (user) => user.foreground()],
		["the app open", (user) => user.wait(MINUTE)],
		["the next launch", (user) => user.restart()],
	])("that a flight east jumps over rings once, with %s", async (_, notice) => {
		const user = await launchWith(TODAY, "18:00");
		device.zone = "Asia/Tokyo";
		await notice(user);
		await user.wait(MINUTE);
		await user.foreground();
		await user.wait(MINUTE);
		await user.isNotified("Medicine: Call");
	});

	test("in an hour that daylight saving skips moves forward", async () => {
		const records = { reminders: [reminder("Call", "01:30", { repeat: "once", date: "2027-03-28" })] };
		await launch({ records, zone: "Europe/Lisbon" });
		expect(device.notifier.pending()).toMatchObject([{ trigger: { type: "once", day: "2027-03-28", time: "02:30" } }]);
	});
});

describe("an alert that a flight east jumps over", () => {
	const holiday = event("Holiday", stamp("2027-01-08", "00:00"), stamp("2027-01-08", "23:59"), {
		allDay: 1,
		alert: 1440,
	});
	const records = {
		tasks: [
			task("Rang", TODAY, { dueTime: "21:01", alert: 0 }),
			task("Call", "2027-01-07", { dueTime: "08:00", alert: 0 }),
		],
		events: [holiday],
	};

	test.each([
		["rings once", [], ["Rang", "Call", "Holiday"]],
		["stays silent if it is ticked first", ["task-checkbox"], ["Rang", "Holiday"]],
	])("%s", async (_, taps, titles) => {
		const user = await launch({ records, now: "2027-01-06T21:00:00-03:00" });
		await user.wait(5 * MINUTE);
		await user.travel("Asia/Tokyo");
		for (const id of taps) await user.tap(id, 1);
		await user.wait(MINUTE);
		await user.restart();
		await user.wait(MINUTE);
		expect(device.notifier.delivered.map(({ title }) => title)).toEqual(titles);
	});
});

describe("after any run of changes, the pending notifications are those that the records call for", () => {
	const anyId = fc.constantFrom("a", "b", "c");
	const anyDay = fc.constantFrom(TODAY, "2027-01-08");
	const anyReminder = fc.record({
		id: anyId,
		title: fc.constantFrom("Pill", "Walk"),
		time: fc.constantFrom("08:00", "15:30"),
		enabled: fc.constantFrom(true, true, false),
		when: fc.oneof(
			anyDay.map((date) => ({ repeat: "once", date, weekdays: [] })),
			fc.constant({ repeat: "daily", date: null, weekdays: [] }),
			fc.subarray([1, 3, 7], { minLength: 1 }).map((weekdays) => ({ repeat: "custom", date: null, weekdays })),
		),
	});
	const anyAlerting = fc.record({
		day: anyDay,
		repeat: fc.constantFrom("none", "daily"),
		alert: fc.constantFrom(null, 0, 10, 60, 1440),
	});
	const anyStep = fc.oneof(
		{ weight: 3, arbitrary: anyReminder.map((saved) => ["save", saved]) },
		{ weight: 3, arbitrary: fc.constantFrom("snooze", "snooze", "done").map((action) => ["respond", action]) },
		{ weight: 2, arbitrary: fc.constantFrom(0.1, 9, 9, 30).map((hours) => ["returnLater", hours]) },
		{ weight: 2, arbitrary: fc.constantFrom("due-reminder-checkbox", "task-checkbox").map((id) => ["tick", id]) },
		anyAlerting.map((alerting) => ["saveTask", alerting]),
		anyAlerting.map((alerting) => ["saveEvent", alerting]),
		anyId.map((id) => ["delete", id]),
		fc.constantFrom("granted", "granted", "denied").map((permission) => ["permit", permission]),
		fc.constantFrom(["startFast"], ["endFast"], ["orphan"], ["restart"]),
	);

	const write = (changes) => settle(() => commit(changes));
	const UNSET = { notificationIds: [], setAt: null, earlierTimes: {}, isCheckIn: false };
	const STEPS = {
		save: (_, { when, ...saved }) =>
			write(reminderTable.put({ ...saved, ...when, ...UNSET, categoryId: CATEGORIES[0] })),
		delete: (_, id) => write(reminderTable.remove(id)),
		startFast: () => write(fastTable.put({ id: "f", ...fast(stamp(TODAY, "11:00"), null) })),
		endFast: () => write(fastTable.put({ id: "f", ...fast(stamp(TODAY, "08:00"), stamp(TODAY, "09:00")) })),
		saveTask: (_, { day, repeat, alert }) =>
			write([
				taskTable.change("DELETE FROM tasks"),
				inserting(taskTable, {
					...task("Task", day, { dueTime: "16:05", repeat, alert }),
					...(repeat === "daily" && { seriesId: "series", anchor: day, standsFor: day }),
				}),
			]),
		saveEvent: (_, { day, ...more }) =>
			write(inserting(eventTable, event("Event", stamp(day, "17:20"), stamp(day, "18:00"), more))),
		async tick(user, id) {
			if (all(id).length > 0) await user.tap(id, all(id).length - 1);
			if (openQuestion()) await user.answer("confirm");
		},
		respond(_, action) {
			const delivery = device.notifier.delivered.findLast(({ subject }) => subject?.kind === "reminder");
			return delivery && settle(() => device.notifier.respond(delivery, action));
		},
		returnLater: (user, hours) => user.returnAt(Date.now() + hours * HOUR),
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

	function inserting(table, fields) {
		const row = { id: table.name, ...fields };
		const places = Object.keys(row).map(() => "?");
		return table.change(`REPLACE INTO ${table.name} (${Object.keys(row)}) VALUES (${places})`, ...Object.values(row));
	}

	const instant = (day, time) => Date.parse(stamp(day, time));
	const isAhead = ({ at = Infinity }) => at > Date.now();

	function alertsOf({ title, repeat, alert }, first, time) {
		const days = Array.from({ length: repeat === "daily" ? 100 : 1 }, (_, count) => dayFrom(first, count));
		return alert === null ? [] : days.map((day) => ({ text: title, at: instant(day, time) - alert * MINUTE }));
	}

	function calledFor({ reminders, reminderSnoozes, reminderTicks, fasts, tasks, events }) {
		const enabled = reminders.filter((row) => row.enabled).map((row) => ({ ...row, text: `Medicine: ${row.title}` }));
		const today = new Date(Date.now() - 3 * HOUR).toISOString().slice(0, 10);
		const ofReminder = ({ id, text, time, date, weekdays }) => {
			const isSilent =
				instant(today, time) > Date.now() &&
				reminderTicks.some((tick) => tick.reminderId === id && tick.date === today);
			if (date) return isSilent && date === today ? [] : [{ text, at: instant(date, time) }];
			const days = weekdays === "[]" ? [1, 2, 3, 4, 5, 6, 7] : JSON.parse(weekdays);
			const others = days.filter((weekday) => !isSilent || weekday % 7 !== new Date(today).getUTCDay());
			const dates =
				others.length < days.length
					? [7, 14, 21, 28].map((ahead) => ({ text, at: instant(dayFrom(today, ahead), time) }))
					: [];
			return others.length === 7 ? [{ text, time }] : [...others.map((weekday) => ({ text, time, weekday })), ...dates];
		};
		const first = [
			...fasts.filter(({ end }) => !end).map(({ start }) => ({ text: "fast", at: Date.parse(start) + 16 * HOUR })),
			...reminderSnoozes.flatMap(({ id, until }) =>
				enabled.filter((row) => row.id === id).map(({ text }) => ({ text, at: until })),
			),
		].filter(isAhead);
		const ofReminders = enabled.flatMap(ofReminder).filter(isAhead);
		const alerts = [
			...tasks
				.filter(({ done, missed, isFolded }) => !done && !missed && !isFolded)
				.flatMap((row) => alertsOf(row, row.dueDate, "16:05")),
			...events.flatMap((row) => alertsOf(row, row.start.slice(0, 10), "17:20")),
		];
		const room = 64 - Math.max(1, first.length) - ofReminders.length;
		return [
			...first,
			...ofReminders,
			...alerts
				.filter(isAhead)
				.sort((a, b) => a.at - b.at)
				.slice(0, room),
		];
	}

	function described({ title, body, subject: { kind }, trigger: { type, day, time, at, weekday } }) {
		const text = { fast: "fast", reminder: body }[kind] ?? title;
		return type === "once" ? { text, at: instant(day, time) } : { text, at, time, weekday };
	}

	const sorted = (notifications) => notifications.map((notification) => JSON.stringify(notification)).sort();

	test.each(fc.sample(fc.array(anyStep, { minLength: 16, maxLength: 22 }), 16).map((steps) => [steps]))(
		"run %#",
		async (steps) => {
			const user = await launch({ records: { reminders: [reminder("Pill", "14:01", { id: "a" })] } });
			await user.wait(MINUTE);
			for (const [name, argument] of steps) {
				await STEPS[name](user, argument);
				const records = dump(sqlite.database);
				const isDenied = (await device.notifier.getPermission()) === "denied";
				expect(sorted(device.notifier.pending().map(described))).toEqual(isDenied ? [] : sorted(calledFor(records)));
				const storedIds = records.reminders.flatMap(({ notificationIds }) => JSON.parse(notificationIds));
				expect(storedIds.sort()).toEqual(pendingIds().filter((id) => /^(reminder|snooze):/.test(id)));
				const isTicked = ({ id, date }) =>
					records.reminderTicks.some((tick) => tick.reminderId === id && tick.date === date);
				expect(records.reminderSnoozes.filter(isTicked)).toEqual([]);
			}
		},
	);
});
