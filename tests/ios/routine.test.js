import fs from "node:fs";
import path from "node:path";
import { Alert, AppState } from "react-native";
import { commit, newId, openDatabase, pin } from "@/database";
import { dismissAllToasts, readClock, runToastAction, useToasts } from "@/hooks";
import { nextFiring, PENDING_LIMIT } from "@/notifications";
import { createMemoryNotifier } from "@/notifications/memoryNotifier";
import { addBackup } from "@/screens/backup/restore/addBackup";
import { readBackup } from "@/screens/backup/restore/readBackup";
import { snapshot } from "@/screens/backup/snapshot";
import { countGoal, goalTable } from "@/screens/modules/Goals/database";
import { checkGoal } from "@/screens/modules/Goals/utils/draft";
import { deleteWithUndo, moveAllToToday, toggleWithUndo } from "@/screens/modules/Tasks/actions";
import { taskTable } from "@/screens/modules/Tasks/database";
import { blankTask, checkTask, taskDraftOf } from "@/screens/modules/Tasks/utils/draft";
import { saveTask } from "@/screens/modules/Tasks/writes";
import { saveSettings, SETTINGS } from "@/settings";
import { followNotifications } from "@/startup/followNotifications";
import { followStorage } from "@/startup/followStorage";
import { startRoutine } from "@/startup/routine";
import { weekMonday } from "@/utils/days";
import { PLAIN_REPEATS, scheduledOnOrAfter } from "@/utils/repeats";
import { dayOf, HOUR, MINUTE, stampNow } from "@/utils/timestamps";
import { scratchFolder } from "../support/databaseFile";
import { setLocale, setZone } from "../support/device";
import { sqlite } from "../support/nodeSqlite";
import { fc } from "../support/property";
import { dayFrom, stamp } from "../support/rows";
import { START } from "../support/start";

const scratch = scratchFolder();
afterAll(() => fs.rmSync(scratch, { recursive: true }));

const onForeground = new Set();
AppState.addEventListener = (_, listener) =>
	onForeground.add(listener) && { remove: () => onForeground.delete(listener) };

const today = () => dayOf(stampNow());
const pickFrom = (items, index) => items[index % items.length];
const isOpen = ({ done, missed }) => !done && !missed;
const readTasks = () => taskTable.select("ORDER BY rowid DESC");
const readGoals = () => goalTable.select("ORDER BY rowid DESC");
const repeatsOf = (tasks) => tasks.flatMap((task) => (isOpen(task) && task.seriesId) || []).sort();
const dateAfter = ({ repeat, anchor }, day) => scheduledOnOrAfter(repeat, anchor, dayFrom(day, 1));

async function saveEdits(task, { days, ...edits }) {
	const dueDate = days === undefined ? {} : { dueDate: dayFrom(today(), days) };
	const { value } = checkTask({ ...taskDraftOf(task), ...edits, ...dueDate }, task);
	if (value) await saveTask(value, task, stampNow());
}

function saveGoal(goal, { weeks = 0, ...edits }, saved) {
	const draft = { ...goal, target: "3", unit: "", ...edits, weekStart: dayFrom(goal.weekStart, weeks * 7) };
	return commit(goalTable.put(checkGoal(draft, saved, newId()).value, saved));
}

async function openPhone() {
	sqlite.file = path.join(scratch, `${newId()}.db`);
	await openDatabase();
	await Promise.all([pin(SETTINGS), startRoutine()]);
}

const restore = async (bytes) =>
	addBackup(await readBackup(bytes.slice(), () => {}), { today: today(), changedSettings: [], tags: [] }, () => {});

/** Each step is given a task and a goal to act on, if there are any, and its own choices. */
const STEPS = {
	add: ({ details }) => saveEdits(blankTask(newId(), today(), stampNow()), { title: "Chore", ...details, done: false }),
	toggle: ({ task }) => task && toggleWithUndo(task),
	edit: ({ task, details }) => task && saveEdits(task, details),
	async remove({ task, isOn }) {
		Alert.alert = (_, __, buttons) => buttons[isOn ? 1 : 2].onPress();
		if (task) await deleteWithUndo(task);
	},
	moveAll: moveAllToToday,
	async undo({ index }) {
		const toast = pickFrom(
			useToasts.getState().toasts.filter(({ actions }) => actions),
			index,
		);
		if (toast) await runToastAction(toast.key, toast.actions[0]);
	},
	addGoal: ({ weeks, week }) =>
		saveGoal({ id: newId(), title: "Run", weekStart: week, progress: 1, everyWeek: true, carried: false }, { weeks }),
	editGoal: ({ goal, isOn, weeks }) =>
		goal && saveGoal(goal, goal.carried ? { weeks } : { everyWeek: isOn, weeks }, goal),
	count: ({ goal }) => goal && countGoal(goal.id, 1),
	removeGoal: ({ goal }) => goal && commit(goalTable.remove(goal.id)),
	async weekStart({ isOn }) {
		const settings = await SETTINGS.load();
		await saveSettings({ ...settings, weekStart: isOn ? "sun" : "mon" }, settings, today());
	},
	backUp: async ({ backups }) => backups.push(await snapshot()),
	restore: ({ backups, index }) => backups.length > 0 && restore(pickFrom(backups, index)),
	async changePhone({ backups, index }) {
		backups.push(await snapshot());
		dismissAllToasts();
		await openPhone();
		await restore(pickFrom(backups, index));
	},
	pass({ hours }) {
		jest.setSystemTime(Date.now() + hours * HOUR);
		readClock();
		onForeground.forEach((listener) => listener("active"));
	},
};

const aStep = fc.record({
	name: fc.constantFrom(...Object.keys(STEPS), "add", "toggle", "toggle", "toggle", "edit", "undo", "pass", "pass"),
	index: fc.nat(5),
	isOn: fc.boolean(),
	weeks: fc.constantFrom(0, 0, -1, 1),
	hours: fc.constantFrom(5, 24, 24, 48, 7 * 24, 31 * 24, 400 * 24, -24, -9 * 24),
	details: fc.record(
		{
			repeat: fc.constantFrom(...PLAIN_REPEATS, "daily"),
			days: fc.integer({ min: -3, max: 3 }),
			alert: fc.constantFrom(null, 0, 60, 1440),
			dueTime: fc.constantFrom("", "00:30", "18:00"),
			done: fc.boolean(),
		},
		{ requiredKeys: [] },
	),
});

function expectOneOpenEach(name, before, { tasks }) {
	const [was, is] = [repeatsOf(before.tasks), repeatsOf(tasks)];
	expect(is).toEqual([...new Set(is)]);
	// Only deleting or editing stops a repeat, and no tick brings a stopped one back.
	if (!["remove", "edit", "changePhone"].includes(name)) expect(is).toEqual(expect.arrayContaining(was));
	if (["toggle", "moveAll", "pass"].includes(name)) expect(is).toEqual(was);
	expect(tasks.filter((task) => isOpen(task) && task.seriesId && dateAfter(task, task.dueDate) <= today())).toEqual([]);
}

function expectPastKept(before, { tasks, goals, week }) {
	const upToThen = (all) =>
		all.filter(({ dueDate }) => dueDate <= before.day).map(({ id, dueDate, done }) => [id, dueDate, done]);
	expect(upToThen(tasks)).toEqual(upToThen(before.tasks));
	expect(tasks.length - before.tasks.length).toBeLessThanOrEqual(repeatsOf(tasks).length);

	const started = goals.slice(0, goals.length - before.goals.length);
	expect(goals.slice(started.length)).toMatchObject(before.goals.map(({ carried, ...kept }) => kept));
	const ended = before.goals.filter(({ everyWeek, carried, weekStart }) => everyWeek && !carried && weekStart < week);
	const lasts = ended.filter(
		(goal) => !before.goals.some((each) => each.seriesId === goal.seriesId && each.weekStart > goal.weekStart),
	);
	expect(started.map(({ seriesId, weekStart, progress }) => [seriesId, weekStart, progress]).sort()).toEqual(
		lasts.map(({ seriesId }) => [seriesId, week, 0]).sort(),
	);
}

function expectNoGoalTwice({ goals }) {
	const weeks = goals.flatMap(({ seriesId, weekStart }) => (seriesId ? seriesId + weekStart : []));
	expect(weeks).toEqual([...new Set(weeks)]);
}

function expectPending(notifier, { tasks }) {
	const ringings = tasks
		.filter((task) => isOpen(task) && task.alert !== null)
		.flatMap((task) => {
			const days = [task.dueDate];
			while (task.seriesId && days.length < PENDING_LIMIT + 10) {
				let day = dateAfter(task, days.at(-1));
				while (tasks.some(({ seriesId, dueDate }) => seriesId === task.seriesId && dueDate === day))
					day = dateAfter(task, day);
				days.push(day);
			}
			return days.map((day) => Date.parse(stamp(day, task.dueTime ?? "09:00")) - task.alert * MINUTE);
		});
	const soonest = (instants) => instants.filter((at) => at > Date.now()).sort((a, b) => a - b);
	const pending = notifier.pending().map(({ trigger }) => nextFiring(trigger, Date.now()));
	expect(pending.sort((a, b) => a - b)).toEqual(soonest(ringings).slice(0, PENDING_LIMIT - 1));
}

async function readState() {
	const week = weekMonday(today(), (await SETTINGS.load()).weekStart);
	return { day: today(), week, tasks: await readTasks(), goals: await readGoals() };
}

async function live(steps) {
	setZone(START.zone);
	setLocale(START.locale);
	jest.setSystemTime(new Date("2027-01-29T14:07:00-03:00"));
	readClock();
	dismissAllToasts();
	const stops = [followStorage()];
	await openPhone();
	const notifier = createMemoryNotifier();
	stops.push(followNotifications(notifier));
	const backups = [];
	try {
		let before = await readState();
		for (const { name, ...choices } of steps) {
			const [task, goal] = [before.tasks, before.goals].map((all) => pickFrom(all, choices.index));
			await STEPS[name]({ ...choices, task, goal, backups, week: before.week });
			await jest.advanceTimersByTimeAsync(100);
			const after = await readState();
			expectOneOpenEach(name, before, after);
			expectNoGoalTwice(after);
			if (name === "pass") expectPastKept(before, after);
			expectPending(notifier, after);
			await startRoutine();
			expect(await readState()).toEqual(after);
			before = after;
		}
		return before;
	} finally {
		stops.forEach((stop) => stop());
	}
}

test("after any run of steps each repeat has one open task, the past is kept and the right alerts are pending", async () => {
	await fc.assert(
		fc.asyncProperty(
			fc.array(aStep, { minLength: 10, maxLength: 40, size: "max" }),
			async (steps) => void (await live(steps)),
		),
		{
			numRuns: 60,
		},
	);
}, 120_000);

const step = (name, choices) => ({ name, index: 0, isOn: false, weeks: 0, hours: 7 * 24, ...choices });

test("unticking the last task of a stopped repeat does not start it again", async () => {
	const { tasks } = await live([
		step("add", { details: { repeat: "daily" } }),
		...["toggle", "remove", "toggle"].map((name) => step(name)),
	]);
	expect(tasks).toMatchObject([{ done: false, repeat: "none" }]);
});

test("a restored week does not start a goal again that was turned off in a later one", async () => {
	const lacksSecondWeek = ["addGoal", "backUp", "pass", "backUp", "pass", "changePhone"].map((name) => step(name));
	const { goals } = await live([...lacksSecondWeek, step("editGoal"), step("pass"), step("restore", { index: 1 })]);
	expect(goals.map(({ weekStart }) => weekStart).sort()).toEqual(["2027-01-25", "2027-02-01", "2027-02-08"]);
});
