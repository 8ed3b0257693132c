import { impactAsync, notificationAsync } from "expo-haptics";
import { taskAlerts } from "@/screens/modules/Tasks";
import { taskOfAlert } from "@/screens/modules/Tasks/seriesReads";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { FAILED, testFailedWrites } from "../support/failedWrites";
import { expectFaults } from "../support/faults";
import { launch, one, resultOf, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { bindings, sqlite } from "../support/nodeSqlite";
import { repeating, weekly } from "../support/routineRows";
import { dayFrom, task, TODAY } from "../support/rows";

const stored = (table) => dump(sqlite.database)[table];

const daily = { tasks: [repeating("Stretch", TODAY, "daily")] };
const owed = { tasks: [repeating("Rent", "2026-12-23", "weekly")] };
const overdue = { tasks: [task("A", "2027-01-02"), task("B", "2027-01-03")] };

testFailedWrites({
	"ticking a repeat": [[], {}, ["task-checkbox"], daily],
	"unticking a repeat": [["task-checkbox"], {}, ["task-checkbox"], daily],
	"undoing a tick in Plan": [["tab-plan", "task-checkbox"], {}, ["undo"], daily],
	"a repeat with an alert": [
		["task-open", "open-repeat", "field-repeat-weekly", "open-alert", "field-alert-10"],
		{ title: "Keep me" },
		["save"],
		daily,
	],
	"being up to date": [[], {}, ["task-checkbox", "settle-latest"], owed],
	"skipping a date": [["task-open"], {}, ["delete", "scope-one"], owed],
	"moving all to today": [[], {}, ["move-all-to-today"], overdue],
	"+1 on a goal's row": [["tab-plan", "plan-goals"], {}, ["goal-row-plus"]],
});

test("on a slow database, a tick outlives the Save of an editor opened at once", async () => {
	const user = await launch({ records: { tasks: [task("Call", TODAY)] } });
	sqlite.delayMs = 300;
	await tapAll(user, "task-checkbox", "task-open");
	for (let waits = 0; waits < 20 && !stored("tasks")[0].done; waits++) await user.wait(100);
	await user.wait(300);
	await saveWith(user, { title: "Call Ana" });
	await user.wait(10_000);
	expect(stored("tasks")).toMatchObject([{ title: "Call Ana", done: 1 }]);
});

describe("the quick-add bar", () => {
	function typeAndReturn(text) {
		const { onChangeText, onSubmitEditing } = one("quick-task").props;
		onChangeText(text);
		onSubmitEditing();
		onSubmitEditing();
	}

	test("saves each of several quick returns once, and keeps the keyboard", async () => {
		const user = await launch();
		await user.tap("tab-plan");
		sqlite.delayMs = 200;
		await settle(() => ["Milk", "Eggs", "Rice"].forEach(typeAndReturn));
		await user.type("quick-task", "Half a");
		await user.wait(20_000);
		await user.seesAll("task-row", ["Milk", "Eggs", "Rice"]);
		await user.holds("quick-task", "Half a");
		expect(one("quick-task").props.blurOnSubmit).toBe(false);
	});

	test("gives back what could not be saved", async () => {
		expectFaults(/disk I\/O error/);
		const user = await launch();
		await user.tap("tab-plan");
		sqlite.beforeStatement = (sql) => {
			if (sql.startsWith("INSERT")) throw new Error("disk I/O error");
		};
		await settle(() => ["Milk", "Eggs"].forEach(typeAndReturn));
		await user.sees("toast", FAILED);
		await user.holds("quick-task", "Milk; Eggs");
	});
});

describe("a launch on a new day", () => {
	const records = {
		tasks: Array.from({ length: 50 }, (_, index) => repeating(`Chore ${index}`, dayFrom(TODAY, -3), "daily")),
		weeklyGoals: [weekly("Run", "2026-12-21", 3, 2)],
	};

	async function relaunchAt(user, time) {
		const statements = [];
		sqlite.beforeStatement = (sql) => statements.push(sql);
		jest.setSystemTime(new Date(time));
		await user.restart();
		return statements;
	}

	test("carries 50 repeats in two statements, and then has nothing to write", async () => {
		const user = await launch({ records });
		const isWrite = (sql) => /^(INSERT INTO|UPDATE) tasks/.test(sql);
		const morning = await relaunchAt(user, "2027-01-07T08:00:00-03:00");
		expect(morning.filter(isWrite)).toHaveLength(2);
		await user.sees("task-progress", "0/50");
		expect((await relaunchAt(user, "2027-01-07T09:00:00-03:00")).filter(isWrite)).toEqual([]);
	});

	test("still opens when that write fails, and tries again on the next return", async () => {
		expectFaults(/disk is full/);
		const user = await launch({ records });
		sqlite.beforeStatement = (sql) => {
			if (sql.startsWith("INSERT")) throw new Error("database or disk is full");
		};
		jest.setSystemTime(new Date("2027-01-07T08:00:00-03:00"));
		await user.restart();
		await user.sees("overdue", "50 overdue");
		sqlite.beforeStatement = undefined;
		await user.foreground();
		await user.sees("task-progress", "0/50");
	});
});

test("a tick is felt, and so is the +1 that reaches a goal", async () => {
	const user = await launch({ records: { ...daily, weeklyGoals: [weekly("Run", "2027-01-04", 2, 0)] } });
	[impactAsync, notificationAsync].forEach((mock) => mock.mockClear());
	await tapAll(user, "task-checkbox", "tab-plan", "plan-goals", "goal-row-plus", "goal-row-plus", "goal-row-plus");
	expect([impactAsync, notificationAsync].map(({ mock }) => mock.calls.length)).toEqual([3, 1]);
});

test("a tick is shown before anything is read for missed repeats or for alerts", async () => {
	const user = await launch({ records: { tasks: [task("Call", TODAY)] } });
	const statements = [];
	sqlite.delayMs = 50;
	sqlite.beforeStatement = (sql) => statements.push(sql);
	await user.tap("task-checkbox");
	await user.wait(5000);
	const lastForScreen = statements.findLastIndex((sql) => /AS overdue|AS log|LIMIT/.test(sql));
	const firstOther = statements.findIndex((sql) => /openOccurrences|status = 'active'/.test(sql));
	expect(firstOther).toBeGreaterThan(lastForScreen);
});

test("a repeat on weekdays needs a date, and starts on a weekday", async () => {
	const user = await launch({ now: "2027-01-09T10:00:00-03:00" });
	await tapAll(
		user,
		"tab-plan",
		"filter-undated",
		"new-in-plan",
		"open-repeat",
		"field-repeat-weekdays",
		"clear-dueDate",
	);
	await saveWith(user, { title: "Stand-up" });
	await user.sees("problem-dueDate");
	await tapAll(user, "field-repeat-weekdays", "save");
	await user.sees("toast", "Saved: Upcoming · Mon, Jan 11");
});

test("alerts come soonest first, a far one is never left out, and each leads to the task that it means by then", async () => {
	const pill = repeating("Pill", TODAY, "daily", { dueTime: "08:00", alert: 10 });
	const user = await launch({
		records: {
			tasks: [
				pill,
				task("Tax", "2027-04-30", { alert: 1440 }),
				task("Call", TODAY, { dueTime: "16:00", alert: 60 }),
				task("Rang", TODAY, { alert: 0 }),
			],
		},
	});
	const alerts = await resultOf(() => taskAlerts(Date.now(), 3));
	expect(alerts.map(({ title, day, at }) => [title, day, new Date(at).toISOString().slice(5, 16)])).toEqual([
		["Call", TODAY, "01-06T18:00"],
		["Pill", "2027-01-07", "01-07T10:50"],
		["Pill", "2027-01-08", "01-08T10:50"],
		["Tax", "2027-04-30", "04-29T12:00"],
	]);

	await user.returnAt("2027-01-08T07:55:00-03:00");
	const subjects = [...alerts.map(({ recordId, day }) => ({ id: recordId, day })), { id: "gone", day: TODAY }];
	const found = await resultOf(() => Promise.all(subjects.map(taskOfAlert)));
	expect(found.map((each) => each?.dueDate)).toEqual([TODAY, "2027-01-08", "2027-01-08", "2027-04-30", undefined]);
});

test("repeats, alerts and goals reach their rows by an index, never by reading the history", async () => {
	const tasks = [repeating("Stretch", TODAY, "daily", { alert: 0 }), ...overdue.tasks];
	const user = await launch({ records: { tasks, weeklyGoals: [weekly("Run", "2027-01-04", 3, 0)] } });
	const steps = new Set();
	sqlite.beforeStatement = (sql, values) => {
		if (!/seriesId|json_each|carried/.test(sql)) return;
		const plan = sqlite.database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...bindings(sql, values));
		for (const { detail } of plan)
			if (/ (tasks|taskSkips|taskMoves|earlier|going|week|weeklyGoals)\b/.test(detail)) steps.add(detail);
	};
	await user.tap("task-checkbox");
	await user.returnAt("2027-01-12T08:00:00-03:00");
	await tapAll(user, "move-all-to-today", "tab-plan", "filter-done", "task-checkbox");
	await resultOf(() => taskOfAlert({ id: tasks[0].seriesId, day: TODAY }));
	expect([...steps].join()).toMatch(/occurrencesBySchedule.*weeklyGoalsBySeries/);
	// Done tasks are read a page at a time, and the other two indexes hold no history.
	expect([...steps].filter((step) => !/^SEARCH|INDEX (doneTasks|openOccurrences|goalsToCarry)/.test(step))).toEqual([]);
});

test.each([
	["brings the app forward", (user) => user.respond("open")],
	["launches the app", (user) => user.restart(() => device.notifier.respond(device.notifier.delivered.at(-1), "open"))],
])("this morning's alert opens this morning's task when it %s", async (_, tap) => {
	const user = await launch({
		records: { tasks: [repeating("Pill", TODAY, "daily", { dueTime: "08:00", alert: 0 })] },
	});
	jest.setSystemTime(new Date("2027-01-07T08:00:00-03:00"));
	device.notifier.advance(0);
	await tap(user);
	await user.holds("field-dueDate", "2027-01-07");
});
