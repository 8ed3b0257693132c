import { act, fireEvent } from "@testing-library/react-native";
import { all, launch, one, settle, textOf } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { mood, sleep, TODAY, water } from "../support/rows";
import { tidy } from "../support/start";

const mockTree = { onCommit: undefined };

jest.mock("../../App", () => {
	const { Profiler } = require("react");
	const { default: App } = jest.requireActual("../../App");
	const Watched = () => (
		<Profiler id="app" onRender={() => mockTree.onCommit?.()}>
			<App />
		</Profiler>
	);
	return { __esModule: true, default: Watched };
});

// Today scores 75, and yesterday 25 with the hydration note.
const records = {
	moodEntries: [
		mood(TODAY, 3, "Today's note"),
		mood("2027-01-05", 2, "Yesterday's note"),
		mood("2026-12-29", 5, "Old"),
	],
	waterEntries: [water(TODAY, 2000), water("2027-01-05", 500)],
	sleepEntries: [sleep("2026-12-29", 400)],
	weeklyGoals: [
		{ title: "Run", weekStart: "2027-01-04", target: 3, progress: 3 },
		{ title: "Run", weekStart: "2026-12-28", target: 3, progress: 1 },
	],
};

const textsOf = (ids) => ids.map((id) => tidy(all(id).map(textOf).join("|")));

/** What `ids` show at each commit of the tree, from a tap on a slow database until all is still. */
async function framesAfter(button, ids) {
	const frames = [textsOf(ids)];
	sqlite.delayMs = 30;
	mockTree.onCommit = () => frames.push(textsOf(ids));
	await fireEvent.press(one(button));
	for (let step = 0; step < 60; step++) await act(() => jest.advanceTimersByTimeAsync(10));
	await settle();
	mockTree.onCommit = undefined;
	return frames;
}

// The heading comes first. A list of entries may be blank while it loads, and nothing else may.
test.each([
	["Health", ["tab-health"], "day-previous", ["day-title", "open-summary"]],
	[
		"the summary",
		["summary-card"],
		"day-previous",
		["day-title", "summary-score", "summary-sentence", "note-hydration", "line-water", "mood-row"],
	],
	[
		"a chart's period",
		["tab-health", "open-trends"],
		"period-previous",
		["period-title", "stat-average", "trend-value", "mood-row"],
	],
	[
		"a chart's day",
		["tab-health", "open-trends"],
		"day-previous",
		["day-title", "trend-value", "glance-water", "mood-row"],
	],
	["the week", ["summary-card", "open-week"], "week-previous", ["week-title", "week-chart", "week-mood", "week-goals"]],
])("no frame of %s shows figures under another's heading", async (_, taps, button, ids) => {
	await tapAll(await launch({ records }), ...taps);
	const frames = await framesAfter(button, ids);
	const [before, after] = [frames[0], frames.at(-1)];
	expect(ids.filter((_id, index) => before[index] === after[index])).toEqual([]);

	for (const frame of frames) {
		const own = frame[0] === before[0] ? before : after;
		expect(frame.map((text, index) => (ids[index] === "mood-row" && text === "" ? own[index] : text))).toEqual(own);
	}
});
