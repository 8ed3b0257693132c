import { act, fireEvent, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { FAILED, testFailedWrites } from "../support/failedWrites";
import { expectFaults } from "../support/faults";
import { all, launch, one, settle, textOf } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { activity, dayFrom, mood, sleep, TODAY, water } from "../support/rows";

const YESTERDAY = dayFrom(TODAY, -1);

testFailedWrites({
	"undoing a replaced weight": [["tab-health", "day-previous", "card-weight", "save"], {}, ["undo"]],
	"restoring a night whose day was taken": [
		["quick-sleep", "entry-row", "delete", "quick-sleep", "save"],
		{},
		["undo"],
	],
});

test("on a slow database, each frame of a step in Health is wholly one day or wholly the other", async () => {
	const day = (date, size) => ({
		moodEntries: [mood(date, size)],
		sleepEntries: [sleep(date, size * 100)],
		activityEntries: [activity(date, size)],
		weightEntries: [{ date, kg: 70 + size }],
		waterEntries: [water(date, size * 400)],
	});
	const [earlier, later] = [day(YESTERDAY, 2), day(TODAY, 5)];
	const records = Object.fromEntries(Object.keys(later).map((table) => [table, [...earlier[table], ...later[table]]]));
	const user = await launch({ records });
	await user.tap("tab-health");
	const frame = () =>
		all(/^(day-title|card-\w+|open-summary|mood-row)$/)
			.map(textOf)
			.join("|");
	const frames = new Set([frame()]);

	sqlite.delayMs = 20;
	await fireEvent.press(one("day-previous"));
	for (let tick = 0; tick < 40; tick++) {
		frames.add(frame());
		await act(() => jest.advanceTimersByTimeAsync(10));
	}
	expect([...frames]).toEqual([expect.stringMatching(/Today.*75\.0 kg/), expect.stringMatching(/Yesterday.*72\.0 kg/)]);
});

test("a goal is felt once, as an entry reaches it", async () => {
	const user = await launch({ records: { waterEntries: [water(YESTERDAY, 2000), water(TODAY, 1500)] } });
	notificationAsync.mockClear();
	const feltAfter = async (...taps) => {
		await tapAll(user, ...taps);
		return notificationAsync.mock.calls.length;
	};
	expect(await feltAfter("tab-health", "day-previous", "day-next", "tab-today", "water-add-250")).toBe(0);
	expect(await feltAfter("water-add-250")).toBe(1);
	expect(await feltAfter("water-add-250")).toBe(1);
	expect(await feltAfter("tab-health", "card-sleep", "save")).toBe(2);

	await tapAll(user, "tab-today", "quick-activity");
	await saveWith(user, { minutes: "20" });
	await user.tap("open-settings");
	await saveWith(user, { activityGoalMin: "20" });
	await user.hears("quick-activity", "Goal reached");
	expect(await feltAfter()).toBe(2);
});

test("a new entry's number opens focused and selected until it is typed over, and a correction's does not", async () => {
	const user = await launch({ records: { weightEntries: [{ date: TODAY, kg: 72.4 }] } });
	await user.tap("quick-weight");
	expect(one("field-kg").props).toMatchObject({ autoFocus: true, selection: { start: 0, end: 4 } });
	await user.type("field-kg", "7");
	expect(one("field-kg").props.selection).toBeUndefined();
	await tapAll(user, "entry-row", "yes");
	expect(one("field-kg").props.autoFocus).toBe(false);
});

test("after a quick button has failed, Save does not leave as if the water were in", async () => {
	expectFaults(/disk I\/O error/);
	const user = await launch();
	await user.tap("open-water");
	sqlite.beforeStatement = (sql) => {
		if (sql.startsWith("INSERT")) throw new Error("disk I/O error");
	};
	await tapAll(user, "water-add-250", "save");
	await user.sees("toast", FAILED);
	await user.sees("problem-ml");
});

// iOS hides only the siblings of a modal view from VoiceOver.
test("the chooser is modal beside the whole navigator, and closes when another screen opens", async () => {
	const user = await launch();
	await user.tap("add");
	const [modal] = screen.container.queryAll(({ props }) => props.accessibilityViewIsModal);
	const holds = (node, id) => node.queryAll(({ props }) => props.testID === id).length > 0;
	expect([holds(modal, "add-task"), holds(modal, "tab-today"), holds(modal.parent, "tab-today")]).toEqual([
		true,
		false,
		true,
	]);
	await settle(modal.props.onAccessibilityEscape);
	await user.misses("add-task");

	await tapAll(user, "add", "open-settings");
	await user.misses("add-task");
});
