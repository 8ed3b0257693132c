import { fireEvent, screen } from "@testing-library/react-native";
import {
	AccessibilityInfo,
	Animated,
	DeviceEventEmitter,
	Keyboard,
	Linking,
	ScrollView,
	StyleSheet,
} from "react-native";
import { device } from "../support/device";
import { all, launch, one, settle, textOf } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { fast, stamp, TODAY } from "../support/rows";
import * as timer from "@/screens/modules/Fasting/utils/timer";

const styleOf = (node) => StyleSheet.flatten(node.props.style);
const ancestor = (node, isWanted) => (!node || isWanted(node) ? node : ancestor(node.parent, isWanted));

test('VoiceOver reads the scale as one group: "Good, 4 of 5", selected', async () => {
	const user = await launch();
	await tapAll(user, "tab-health", "card-mood", "field-score-4");
	expect(screen.getAllByRole("radio", { selected: true }).map(({ props }) => props.accessibilityLabel)).toEqual([
		"Good, 4 of 5",
	]);
	expect(one("field-score-4").parent.props.role).toBe("radiogroup");
	expect(one("field-score-4").parent.children).toHaveLength(5);
});

test("VoiceOver is told of a saved mood and of a refused field", async () => {
	const user = await launch();
	await tapAll(user, "quick-mood-2", "tab-health", "card-mood", "save");
	expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.slice(-2)).toEqual([
		["Saved: Bad", { queue: true }],
		["Mood: choose one.", { queue: true }],
	]);
});

test("at the largest text size the form's scale stacks, and Today's stays one row", async () => {
	const user = await launch({ textScale: 3.571 });
	expect(styleOf(one("quick-mood-1").parent).flexDirection).toBe("row");
	await tapAll(user, "tab-health", "card-mood");
	expect(styleOf(one("field-score-1").parent).flexDirection).toBeUndefined();
});

test("Save is in the native header, the form makes room for the keyboard, and saving puts it away", async () => {
	const user = await launch();
	const dismiss = jest.spyOn(Keyboard, "dismiss");
	await tapAll(user, "tab-health", "card-weight");
	expect(ancestor(one("save"), ({ type }) => type === "RNSScreenStackHeaderConfig")).toBeTruthy();
	expect(ancestor(one("field-kg"), ({ type }) => type === "RCTScrollView").props).toMatchObject({
		automaticallyAdjustKeyboardInsets: true,
		keyboardShouldPersistTaps: "handled",
	});
	expect(one("field-kg").props.inputMode).toBe("decimal");
	await saveWith(user, { kg: "70" });
	expect(dismiss).toHaveBeenCalled();
});

test("content keeps clear of the status bar and the home bar", async () => {
	const user = await launch();
	expect(ancestor(one("subtitle"), (node) => styleOf(node)?.paddingTop === 59)).toBeTruthy();
	expect(styleOf(one("tab-today").parent).paddingBottom).toBe(34);
	await user.tap("open-settings");
	expect(
		ancestor(one("delete-all"), ({ type }) => type === "RCTScrollView").props.contentContainerStyle.paddingBottom,
	).toBeGreaterThan(34);
});

test("pickers get no minimum or maximum, which could throw, and follow a zone that Date does not know", async () => {
	const user = await launch();
	await user.travel("Asia/Tokyo");
	await tapAll(user, "tab-health", "card-mood", "field-score-3");
	expect(one("field-date").props).toMatchObject({
		displayIOS: "compact",
		minimumDate: undefined,
		maximumDate: undefined,
	});
	await user.holds("field-date", "2027-01-07");
	await saveWith(user, { at: "01:15" });
	expect(sqlite.database.prepare("SELECT date, at FROM moodEntries").get()).toEqual({
		date: "2027-01-07",
		at: "2027-01-07T01:15:00.000+09:00",
	});
});

test("the permission row opens the system settings", async () => {
	const user = await launch();
	Linking.openSettings.mockResolvedValue();
	await tapAll(user, "open-settings", "permission-status");
	expect(Linking.openSettings).toHaveBeenCalled();
});

test("the tab bar keeps still under Reduce Motion", async () => {
	const user = await launch();
	const spring = jest.spyOn(Animated, "spring");
	await user.tap("tab-health");
	expect(spring).toHaveBeenCalled();
	spring.mockClear();
	AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
	await user.tap("tab-today");
	expect(spring).not.toHaveBeenCalled();
});

test("a tick redraws only the timer, and only while it is on screen", async () => {
	const user = await launch({ records: { fasts: [fast(stamp(TODAY, "08:00"), null)] } });
	await user.tap("tab-fasting");
	const timerText = jest.spyOn(timer, "timerText");
	const buttonProps = one("fast-toggle").props;
	await user.wait(1000);
	await user.sees("fast-elapsed", "06:00:01");
	expect(timerText).toHaveBeenCalledTimes(1);
	expect(one("fast-toggle").props).toBe(buttonProps);

	await user.tap("tab-health");
	timerText.mockClear();
	await user.wait(5000);
	expect([timerText.mock.calls.length, all("fast-elapsed").length]).toEqual([0, 0]);
});

test("a change to the 24-hour clock shows on return to the app", async () => {
	const user = await launch();
	await tapAll(user, "quick-mood-4", "tab-health");
	device.uses24hourClock = true;
	await user.foreground();
	await user.seesAll("mood-row", ["Good · 14:00"]);
});

test("VoiceOver hears a switch's name, a picker's label and value, and buttons in a tab bar", async () => {
	const user = await launch();
	expect([one("tab-today").props.role, one("tab-today").parent.props.accessibilityRole]).toEqual(["button", "tabbar"]);
	await tapAll(user, "tab-plan", "plan-calendar", "new-in-plan");
	expect(one("field-allDay").props.accessibilityLabel).toBe("All day");
	expect(one("field-start-date").parent.props).toMatchObject({
		accessible: true,
		accessibilityLabel: "Start: Date",
		accessibilityValue: { text: "Wednesday, January 6" },
	});
});

test("a note grows and never scrolls itself, so the form keeps its caret above the keyboard", async () => {
	const user = await launch();
	await tapAll(user, "tab-plan", "new-in-plan");
	expect([one("field-notes").props.scrollEnabled, styleOf(one("field-notes")).maxHeight]).toEqual([false, undefined]);
});

test("the year 99 in a picker is refused, not saved as 1999", async () => {
	const user = await launch();
	await tapAll(user, "tab-health", "card-mood", "field-score-3");
	await settle(() => one("field-date").props.onChange({ nativeEvent: { timestamp: Date.parse("0099-01-06T15:00Z") } }));
	await user.tap("save");
	await user.sees("problem-at", "valid date");
});

test("a tap on the open tab scrolls it to the top", async () => {
	const user = await launch();
	await user.tap("tab-health");
	ScrollView.prototype.scrollTo.mockClear();
	await user.tap("tab-today");
	expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
	await user.tap("tab-today");
	expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 0 }]]);
});

test("a hidden tab does not redraw, and is current the moment it shows", async () => {
	const user = await launch();
	await user.tap("tab-health");
	const card = one("card-mood");
	await tapAll(user, "tab-today", "quick-mood-4");
	expect(textOf(card)).toContain("Not logged");
	await fireEvent.press(one("tab-health"));
	expect(textOf(card)).toContain("4.0");
	await settle();
});

test("with quick add's keyboard up, a filter takes the first tap and the bar and its toast stand above the keys", async () => {
	const user = await launch();
	await user.tap("tab-plan");
	await settle(() => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates: { height: 336 } }));
	await user.type("quick-task", "Milk");
	await user.tap("quick-task-add");
	await user.sees("toast", "Saved: Today");
	await settle(() => one("foot").props.onLayout({ nativeEvent: { layout: { height: 54 } } }));
	const tabBar = 34 + 56 + 18;
	expect(styleOf(one("foot")).marginBottom + tabBar).toBeGreaterThan(336);
	expect(styleOf(ancestor(one("toast"), ({ props }) => props.role === "status")).bottom).toBeGreaterThan(336 + 54);
	expect(ancestor(one("filter-done"), ({ type }) => type === "RCTScrollView").props.keyboardShouldPersistTaps).toBe(
		"handled",
	);
});
