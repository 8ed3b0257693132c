// What a user can do on a phone, through the app's own writes. Titles and times come from so few choices that two phones often agree.
import { commit, newId } from "@/database";
import { eventTable, partsOf } from "@/screens/modules/Events/database";
import { blankFields, checkEvent, draftOf, fieldsOf } from "@/screens/modules/Events/utils/draft";
import { nextDay } from "@/screens/modules/Events/utils/schedule";
import { addEvent, removeOccurrence, saveOccurrence } from "@/screens/modules/Events/writes";
import { activeFast, offeredProtocols } from "@/screens/modules/Fasting/database";
import { endFast, saveProtocol, startFast } from "@/screens/modules/Fasting/writes";
import { goalTable } from "@/screens/modules/Goals/database";
import { checkGoal } from "@/screens/modules/Goals/utils/draft";
import { countGoal, removeGoal, saveGoal } from "@/screens/modules/Goals/writes";
import { moodTable } from "@/screens/modules/Mood/database";
import { loadMoodTags } from "@/screens/modules/Mood/tags";
import { checkTag } from "@/screens/modules/Mood/utils/tags";
import { saveMood, saveTag } from "@/screens/modules/Mood/writes";
import { findCategory } from "@/screens/modules/Reminders/categories";
import { allCategories, reminderTable } from "@/screens/modules/Reminders/database";
import { checkReminder, newReminderDraft, reminderDraftOf } from "@/screens/modules/Reminders/utils/draft";
import { addTick, removeReminder, saveCategory, saveReminder } from "@/screens/modules/Reminders/writes";
import { deleteWithUndo, moveWithUndo, toggleTask } from "@/screens/modules/Tasks/actions";
import { taskTable } from "@/screens/modules/Tasks/database";
import { blankTask, checkTask, taskDraftOf } from "@/screens/modules/Tasks/utils/draft";
import { saveTask } from "@/screens/modules/Tasks/writes";
import { saveWater } from "@/screens/modules/Water/writes";
import { saveWeight } from "@/screens/modules/Weight/writes";
import { saveSettings, SETTINGS } from "@/settings";
import { weekMonday } from "@/utils/days";
import { repeatDraftOf } from "@/utils/readRepeat";
import { HOUR, stampNow } from "@/utils/timestamps";
import { device } from "./device";
import { answerWith, pickFrom, rest, returnAt, today } from "./headlessPhone";
import { fc } from "./property";
import { dayFrom } from "./rows";

const any = async (table, index, where = "") => pickFrom(await table.select(`${where} ORDER BY rowid DESC`), index);

/** A step that acts on one of a table's rows, if it has any. */
const onAny = (table, act, where) => async (choices) => {
	const row = await any(table, choices.index, where);
	if (row) await act(row, choices);
};

async function saveTaskWith(task, edits, isAlone) {
	const { value } = checkTask({ ...taskDraftOf(task), ...edits }, task);
	if (value) await saveTask(value, task, isAlone ? "one" : "later");
}

async function saveReminderWith(draft, saved) {
	const { value } = checkReminder(draft, stampNow(), saved);
	if (value) await saveReminder(value, saved);
}

const saveGoalWith = (goal, edits, saved) =>
	saveGoal(checkGoal({ ...goal, target: "3", unit: "", ...edits }, saved, newId()).value, saved);

async function occurrenceOf(event, index) {
	const day = nextDay(event, dayFrom(today(), index)) ?? nextDay(event, event.firstDay);
	return day && { event, day, parts: await partsOf(event.seriesId ?? event.id), zone: device.zone };
}

const at = (draft, time) => ({
	start: { ...draft.start, time },
	end: { ...draft.end, time: time.replace(":00", ":45") },
});

const STEPS = {
	async mood({ index, note }) {
		const tagIds = [pickFrom(await loadMoodTags(), index).id];
		await saveMood({ id: newId(), date: today(), at: stampNow(), isTimeKnown: true, score: 3, note, tagIds });
	},
	editMood: onAny(moodTable, (mood, { index }) => saveMood({ ...mood, score: 1 + (index % 5), note: newId() }, mood)),
	removeMood: onAny(moodTable, ({ id }) => commit(moodTable.remove(id))),
	async nameTag({ index, isOn, name }) {
		const tags = await loadMoodTags();
		const { value } = checkTag({ id: isOn ? pickFrom(tags, index).id : newId(), name }, tags);
		if (value) await saveTag(value);
	},
	water: () => saveWater({ id: newId(), date: today(), at: stampNow(), ml: 250, units: "metric" }),
	weight: ({ index }) => saveWeight("metric", { id: newId(), date: today(), kg: 70 + index, units: "metric" }),
	async fast({ index }) {
		const running = await activeFast().load();
		await (running ? endFast(running) : startFast(pickFrom((await offeredProtocols().load()).reverse(), index)));
	},
	async protocol({ name }) {
		const isTaken = (await offeredProtocols().load()).some(
			(protocol) => protocol.name.toLowerCase() === name.toLowerCase(),
		);
		if (!isTaken) await saveProtocol({ id: newId(), name, fastHours: 13, builtIn: false, hidden: false });
	},
	async setting({ index, isOn }) {
		const settings = await SETTINGS.load();
		const edits = isOn ? { waterGoalMl: 2000 + 250 * index } : { units: index % 2 ? "metric" : "imperial" };
		await saveSettings({ ...settings, ...edits }, settings, { today: today(), firstLogged: "2000-01-01" });
	},

	task: ({ title, repeat, note, index }) =>
		saveTaskWith(blankTask(newId(), dayFrom(today(), index % 2), stampNow()), {
			title,
			notes: note ?? "",
			repeat: repeatDraftOf(repeat),
		}),
	tick: onAny(taskTable, (task) => toggleTask(task, "today"), "WHERE NOT isFolded AND NOT missed"),
	editTask: onAny(
		taskTable,
		(task, { index, isOn, repeat }) =>
			saveTaskWith(
				task,
				pickFrom([{ priority: "high" }, { dueDate: dayFrom(today(), 2) }, { repeat: repeatDraftOf(repeat) }], index),
				isOn && index % 3 === 1,
			),
		"WHERE NOT isFolded AND NOT missed",
	),
	removeTask: onAny(taskTable, deleteWithUndo, "WHERE NOT isFolded AND NOT missed"),
	moveTasks: () => moveWithUndo(),

	async reminder({ title, time, index }) {
		const category = pickFrom(await allCategories().load(), index);
		await saveReminderWith({ ...newReminderDraft(newId(), category.id, stampNow()), title, time });
	},
	switchReminder: onAny(reminderTable, (saved) =>
		saveReminderWith({ ...reminderDraftOf(saved, stampNow()), enabled: !saved.enabled }, saved),
	),
	dose: onAny(reminderTable, ({ id }) =>
		addTick({ id: newId(), reminderId: id, date: today(), at: stampNow(), moodId: null }),
	),
	removeReminder: onAny(reminderTable, ({ id }) => removeReminder(id)),
	async nameCategory({ index, name }) {
		const categories = await allCategories().load();
		const category = pickFrom(categories, index);
		if (!findCategory(categories, name)) await saveCategory({ ...category, name, isRenamed: true }, category);
	},

	goal: ({ title, isOn }) =>
		saveGoalWith(
			{ id: newId(), title, weekStart: weekMonday(today(), "mon"), progress: 0, carried: false },
			{ everyWeek: isOn },
		),
	count: onAny(goalTable, ({ id }) => countGoal(id, 1)),
	endGoal: onAny(
		goalTable,
		(goal, { isOn }) => (isOn ? saveGoalWith(goal, { everyWeek: false }, goal) : removeGoal(goal)),
		"WHERE NOT carried",
	),

	async event({ title, repeat, time, note }) {
		const draft = draftOf(blankFields(dayFrom(today(), 1), stampNow()));
		await addEvent(
			checkEvent({ ...draft, ...at(draft, time), title, notes: note ?? "", repeat: repeatDraftOf(repeat) }).value,
			device.zone,
		);
	},
	editEvent: onAny(eventTable, async (event, { index, isOn }) => {
		const target = await occurrenceOf(event, index);
		const shown = target && fieldsOf(target);
		const edited = shown && checkEvent({ ...draftOf(shown), notes: newId() }, shown).value;
		if (edited) await saveOccurrence(target, { shown, edited }, isOn ? "one" : "later");
	}),
	removeEvent: onAny(eventTable, async (event, { index, isOn }) => {
		const target = await occurrenceOf(event, index);
		if (target) await removeOccurrence(target, isOn ? "one" : "later");
	}),

	pass: ({ index }) => returnAt(Date.now() + pickFrom([5, 24, 24, 20, 7 * 24], index) * HOUR),
};

/** The steps of one area, so that a short run goes deep. */
export const AREAS = {
	health: [
		"mood",
		"mood",
		"editMood",
		"removeMood",
		"nameTag",
		"water",
		"weight",
		"fast",
		"fast",
		"protocol",
		"setting",
		"pass",
	],
	tasks: ["task", "tick", "tick", "editTask", "removeTask", "moveTasks", "pass", "pass"],
	reminders: ["reminder", "reminder", "switchReminder", "dose", "dose", "removeReminder", "nameCategory", "pass"],
	goals: ["goal", "count", "count", "endGoal", "pass", "pass"],
	events: ["event", "editEvent", "editEvent", "removeEvent", "pass"],
};

export const stepsOf = (area) =>
	fc.array(
		fc.record({
			step: fc.constantFrom(...AREAS[area]),
			index: fc.nat(4),
			isOn: fc.boolean(),
			title: fc.constantFrom("Água", "ÁGUA", "Walk"),
			name: fc.constantFrom("Migraine", "MIGRAINE", "Band", "Work"),
			note: fc.constantFrom(null, "Soon", "With Ana"),
			time: fc.constantFrom("08:00", "08:00", "20:00"),
			repeat: fc.constantFrom("none", "daily", "daily", "weekly"),
		}),
		{ maxLength: 10, size: "max" },
	);

export async function take(steps) {
	for (const { step, ...choices } of steps) {
		answerWith("confirm", ...(choices.isOn ? ["scope-one", "settle-oldest"] : ["scope-all", "settle-latest"]));
		await STEPS[step](choices);
		await rest();
		jest.setSystemTime(Date.now() + 120_000);
	}
}
