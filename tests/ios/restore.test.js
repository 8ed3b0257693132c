import AsyncStorage from "@react-native-async-storage/async-storage";
import { backUp, fileWith, inSettings, pick, restoreFrom } from "../support/backupFiles";
import { stepsOf } from "../support/busyMorning";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { changed } from "../support/generatedLives";
import { all, launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { repeating, weekly } from "../support/routineRows";
import {
	CATEGORIES,
	event,
	fast,
	mood,
	reminder,
	SIXTEEN_EIGHT,
	sleep,
	stamp,
	task,
	TODAY,
	water,
} from "../support/rows";

const YESTERDAY = "2027-01-05";
const ringing = () => device.notifier.pending().map(({ title, body }) => (title === "Reminder" ? body : title));
const stored = () => dump(sqlite.database);
const fromRelease = (records) => fileWith(records, undefined, 8);
const switches = () =>
	Object.fromEntries(all(/^field-start-/).map(({ props }) => [props.accessibilityLabel.split(",")[0], props.value]));
const yoga = (day, more) => event("Yoga", stamp(day, "18:00"), stamp(day, "19:00"), { repeat: "weekly", ...more });

describe.each([8, undefined])("with a backup of format %s, a routine that was typed again", (format) => {
	const chore = { seriesId: "c0c0c0c0-chore", anchor: "2027-01-01", notes: "Use the blue can" };
	const OLD_PHONE = {
		reminders: [{ id: "pill", ...reminder("Pílula", "08:00") }, reminder("Pílula", "20:00")],
		reminderTicks: [{ reminderId: "pill", date: YESTERDAY, at: stamp(YESTERDAY, "08:05") }],
		tasks: [
			repeating("Plants", YESTERDAY, "daily", { ...chore, doneAt: stamp(YESTERDAY, "09:00") }),
			repeating("Plants", TODAY, "daily", chore),
			task("Pay rent", TODAY),
		],
		weeklyGoals: [
			weekly("Run", "2026-12-28", 3, 3, { seriesId: "run", carried: 1 }),
			weekly("Run", "2027-01-04", 3, 2, { seriesId: "run" }),
		],
		events: [yoga("2026-12-16", { notes: "Bring the mat", skipped: '["2027-01-13"]' })],
	};

	test("is one, with both histories, and a finished day stays finished", async () => {
		const user = await launch({ now: stamp(TODAY, "07:30") });
		await tapAll(user, "add", "add-reminder");
		await saveWith(user, { title: " PÍLULA", time: "08:00" });
		await tapAll(user, "add", "add-task", "open-repeat", "field-repeat-daily");
		await saveWith(user, { title: "plants" });
		await tapAll(user, "add", "add-task");
		await saveWith(user, { title: "pay rent" });
		await tapAll(user, "add", "add-goal");
		await saveWith(user, { title: "run", target: "3" });
		await tapAll(user, "add", "add-event", "open-repeat", "field-repeat-weekly");
		await saveWith(user, { title: "yoga", "start-time": "18:00" });
		await user.returnAt(stamp(TODAY, "09:00"));
		await tapAll(user, "due-reminder-checkbox", "goal-row-plus", "task-checkbox");
		await user.tap("task-checkbox", 1);
		await user.sees("summary-card", "100");

		await user.tap("open-settings");
		await pick(user, fileWith(OLD_PHONE, undefined, format));
		await user.sees("restore-joined", "2 tasks, 1 event, 1 weekly goal, 1 reminder");
		expect(switches()).toEqual({ Pílula: true });
		await tapAll(user, "yes", "back");

		await user.sees("summary-card", "100");
		await user.seesAll("task-row", ["plants", "pay rent"]);
		await user.seesAll("due-reminder", ["Done 9:00 AM", "8:00 PM"]);
		await user.seesAll("goal-row", ["2/3"]);
		await user.seesAll("event-row", ["yoga"]);
		expect(ringing().sort()).toEqual(["Medicine: Pílula", "Personal: PÍLULA"]);
		await user.tap("due-reminder");
		await user.sees("tick-count", "2");
		await tapAll(user, "back", "event-row");
		await user.holds("field-notes", "Bring the mat");
		await user.back();

		await user.returnAt(stamp("2027-01-13", "09:00"));
		await user.misses("event-row");
		await user.seesAll("goal-row", ["0/3"]);
		await user.seesAll("task-row", ["plants"]);
		await user.tap("task-open");
		await user.holds("field-notes", "Use the blue can");
		await tapAll(user, "back", "tab-plan", "plan-calendar", "month-previous", "calendar-2026-12-30");
		await user.seesAll("event-row", ["Yoga"]);
	});

	test("is two at another time, and has been due since the first was set", async () => {
		const typedToday = { setAt: stamp(TODAY, "07:00"), changedAt: Date.parse(stamp(TODAY, "07:00")) };
		const user = await inSettings({
			records: { reminders: [reminder("Iron", "08:00", typedToday), reminder("Pill", "09:00", typedToday)] },
		});
		await restoreFrom(
			user,
			fileWith({ reminders: [reminder("Iron", "08:00"), reminder("Pill", "20:00")] }, undefined, format),
		);
		expect(
			stored()
				.reminders.map(({ title, time }) => `${title} ${time}`)
				.sort(),
		).toEqual(["Iron 08:00", "Pill 09:00", "Pill 20:00"]);
		await tapAll(user, "back", "tab-reminders", "reminder-row");
		await user.holds("field-title", "Iron");
		await user.hears("blank-day", "Thursday 24, Not ticked");
	});

	test("stays one when it is edited and the file is restored again", async () => {
		const user = await inSettings({
			records: { reminders: [reminder("pílula", "08:00", { changedAt: Date.parse(stamp(TODAY, "07:00")) })] },
		});
		const backup = fileWith(OLD_PHONE, undefined, format);
		await restoreFrom(user, backup);
		await tapAll(user, "back", "tab-reminders", "reminder-row");
		await saveWith(user, { title: "Iron", time: "07:00" });
		await tapAll(user, "tab-today", "open-settings");
		await restoreFrom(user, backup);
		await user.sees("backup-outcome", "already had all");
		expect(ringing().sort()).toEqual(["Medicine: Iron", "Medicine: Pílula"]);
	});
});

describe.each([
	["task", (more) => task("Shopping", TODAY, more)],
	["repeat", (more) => repeating("Shopping", TODAY, "weekly", more)],
])("a %s with steps that was typed again", (_, shopping) => {
	const items = (name, count) => Array.from({ length: count }, (_, index) => `${name} ${index}`);
	const typedAt = (time, texts) => {
		const at = stamp(TODAY, time);
		const row = shopping({ steps: stepsOf(...texts), updatedAt: at, changedAt: Date.parse(at) });
		return { tasks: [{ ...row, id: time, seriesId: row.seriesId ? `${time}000-series` : null }] };
	};

	test.each([
		["has both lists", 70, [...items("File", 70), ...items("Phone", 30)]],
		["keeps the phone's whole if both do not fit", 71, items("Phone", 30)],
	])("%s", async (_, count, expected) => {
		const user = await inSettings({ records: typedAt("07:00", items("Phone", 30)) });
		await restoreFrom(user, fileWith(typedAt("08:00", items("File", count))));
		expect(stored().tasks.map(({ steps }) => JSON.parse(steps).map(({ text }) => text))).toEqual([expected]);
	});
});

describe("of two backups that release 1.1.0 saved", () => {
	const stretch = { seriesId: "50505050-stretch", anchor: "2026-12-20" };
	const early = { id: "early", ...mood("2026-12-20", 2, "Frist try") };
	const OLDER = fromRelease({
		settings: [{ id: "settings", waterGoalMl: 3000, sleepGoalH: 7 }],
		moodEntries: [early],
		sleepEntries: [sleep("2026-12-20", 300)],
		tasks: [
			{
				id: "rent",
				...task("Rent", TODAY),
				createdAt: stamp("2026-12-19", "08:00"),
				updatedAt: stamp("2026-12-19", "08:00"),
			},
			{
				id: "first",
				...repeating("Stretch", "2026-12-20", "daily", {
					...stretch,
					createdAt: stamp("2026-12-19", "08:00"),
					updatedAt: stamp("2026-12-19", "08:00"),
				}),
			},
		],
		fasts: [{ id: "fast", ...fast(stamp("2026-12-20", "20:00"), null) }],
		reminders: [reminder("Antibiotic", "08:00")],
	});
	const NEWER = fromRelease({
		settings: [{ id: "settings", waterGoalMl: 2000, sleepGoalH: 9 }],
		moodEntries: [{ ...early, score: 4, note: "First try" }, mood(YESTERDAY, 5)],
		sleepEntries: [sleep("2026-12-20", 480)],
		tasks: [
			{ id: "rent", ...task("Rent", TODAY, { doneAt: stamp(YESTERDAY, "08:00") }) },
			{
				id: "first",
				...repeating("Stretch", "2026-12-20", "daily", { ...stretch, doneAt: stamp("2026-12-20", "21:00") }),
			},
		],
		fasts: [
			{ id: "fast", ...fast(stamp("2026-12-20", "20:00"), stamp("2026-12-21", "13:00")) },
			fast(stamp("2027-01-02", "20:00"), stamp("2027-01-03", "12:00")),
		],
	});

	function expectTheNewerLife() {
		const { settings, moodEntries, sleepEntries, tasks, fasts } = stored();
		expect(settings).toMatchObject([{ waterGoalMl: 2000, sleepGoalH: 9 }]);
		expect(moodEntries.find(({ id }) => id === "early")).toMatchObject({ score: 4, note: "First try" });
		expect(sleepEntries).toMatchObject([{ durationMin: 480 }]);
		expect(tasks.filter(({ done }) => done).map(({ title }) => title)).toEqual(["Stretch", "Rent"]);
		expect(fasts.map(({ end }) => end).sort()).toEqual([stamp("2026-12-21", "13:00"), stamp("2027-01-03", "12:00")]);
	}

	test("the newer brings its corrections, and the note that loses is a draft", async () => {
		const user = await inSettings();
		await restoreFrom(user, OLDER);
		await restoreFrom(user, NEWER);
		await user.sees(
			"backup-outcome",
			"Added 1 mood, 1 mood draft, 1 fast. Updated 1 mood, 1 night, 2 tasks, 1 fast, 2 settings.",
		);
		expectTheNewerLife();

		await tapAll(user, "back", "resume-draft");
		await user.holds("field-note", "Frist try");
		await tapAll(user, "draft-action", "yes");
		await user.holds("field-note", "First try");
	});

	test("the older takes nothing back, and starts nothing that was ended unless it is switched on", async () => {
		const user = await inSettings();
		await restoreFrom(user, NEWER);
		await pick(user, OLDER);
		expect(switches()).toEqual({ Stretch: false, Antibiotic: false });
		await user.isAsked("Deleted or stopped on this phone");
		await user.answer("confirm");
		await user.sees("backup-outcome", /Added 1 reminder.*Not started: Stretch, Antibiotic/);
		expectTheNewerLife();
		expect([ringing(), stored().tasks.length, stored().moodDrafts]).toEqual([[], 2, []]);

		await pick(user, OLDER);
		await user.toggle(`field-start-task-${stretch.seriesId}`);
		await user.sees("restore-added", "1 task");
		await tapAll(user, "yes", "back");
		await user.seesAll("task-row", ["Stretch", "Rent"]);
	});

	test("a setting that this phone changed back before its upgrade stays", async () => {
		const user = await inSettings({ format: 8, records: { waterEntries: [water(YESTERDAY, 250)] } });
		await user.restart(() => void AsyncStorage.setItem("changedSettings", "waterGoalMl"));
		await user.tap("open-settings");
		await restoreFrom(user, OLDER);
		expect(stored().settings).toMatchObject([{ waterGoalMl: 2000, sleepGoalH: 7 }]);
	});
});

describe("nothing starts unseen", () => {
	const records = {
		reminders: [
			{ id: "pill", ...reminder("Pill", "20:00") },
			reminder("Off", "20:00", { enabled: 0 }),
			reminder("Past", "08:00", { repeat: "once", date: YESTERDAY }),
		],
		reminderTicks: [{ reminderId: "pill", date: YESTERDAY, at: stamp(YESTERDAY, "20:05") }],
		tasks: [
			repeating("Bins", TODAY, "weekly", { alert: 0, dueTime: "19:00" }),
			task("Call", TODAY, { alert: 10, dueTime: "17:00" }),
		],
		weeklyGoals: [weekly("Run", "2027-01-04", 3, 2)],
		events: [
			yoga("2026-12-30", { alert: 10 }),
			event("Dentist", stamp(TODAY, "16:00"), stamp(TODAY, "17:00"), { alert: 60 }),
		],
	};

	test("each is listed, and comes in silent with its history when it is switched off", async () => {
		const user = await inSettings();
		await pick(user, fileWith(records));
		expect(switches()).toEqual({ Bins: true, Call: true, Yoga: true, Dentist: true, Run: true, Pill: true });
		for (const { props } of all(/^field-start-/)) await user.toggle(props.testID);
		await user.sees("restore-added", "1 task, 2 events, 1 weekly goal, 3 reminders, 1 reminder tick");
		await user.answer("confirm");
		await user.sees("backup-outcome", "Added 1 task, 2 events, 1 weekly goal, 3 reminders, 1 reminder tick");
		expect(ringing()).toEqual([]);

		await user.back();
		await user.seesAll("event-row", ["Dentist"]);
		await user.returnAt(stamp("2027-01-13", "09:00"));
		await user.seesAll("task-row", ["Call"]);
		for (const id of ["event-row", "goal-row", "due-reminder"]) await user.misses(id);
	});

	test("a reminder that was made just before the backup and deleted since is found again, but is off at first", async () => {
		const user = await launch();
		await tapAll(user, "add", "add-reminder");
		await saveWith(user, { title: "Antibiotic" });
		await user.tap("open-settings");
		const backup = await backUp(user);
		await tapAll(user, "back", "tab-reminders", "reminder-row", "delete", "yes", "tab-today", "open-settings");
		await pick(user, backup);
		expect(switches()).toEqual({ Antibiotic: false });
		await user.toggle(all(/^field-start-/)[0].props.testID);
		await user.answer("confirm");
		expect(ringing()).toEqual(["Personal: Antibiotic"]);
	});
});

describe("a name that the user gave", () => {
	const tagged = (note, time) => ({ id: note, ...mood(TODAY, 2, note, time), tagIds: '["unwell"]' });
	const RENAMED = {
		moodTags: [{ id: "unwell", name: "Migraine" }],
		moodEntries: [tagged("Old", "08:00")],
		reminders: [reminder("Old", "08:00")],
	};
	const withRename = (records) =>
		changed(fromRelease(records), (database) =>
			database.exec(`UPDATE reminderCategories SET name = 'Pills', isRenamed = 1 WHERE id = '${CATEGORIES[0]}'`),
		);
	const AS_BUILT = { moodEntries: [tagged("New", "10:00")], reminders: [reminder("New", "10:00")] };

	test.each([
		["in the backup", () => [fromRelease(AS_BUILT), withRename(RENAMED)]],
		["on the phone", () => [withRename(RENAMED), fromRelease(AS_BUILT)]],
	])("%s stays on its records, and the other side's keep theirs", async (_, backups) => {
		const user = await inSettings();
		for (const backup of [...backups(), ...backups()]) await restoreFrom(user, backup);
		await tapAll(user, "back", "tab-health");
		await user.seesAll("mood-row", [/Old.*Migraine$/, /New.*Unwell$/]);
		expect(ringing().sort()).toEqual(["Medicine: New", "Pills: Old"]);
	});

	test("reaches the copies on the phone that are older than it", async () => {
		const user = await inSettings();
		await restoreFrom(user, fromRelease({ moodEntries: [tagged("Old", "08:00")] }));
		await restoreFrom(user, fromRelease({ moodEntries: [tagged("New", "07:00")] }));
		await restoreFrom(user, withRename(RENAMED));
		await tapAll(user, "back", "tab-health");
		await user.seesAll("mood-row", [/New.*Unwell$/, /Old.*Migraine$/]);
	});
});

test("a tick outlasts a later edit on a phone that never had it, but not an untick", async () => {
	const records = { tasks: ["a", "b"].map((id) => ({ id, ...task(id, TODAY) })) };
	const doneAt = stamp(TODAY, "08:00");
	const ticked = (row) => ({ ...row, done: 1, doneAt, lastTickAt: doneAt, changedAt: Date.parse(doneAt) });
	const user = await launch({ records: { tasks: [records.tasks[0], ticked(records.tasks[1])] } });
	await user.tap("task-open");
	await saveWith(user, { title: "Renamed" });
	await user.tap("task-checkbox", 1);
	await user.tap("open-settings");
	await restoreFrom(user, fileWith({ tasks: records.tasks.map(ticked) }));
	expect(stored().tasks).toMatchObject([{ title: "Renamed", done: 1 }, { done: 0 }]);
});

test("what the app does by itself is no change of the user's", async () => {
	const stretch = { id: "day", ...repeating("Stretch", TODAY, "daily") };
	const run = weekly("Run", "2027-01-04", 3, 0);
	const user = await launch({
		records: { tasks: [stretch], weeklyGoals: [run], reminders: [reminder("Pill", "08:00")] },
	});
	await user.returnAt(stamp("2027-01-12", "09:00"));
	const { tasks, weeklyGoals, reminders } = stored();
	expect([...tasks, ...weeklyGoals, ...reminders].map(({ changedAt }) => changedAt)).toEqual([0, 0, 0, 0, 0]);
});

test("a change that was made with the clock set back still wins over the copy from before it", async () => {
	const user = await launch({ now: stamp("2030-01-06", "12:00"), records: { moodEntries: [mood(TODAY, 3)] } });
	await user.tap("open-settings");
	await saveWith(user, { waterGoalMl: "2500" });
	await user.tap("open-settings");
	const backup = await backUp(user);
	await user.returnAt(stamp(TODAY, "12:00"));
	await saveWith(user, { waterGoalMl: "3000" });
	await user.tap("open-settings");
	await restoreFrom(user, backup);
	await user.holds("field-waterGoalMl", "3000");
});

test("a fast that the backup still has running does not keep out, or outlast, the phone's later ones", async () => {
	const user = await inSettings({ records: { fasts: [fast(stamp(TODAY, "06:00"), null)] } });
	await restoreFrom(user, fileWith({ fasts: [fast(stamp("2027-01-01", "20:00"), null)] }));
	await tapAll(user, "back", "tab-fasting");
	await user.sees("fast-start", "Today, 6:00 AM");
	await user.tap("open-history");
	await user.seesAll("fast-row", ["16 h"]);
});

test("the chosen protocol travels, and in a backup of 1.1.0 it is that of the last fast", async () => {
	const old = await launch();
	await tapAll(old, "tab-fasting", "protocol-00000000-0000-4000-8000-000000001806", "tab-today", "open-settings");
	const backup = await backUp(old);
	await old.tap("delete-all");
	await old.type("field-confirmation", "DELETE");
	await tapAll(old, "confirm", "open-settings");

	const last = {
		...fast(stamp("2027-01-01", "20:00"), stamp("2027-01-02", "12:00")),
		protocolId: SIXTEEN_EIGHT.replace("1608", "1410"),
	};
	for (const [bytes, name] of [
		[fromRelease({ fasts: [last] }), "14:10"],
		[backup, "18:6"],
	]) {
		await restoreFrom(old, bytes);
		await old.back();
		await old.sees("quick-fast", name);
		await old.tap("open-settings");
	}
});

test("a row that cannot be read is named before and after, and the rest comes in", async () => {
	const user = await inSettings();
	const records = { moodEntries: [mood(TODAY, 4)], reminders: [reminder("Pill", "08:00", { weekdays: "12" })] };
	await pick(user, fromRelease(records));
	await user.sees("restore-unreadable", "1 reminder (“Pill”)");
	await user.answer("confirm");
	await user.sees("backup-outcome", "Added 1 mood. Left out, as it can't be read: 1 reminder (“Pill”).");
});

describe("Today's backup card", () => {
	const longAgo = stamp("2026-12-01", "08:00");

	test.each([
		["reminders", [reminder("Pill", "08:00", { setAt: longAgo })]],
		["events", [yoga("2026-12-01")]],
		["events", [yoga("2027-03-01", { changedAt: Date.parse(longAgo) })]],
		["weeklyGoals", [weekly("Run", "2026-12-07", 3, 1)]],
		["tasks", [task("Some day", null, { createdAt: longAgo })]],
	])("comes for someone with only %s", async (table, rows) => {
		await (await launch({ records: { [table]: rows } })).sees("backup-prompt", "off this phone");
	});

	test("does not come straight after a restore", async () => {
		const user = await inSettings();
		await restoreFrom(user, fileWith({ moodEntries: [mood("2026-06-01", 3)] }));
		await user.back();
		await user.misses("backup-prompt");
		await user.returnAt(stamp("2027-02-06", "09:00"));
		await user.sees("backup-prompt");
	});
});
