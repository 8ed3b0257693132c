import { newId } from "@/database";
import { dismissAllToasts } from "@/hooks";
import { snapshot } from "@/screens/backup/snapshot";
import { goalTable } from "@/screens/modules/Goals/database";
import { checkGoal } from "@/screens/modules/Goals/utils/draft";
import { countGoal, removeGoal, saveGoal } from "@/screens/modules/Goals/writes";
import { deleteWithUndo, moveWithUndo, toggleTask } from "@/screens/modules/Tasks/actions";
import { taskTable } from "@/screens/modules/Tasks/database";
import { blankTask, checkTask, taskDraftOf } from "@/screens/modules/Tasks/utils/draft";
import { saveTask } from "@/screens/modules/Tasks/writes";
import { saveSettings, SETTINGS } from "@/settings";
import { startRoutine } from "@/startup/routine";
import { weekMonday } from "@/utils/days";
import { repeatDraftOf } from "@/utils/readRepeat";
import { HOUR, stampNow } from "@/utils/timestamps";
import {
	answerWith,
	openNewFile,
	pickFrom,
	rest,
	restore,
	returnAt,
	today,
	undo,
	withPhone,
} from "../support/headlessPhone";
import { REPEATS } from "../support/plainDates";
import { fc, longRuns } from "../support/property";
import { dayFrom } from "../support/rows";

const isOpen = ({ done, missed }) => !done && !missed;
const readTasks = () => taskTable.select("ORDER BY rowid DESC");
const readGoals = () => goalTable.select("ORDER BY rowid DESC");
const repeatsOf = (tasks) => [...new Set(tasks.flatMap((task) => (isOpen(task) && task.seriesId) || []))].sort();

async function saveEdits(task, { days, ...edits }, isAlone) {
	const dueDate = days === undefined ? {} : { dueDate: dayFrom(today(), days) };
	const { value } = checkTask({ ...taskDraftOf(task), ...edits, ...dueDate }, task);
	if (value) await saveTask(value, task, isAlone && value.repeat === task.repeat ? "one" : "later");
}

function editGoal(goal, { weeks = 0, ...edits }, saved) {
	const draft = { ...goal, target: "3", unit: "", ...edits, weekStart: dayFrom(goal.weekStart, weeks * 7) };
	return saveGoal(checkGoal(draft, saved, newId()).value, saved);
}

/** Each step is given a task and a goal to act on, if there are any, and its own choices. */
const STEPS = {
	add: ({ details }) => saveEdits(blankTask(newId(), today(), stampNow()), { title: "Chore", ...details, done: false }),
	toggle: ({ task }) => task && toggleTask(task, "today"),
	edit: ({ task, details, isOn }) => task && saveEdits(task, details, isOn),
	remove: ({ task }) => task && deleteWithUndo(task),
	moveAll: () => moveWithUndo(),
	undo: ({ index }) => undo(index),
	addGoal: ({ weeks, week }) =>
		editGoal({ id: newId(), title: newId(), weekStart: week, progress: 1, everyWeek: true, carried: false }, { weeks }),
	editGoal: ({ goal, isOn, weeks }) =>
		goal && editGoal(goal, goal.carried ? { weeks } : { everyWeek: isOn, weeks }, goal),
	count: ({ goal }) => goal && countGoal(goal.id, 1),
	removeGoal: ({ goal }) => goal && removeGoal(goal),
	async weekStart({ isOn }) {
		const settings = await SETTINGS.load();
		await saveSettings({ ...settings, weekStart: isOn ? "sun" : "mon" }, settings, today());
	},
	backUp: async ({ backups }) => backups.push(await snapshot()),
	restore: ({ backups, index }) => backups.length > 0 && restore(pickFrom(backups, index)),
	async changePhone({ backups, index }) {
		backups.push(await snapshot());
		dismissAllToasts();
		await openNewFile();
		await restore(pickFrom(backups, index));
	},
	pass: ({ hours }) => returnAt(Date.now() + hours * HOUR),
};

const aStep = fc.record({
	name: fc.constantFrom(...Object.keys(STEPS), "add", "toggle", "toggle", "toggle", "edit", "undo", "pass", "pass"),
	index: fc.nat(5),
	isOn: fc.boolean(),
	weeks: fc.constantFrom(0, 0, -1, 1),
	hours: fc.constantFrom(5, 24, 24, 48, 7 * 24, 31 * 24, 400 * 24, -24, -9 * 24),
	details: fc.record(
		{
			repeat: fc.constantFrom("none", ...REPEATS).map(repeatDraftOf),
			days: fc.integer({ min: -3, max: 3 }),
			alert: fc.constantFrom(null, 0, 60, 1440),
			dueTime: fc.constantFrom("", "00:30", "18:00"),
			done: fc.boolean(),
		},
		{ requiredKeys: [] },
	),
});

function expectRepeatsListed(name, before, { tasks }) {
	const [was, is] = [repeatsOf(before.tasks), repeatsOf(tasks)];
	expect(repeatsOf(tasks.filter(({ isFolded }) => !isFolded))).toEqual(is);
	// Only deleting or editing stops a repeat, and no tick brings a stopped one back.
	if (!["remove", "edit", "changePhone"].includes(name)) expect(is).toEqual(expect.arrayContaining(was));
	if (["toggle", "moveAll", "pass"].includes(name)) expect(is).toEqual(was);
}

/** The clock may also have been put back. */
function expectNothingLost(before, { tasks, goals, week }) {
	const ticked = (all) => all.filter(({ done }) => done);
	expect(ticked(tasks)).toEqual(ticked(before.tasks));
	const counted = (all) => all.filter(({ progress }) => progress > 0).map(({ carried, ...kept }) => kept);
	expect(counted(goals)).toEqual(counted(before.goals));

	const running = (all) =>
		[...new Set(all.filter(({ everyWeek, carried }) => everyWeek && !carried).map(({ seriesId }) => seriesId))].sort();
	expect(running(goals)).toEqual(running(before.goals));
	expect(running(goals.filter(({ weekStart }) => weekStart < week))).toEqual([]);
}

function expectNoGoalTwice({ goals }) {
	const weeks = goals.flatMap(({ seriesId, weekStart }) => (seriesId ? seriesId + weekStart : []));
	expect(weeks).toEqual([...new Set(weeks)]);
}

async function readState() {
	const week = weekMonday(today(), (await SETTINGS.load()).weekStart);
	return { day: today(), week, tasks: await readTasks(), goals: await readGoals() };
}

const live = (steps) =>
	withPhone({ now: "2027-01-29T14:07:00-03:00" }, async () => {
		const backups = [];
		let before = await readState();
		for (const { name, ...choices } of steps) {
			const [task, goal] = [before.tasks, before.goals].map((all) => pickFrom(all, choices.index));
			answerWith("confirm", ...(choices.isOn ? ["scope-one", "settle-oldest"] : ["scope-all", "settle-latest"]));
			await STEPS[name]({ ...choices, task, goal, backups, week: before.week });
			await rest();
			const after = await readState();
			expectRepeatsListed(name, before, after);
			expectNoGoalTwice(after);
			if (name === "pass") expectNothingLost(before, after);
			await startRoutine();
			expect(await readState()).toEqual(after);
			before = after;
		}
		return before;
	});

test("with old toasts, restores and a clock that jumps, every repeat stays listed and nothing done is lost", async () => {
	await fc.assert(
		fc.asyncProperty(
			fc.array(aStep, { minLength: 10, maxLength: 40, size: "max" }),
			async (steps) => void (await live(steps)),
		),
		longRuns(60),
	);
}, 900_000);

const step = (name, choices) => ({ name, index: 0, isOn: false, weeks: 0, hours: 7 * 24, ...choices });

test("unticking the last task of a stopped repeat does not start it again", async () => {
	const { tasks } = await live([
		step("add", { details: { repeat: repeatDraftOf("daily") } }),
		...["toggle", "remove", "toggle"].map((name) => step(name)),
	]);
	expect(tasks).toMatchObject([{ done: false, repeat: "none" }]);
});

test("a restored week does not start a goal again that was turned off in a later one", async () => {
	const lacksSecondWeek = ["addGoal", "backUp", "pass", "backUp", "pass", "changePhone"].map((name) => step(name));
	const { goals } = await live([...lacksSecondWeek, step("editGoal"), step("pass"), step("restore", { index: 1 })]);
	expect(goals.map(({ weekStart }) => weekStart).sort()).toEqual(["2027-01-25", "2027-02-01", "2027-02-08"]);
});
