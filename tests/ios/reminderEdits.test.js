import { device } from "../support/device";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { repeating } from "../support/routineRows";
import { reminder, task, TODAY } from "../support/rows";

const MINUTE = 60_000;

async function rung(more) {
	const user = await launch({ records: { reminders: [reminder("Oven", "14:02", more)] } });
	await user.wait(2 * MINUTE);
	return user;
}

test('a ticked "once" that is set for later that day is not done, and can be snoozed when it rings', async () => {
	const user = await rung({ repeat: "once", date: TODAY });
	await tapAll(user, "due-reminder-checkbox", "due-reminder-open");
	await saveWith(user, { time: "14:30" });
	await user.sees("due-reminder", "Oven2:30 PM");
	await user.wait(28 * MINUTE);
	await user.respond("snooze");
	await user.sees("due-reminder", "Snoozed until 2:40 PM");
});

test.each([
	['a "once" that is renamed', { repeat: "once", date: TODAY }, { title: "Stove" }],
	["a daily one that is moved", {}, { time: "20:00" }],
])("%s keeps the day's tick", async (_, more, edits) => {
	const user = await rung(more);
	await tapAll(user, "due-reminder-checkbox", "due-reminder-open");
	await saveWith(user, edits);
	await user.sees("due-reminder", "Done 2:02 PM");
});

test.each([
	["ends when its reminder is moved", { time: "20:00" }, 1],
	["outlasts a new title", { title: "Stove" }, 2],
])("a snooze %s", async (_, edits, ringings) => {
	const user = await rung();
	await user.respond("snooze");
	await user.tap("due-reminder-open");
	await saveWith(user, edits);
	await user.wait(11 * MINUTE);
	expect(device.notifier.delivered).toHaveLength(ringings);
});

describe("an early tick", () => {
	const others = (count) => Array.from({ length: count }, () => reminder("Other", "23:00"));

	async function ringsWhileClosed(records) {
		const user = await launch({
			records: { ...records, reminders: [reminder("Pill", "15:00"), ...(records.reminders ?? [])] },
		});
		await user.tap("due-reminder-checkbox");
		for (let hours = 0; hours < 29 * 24; hours += 6) device.notifier.advance(6 * 60 * MINUTE);
		return (text) => device.notifier.delivered.filter(({ title, body }) => (title + body).includes(text)).length;
	}

	test("silences today's ring and no other for four weeks, beside a repeat that fills all 64 places", async () => {
		const countOf = await ringsWhileClosed({ tasks: [repeating("Chore", TODAY, "daily", { alert: 0 })] });
		expect([countOf("Pill"), countOf("Chore")]).toEqual([28, 29]);
	});

	test.each([
		["another reminder", { reminders: others(54) }, "Other", 54 * 29],
		["a task's only alert", { reminders: others(53), tasks: [task("Tax", "2027-01-30", { alert: 0 })] }, "Tax", 1],
	])("lets today's ring rather than push out %s", async (_, records, text, count) => {
		const countOf = await ringsWhileClosed(records);
		expect([countOf("Pill"), countOf(text)]).toEqual([29, count]);
	});
});
