import { device } from "../support/device";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { reminder, TODAY } from "../support/rows";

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
	await user.misses("due-reminder");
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
