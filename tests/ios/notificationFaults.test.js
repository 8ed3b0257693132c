import AsyncStorage from "@react-native-async-storage/async-storage";
import { commit, useQueryResults } from "@/database";
import { reminderTable } from "@/screens/modules/Reminders";
import { device } from "../support/device";
import { expectFaults } from "../support/faults";
import { all, launch, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { reminder, task, TODAY } from "../support/rows";

const MINUTE = 60_000;
const DEADLINE = 4000;
const NO_ANSWER = /did not answer/;

const never = () => new Promise(() => {});
const refusal = () => Promise.reject(new Error("Refused"));
const bodies = () => device.notifier.pending().map(({ body }) => body.replace(/^\w+: /, ""));
const withPill = () => launch({ records: { reminders: [reminder("Pill", "15:00", { id: "pill" })] } });

/** Keeps the next call of a method from taking effect until the returned function is called. */
function holdNext(method) {
	const real = device.notifier[method];
	let release;
	const released = new Promise((resolve) => (release = resolve));
	jest.spyOn(device.notifier, method).mockImplementationOnce((...given) => released.then(() => real(...given)));
	return () => settle(release);
}

async function addReminder(user, title, ...choices) {
	await tapAll(user, "tab-reminders", "new-reminder", ...choices);
	await saveWith(user, { title });
}

async function deleteAll(user) {
	await tapAll(user, "tab-today", "open-settings", "delete-all");
	await user.type("field-confirmation", "DELETE");
	await user.tap("confirm");
	await settle();
}

describe("a call that never answers", () => {
	test.each(["getPermission", "pendingIds", "labelActions"])("%s stops no scheduling, and warns", async (method) => {
		expectFaults(NO_ANSWER);
		const user = await withPill();
		const hung = jest.spyOn(device.notifier, method).mockImplementation(never);
		await user.foreground();
		await addReminder(user, "Walk");
		await user.wait(DEADLINE);
		expect(bodies()).toEqual(["Pill", "Walk"]);
		await user.sees("permission-banner", "couldn't be scheduled");

		hung.mockRestore();
		await user.wait(MINUTE);
		await user.misses("permission-banner");
	});

	test("schedule warns on its own reminder alone, until it answers after all", async () => {
		expectFaults(NO_ANSWER);
		const user = await withPill();
		const release = holdNext("schedule");
		await addReminder(user, "Stuck");
		await user.wait(DEADLINE);
		await user.seesAll("reminder-row", [/^[^:]*Pill.*Daily$/, /Stuck.*couldn't be scheduled/]);
		await release();
		expect(bodies()).toEqual(["Pill", "Stuck"]);
		await user.misses("reminder-warning");
	});

	test("a schedule that lands after its reminder was deleted is taken back", async () => {
		expectFaults(NO_ANSWER);
		const user = await withPill();
		const release = holdNext("schedule");
		await addReminder(user, "Stuck");
		await user.tap("reminder-row", "Stuck");
		await tapAll(user, "delete", "yes");
		await user.wait(DEADLINE);
		await release();
		expect(bodies()).toEqual(["Pill"]);
	});

	test("cancel warns, and the next reminder is still scheduled", async () => {
		expectFaults(NO_ANSWER);
		const user = await withPill();
		jest.spyOn(device.notifier, "cancel").mockImplementation(never);
		await tapAll(user, "next-reminder", "delete", "yes");
		await addReminder(user, "Walk");
		await user.wait(2 * DEADLINE);
		expect(bodies()).toEqual(["Pill", "Walk"]);
		await user.sees("permission-banner", "or cancelled");
	});

	test("the permission question may stand for minutes", async () => {
		const user = await launch();
		const release = holdNext("requestPermission");
		await addReminder(user, "Walk");
		await user.wait(5 * MINUTE);
		await user.misses("reminder-warning");
		await release();
		expect(bodies()).toEqual(["Walk"]);
	});
});

describe("a call that fails", () => {
	beforeEach(() => expectFaults(/Refused/));

	test("leaves the reminder saved with a warning, keeps its other days, and is tried again", async () => {
		const user = await withPill();
		jest.spyOn(device.notifier, "schedule").mockImplementationOnce(refusal);
		await addReminder(user, "Stretch", "field-repeat-weekdays");
		await user.sees("reminder-warning", "couldn't be scheduled");
		await user.sees("permission-banner");
		expect(bodies()).toHaveLength(5);

		await user.wait(MINUTE);
		await user.misses("reminder-warning");
		expect(bodies()).toHaveLength(6);
	});

	test("cancels no working notification, and raises no false warning", async () => {
		const user = await withPill();
		const schedule = jest.spyOn(device.notifier, "schedule").mockImplementation(refusal);
		await user.foreground();
		expect([schedule.mock.calls.length, bodies()]).toEqual([1, ["Pill"]]);
		await user.misses("reminder-warning");
	});

	test("to ask for permission shows the banner", async () => {
		const user = await launch();
		jest.spyOn(device.notifier, "requestPermission").mockImplementationOnce(refusal);
		await addReminder(user, "Walk");
		await user.sees("permission-banner");
		await user.wait(MINUTE);
		expect(bodies()).toEqual(["Walk"]);
	});
});

describe("iPhone's 64", () => {
	const daily = (count) => Array.from({ length: count }, (_, index) => reminder(`Daily ${index}`, "18:00"));
	const last = reminder("Last", "23:00");

	test("a place freed by a firing is refilled while the app stays open", async () => {
		const once = reminder("Oven", "14:05", { repeat: "once", date: TODAY });
		const user = await launch({ records: { reminders: [once, ...daily(62), last] } });
		expect(bodies()).not.toContain("Last");
		await user.wait(5 * MINUTE + 3000);
		await user.isNotified("Medicine: Oven");
		expect(bodies()).toContain("Last");
	});

	test("a save that pushes another out says so, once", async () => {
		const user = await launch({ records: { reminders: [...daily(62), last] } });
		await addReminder(user, "Sooner");
		await user.seesAll("toast", ["Saved: Reminders · Personal", "“Last” isn't scheduled for now"]);
		await user.wait(6000);
		await user.tap("reminder-row");
		await saveWith(user, { title: "Renamed" });
		await user.misses("toast");
	});
});

test("a write hands over only what it changed", async () => {
	const tasks = [task("Plain", TODAY), task("Alerting", "2027-01-08", { alert: 0 })];
	const user = await launch({ records: { reminders: [reminder("Pill", "15:00")], tasks } });
	const spies = ["schedule", "cancel", "pendingIds"].map((method) => jest.spyOn(device.notifier, method));
	await addReminder(user, "Walk");
	await settle(() => commit(reminderTable.change("UPDATE reminders SET enabled = 1")));
	await tapAll(user, "tab-today", "task-checkbox");
	expect(spies.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
});

test("at launch, Today has its data before scheduling reads anything", async () => {
	const user = await withPill();
	let loaded;
	sqlite.beforeStatement = (sql) => {
		if (/scheduledReminders/.test(sql)) loaded ??= JSON.stringify(useQueryResults.getState());
	};
	await user.restart();
	expect(loaded).toContain("Pill");
});

describe("Delete all data", () => {
	test.each([
		["throws", refusal],
		["hangs", never],
		["does nothing", async () => {}],
	])("says what is left when cancel %s, and finishes at the next launch", async (_, cancel) => {
		expectFaults(/Refused|still pending/, NO_ANSWER);
		const user = await withPill();
		const broken = jest.spyOn(device.notifier, "cancel").mockImplementation(cancel);
		await deleteAll(user);
		await user.wait(DEADLINE);
		await user.sees("toast", /notification/i);
		await user.misses("next-reminder");

		broken.mockRestore();
		await user.restart();
		expect([bodies(), all("toast"), await AsyncStorage.getItem("isWiping")]).toEqual([[], [], null]);
	});

	test("leaves nothing of a round that was under way", async () => {
		const user = await withPill();
		const release = holdNext("schedule");
		await user.foreground();
		await deleteAll(user);
		await release();
		expect(bodies()).toEqual([]);
	});

	test("stops a round before it hands over a deleted record's text", async () => {
		const user = await withPill();
		const release = holdNext("cancel");
		await device.notifier.schedule("stray", "", "", { type: "daily", time: "01:00" });
		await user.foreground();
		await deleteAll(user);
		const schedule = jest.spyOn(device.notifier, "schedule");
		await release();
		expect(schedule).not.toHaveBeenCalled();
	});
});
