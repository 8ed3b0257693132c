import { newId } from "@/database";
import { dismissAllToasts } from "@/hooks";
import { PENDING_LIMIT } from "@/notifications";
import { factsBetween } from "@/screens/daily/factsBetween";
import { deleteWithUndo, moveWithUndo, saveAndTell, toggleTask } from "@/screens/modules/Tasks/actions";
import { duePage, taskPage } from "@/screens/modules/Tasks/database";
import { unrecordedTasks } from "@/screens/modules/Tasks/seriesReads";
import { blankTask, checkTask, taskDraftOf } from "@/screens/modules/Tasks/utils/draft";
import { tickUnrecorded } from "@/screens/modules/Tasks/writes";
import { repeatDraftOf } from "@/utils/readRepeat";
import { HOUR, stampNow } from "@/utils/timestamps";
import { device } from "../support/device";
import { answerWith, pendingRings, pickFrom, rest, returnAt, today, undo, withPhone } from "../support/headlessPhone";
import { daysOf, instantAt, REPEATS, ZONES } from "../support/plainDates";
import { fc, longRuns } from "../support/property";
import { dayFrom } from "../support/rows";
import { HORIZON, TaskModel } from "../support/taskModel";

const listed = async (...filters) =>
	(await Promise.all(filters.map((filter) => taskPage(filter, today(), 500, 0).load()))).flat();

const save = (task, edits, isNew) =>
	saveAndTell(checkTask({ ...taskDraftOf(task), ...edits }, task).value, task, isNew);

const isItem = (task) => (item) =>
	item.due === task.dueDate &&
	item.state !== "skipped" &&
	(item.state === "done") === task.done &&
	(item.rule
		? item.date === task.standsFor && item.rule.start === task.anchor && item.rule.repeat === task.repeat
		: !task.seriesId);

/** Each step does the same to the app and to the model. `task` is an open row, and `items` what it stands for. */
const STEPS = {
	async tick({ task, items, isOn }) {
		answerWith(isOn ? "settle-oldest" : "settle-latest");
		await toggleTask(task, "today");
		for (const item of isOn ? [] : items) item.state = "missed";
		items.at(isOn ? 0 : -1).state = "done";
	},
	async untick({ model, index }) {
		const task = pickFrom(await listed("done"), index);
		if (!task) return;
		model.untick(model.items.find(isItem(task)));
		await toggleTask(task, "done");
	},
	async tickInCalendar({ model, days }) {
		const day = dayFrom(today(), days);
		const task = (await duePage(day, 50, 0).load()).find(({ done, dueDate }) => !done && dueDate === day);
		const [unrecorded] = await unrecordedTasks(day, today()).load();
		if (!task && !unrecorded) return;
		model.listedOn(day).find(isItem(task ?? unrecorded.task)).state = "done";
		await (task ? toggleTask(task, day) : tickUnrecorded(unrecorded.task));
	},
	async skip({ task, items }) {
		if (!task.seriesId) return;
		answerWith("scope-one");
		await deleteWithUndo(task);
		items.at(-1).state = "skipped";
	},
	async stopAndUndo({ task }) {
		answerWith("scope-all");
		await deleteWithUndo(task);
		if (task.seriesId) expect((await listed("today", "upcoming")).filter(({ seriesId }) => seriesId)).toEqual([]);
		await undo();
	},
	async rename({ model, task, items, title }) {
		await save(task, { title });
		for (const item of task.seriesId ? model.items : items) {
			if (!task.seriesId || (item.rule && ["open", "unseen"].includes(item.state))) item.title = title;
		}
	},
	async moveOne({ model, task, items, days }) {
		answerWith("scope-one");
		await save(task, { dueDate: dayFrom(today(), days) });
		model.moveOne(items.at(-1), dayFrom(today(), days));
	},
	async moveLater({ model, task, items, days, isOn, repeat: other }) {
		const [dueDate, repeat] = [dayFrom(today(), Math.abs(days)), isOn ? other : task.repeat];
		if (!task.seriesId || (dueDate === task.dueDate && repeat === task.repeat)) return;
		answerWith("scope-later");
		await save(task, { dueDate, repeat: repeatDraftOf(repeat) });
		model.moveLater(items.at(-1), dueDate, repeat);
	},
	async moveAll({ model }) {
		await moveWithUndo();
		for (const items of model.rows()) if (items.at(-1).due < today()) model.moveOne(items.at(-1), today());
	},
	pass: ({ hours }) => returnAt(Date.now() + hours * HOUR),
	// The flight takes a day, so the date never goes back.
	travel: ({ zone }) => returnAt(Date.now() + 24 * HOUR, zone).then(() => returnAt(Date.now() + 60_000)),
	async wrongYear({ model }) {
		const now = Date.now();
		await returnAt(now + 400 * 24 * HOUR);
		await returnAt(now);
		model.today = HORIZON;
		for (const item of model.open()) if (item.due < today() && model.hasLapsed(item)) item.state = "missed";
	},
};

const UNDOABLE = ["tick", "untick", "skip", "moveAll"];

async function expectSameLists(model) {
	const rows = (await listed("today", "upcoming")).map(
		({ title, owedBefore, dueDate }) => `${title} ${[...owedBefore, dueDate]}`,
	);
	expect(rows.sort()).toEqual(
		model
			.rows()
			.map((items) => `${items.at(-1).title} ${items.map(({ due }) => due)}`)
			.sort(),
	);

	for (const day of [-7, -1, 0, 1, 7].map((days) => dayFrom(today(), days))) {
		const unrecorded = (await unrecordedTasks(day, today()).load()).map(({ task }) => task);
		const tasks = [...(await duePage(day, 50, 0).load()), ...unrecorded].filter(({ dueDate }) => dueDate === day);
		expect([day, tasks.map(({ dueDate, done, missed }) => [dueDate, done, missed]).sort()]).toEqual([
			day,
			model
				.listedOn(day)
				.map(({ due, state }) => [due, state === "done", ["missed", "unseen"].includes(state)])
				.sort(),
		]);
	}
}

const FIRST_DAY = "2027-01-01";
const countsSoFar = async () => (await factsBetween(FIRST_DAY, today()).load()).tasks;

function expectedCounts(model) {
	const counts = daysOf(FIRST_DAY, today()).map((day) => {
		const items = model.countedOn(day);
		return [day, { due: items.length, done: items.filter(({ state, due }) => state === "done" && due === day).length }];
	});
	return Object.fromEntries(counts.filter(([, { due }]) => due > 0));
}

function expectSameRings(model) {
	const isNear = (ring) => parseInt(ring) > Date.now() && parseInt(ring) < Date.parse(HORIZON) - 48 * HOUR;
	const rings = model.items
		.filter(({ state }) => state === "open")
		.map(({ due, title }) => `${instantAt(due, "17:00", device.zone)} ${title}`);
	expect(
		pendingRings()
			.filter(isNear)
			.slice(0, PENDING_LIMIT - 4),
	).toEqual(
		rings
			.filter(isNear)
			.sort()
			.slice(0, PENDING_LIMIT - 4),
	);
}

async function live(repeat, startsIn, steps) {
	const dueDate = dayFrom(today(), startsIn);
	const model = new TaskModel(today(), "Chore", repeat, dueDate);
	const fields = { title: "Chore", dueDate, dueTime: "18:00", alert: 60, repeat: repeatDraftOf(repeat) };
	await save(blankTask(newId(), null, stampNow()), fields, true);

	for (const [number, { name, isUndone, ...choices }] of steps.entries()) {
		const task = pickFrom(await listed("today", "upcoming"), choices.index);
		const items = model.rows().find((row) => isItem(task)(row.at(-1)));
		const before = {
			day: today(),
			counts: await countsSoFar(),
			items: model.items.map((item) => ({ ...item, left: [...item.left] })),
		};
		dismissAllToasts();
		await STEPS[name]({ ...choices, model, task, items, title: `Chore ${number}` });
		if (isUndone && UNDOABLE.includes(name)) {
			await rest();
			await undo();
			model.items = before.items;
		}
		await rest();
		model.passTo(today());

		await expectSameLists(model);
		expectSameRings(model);
		const counts = await countsSoFar();
		expect(counts).toEqual(expectedCounts(model));
		const past = (all) => Object.entries(all).filter(([day]) => day < before.day);
		if (/pass|travel|wrongYear|moveAll|moveLater|rename/.test(name)) expect(past(counts)).toEqual(past(before.counts));
	}
}

const aRepeat = fc.constantFrom(...REPEATS, "weekly", "weekly");
const aStep = fc.record({
	name: fc.constantFrom(...Object.keys(STEPS), "tick", "tick", "pass", "pass"),
	index: fc.nat(3),
	isOn: fc.boolean(),
	isUndone: fc.constantFrom(false, false, true),
	days: fc.constantFrom(1, -1, 0, 2, 7, -7, 9),
	hours: fc.constantFrom(24, 5, 48, 7 * 24, 16 * 24),
	repeat: aRepeat,
	zone: fc.constantFrom(...ZONES),
});

test(
	"after any run of steps a repeating task shows the plain list's rows, counts and alerts",
	() =>
		fc.assert(
			fc.asyncProperty(
				aRepeat,
				fc.constantFrom(0, 2, -15),
				fc.array(aStep, { minLength: 8, maxLength: 20, size: "max" }),
				(...run) => withPhone({ now: "2027-01-29T14:07:00-03:00" }, () => live(...run)),
			),
			longRuns(80),
		),
	900_000,
);
