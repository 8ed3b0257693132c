import { screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { commit } from "@/database";
import { reminderTable } from "@/screens/modules/Reminders";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { FAILED } from "../support/failedWrites";
import { expectFaults } from "../support/faults";
import { launch, resultOf, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { dayFrom, fast, reminder, stamp, TODAY } from "../support/rows";

const MINUTE = 60_000;

const ticks = () => dump(sqlite.database).reminderTicks.map(({ date, at }) => `${date} ${at.slice(0, 16)}`);
const snoozes = () => device.notifier.pending().filter(({ id }) => id.startsWith("snooze"));

async function afterPillRang(more) {
	const user = await launch({ records: { reminders: [reminder("Pill", "14:01", { id: "pill" })], ...more } });
	await user.wait(MINUTE);
	return user;
}

test.each([
	["open", (user) => user.holds("field-title", "Pill")],
	["done", (user) => user.sees("due-reminder", "Done 2:01 PM")],
	["snooze", (user) => user.sees("due-reminder", "Snoozed until 2:11 PM")],
])("%s works from a cold start", async (action, check) => {
	const user = await afterPillRang();
	await screen.unmount();
	device.notifier.respond(device.notifier.delivered[0], action);
	await user.restart();
	await check(user);
});

test("Done on yesterday's notification ticks yesterday, also after a flight", async () => {
	const user = await afterPillRang();
	const [yesterdays] = device.notifier.delivered;
	await user.returnAt(stamp(dayFrom(TODAY, 1), "09:00"));
	await user.travel("Asia/Tokyo");
	await settle(() => device.notifier.respond(yesterdays, "done"));
	expect(ticks()).toEqual(["2027-01-06 2027-01-07T21:00"]);
	await user.sees("toast", "Pill · Yesterday · Done 9:00 PM");
	await user.sees("due-reminder", "2:01 PM · Medicine");
});

describe("handling one twice does nothing more", () => {
	test("Done is felt once, keeps its first time, and does not undo an Undo", async () => {
		const user = await afterPillRang();
		impactAsync.mockClear();
		await user.respond("done");
		await user.tap("undo");
		await user.respond("done");
		expect([ticks(), impactAsync.mock.calls.length]).toEqual([[], 1]);

		await user.tap("due-reminder-checkbox");
		await user.wait(5 * MINUTE);
		await user.restart();
		await user.respond("done");
		await user.respond("snooze");
		expect([ticks(), snoozes()]).toEqual([["2027-01-06 2027-01-06T14:01"], []]);
		await user.misses("undo");
	});

	test("Snooze is not put off further, even by a later launch", async () => {
		const user = await afterPillRang();
		await user.respond("snooze");
		const first = snoozes();
		await user.wait(5 * MINUTE);
		await user.restart();
		await user.respond("snooze");
		expect([first.length, snoozes()]).toEqual([1, first]);
	});

	test("a tap opens no second copy of the editor that is open", async () => {
		const user = await afterPillRang();
		await user.tap("due-reminder-open");
		await user.type("field-title", "Typed");
		await user.respond("open");
		await user.holds("field-title", "Typed");
	});
});

test.each(["open", "done", "snooze"])("%s on a deleted reminder says so, and writes nothing", async (action) => {
	const user = await afterPillRang();
	await settle(() => commit(reminderTable.remove("pill")));
	const before = dump(sqlite.database);
	await user.respond(action);
	await user.seesAll("toast", ["has been deleted"]);
	expect(dump(sqlite.database)).toEqual(before);
});

test("Done works on a reminder that was wiped and then put back, and not in between", async () => {
	const user = await afterPillRang();
	const [[delivery], saved] = [device.notifier.delivered, await resultOf(reminderTable.byId("pill").load)];
	await tapAll(user, "open-settings", "delete-all");
	await user.type("field-confirmation", "DELETE");
	await user.tap("confirm");
	await settle(() => device.notifier.respond(delivery, "snooze"));
	await user.seesAll("toast", ["has been deleted"]);

	await settle(() => commit(reminderTable.put(saved)));
	await settle(() => device.notifier.respond(delivery, "done"));
	await user.sees("due-reminder", "Done 2:01 PM");
});

test.each(["done", "snooze"])("a %s that cannot be written says so", async (action) => {
	expectFaults(/disk I\/O error/);
	const user = await afterPillRang();
	sqlite.beforeStatement = (sql) => {
		if (/^INSERT/.test(sql)) throw new Error("disk I/O error");
	};
	await user.respond(action);
	await user.seesAll("toast", [FAILED]);
});

test("switching a reminder off ends its snooze", async () => {
	const user = await afterPillRang();
	await user.respond("snooze");
	await user.tap("due-reminder-open");
	await user.toggle("field-enabled");
	await user.tap("save");
	expect(device.notifier.pending()).toEqual([]);
});

describe("with typed text in a form", () => {
	test("a record opens over it", async () => {
		const user = await afterPillRang();
		await tapAll(user, "add", "add-task");
		await user.type("field-title", "Half a thought");
		await user.respond("open");
		await saveWith(user, { title: "Blue pill" });
		await user.holds("field-title", "Half a thought");
	});

	test("the fast's notification asks before it leaves for Fasting", async () => {
		const user = await launch({ records: { fasts: [fast(stamp(dayFrom(TODAY, -1), "22:01"), null)] } });
		await tapAll(user, "add", "add-task");
		await user.type("field-title", "Half a thought");
		await user.wait(MINUTE);
		await user.respond("open");
		await user.isAsked("Discard changes?");
		await user.answer("confirm");
		await user.sees("fast-toggle", "End fast");
	});
});
