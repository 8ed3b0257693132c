import { notificationAsync } from "expo-haptics";
import { startFast } from "@/screens/modules/Fasting/writes";
import { testFailedWrites } from "../support/failedWrites";
import { launch, resultOf } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { fast, SIXTEEN_EIGHT, stamp, TODAY } from "../support/rows";

testFailedWrites({
	"a past fast": [
		["tab-fasting", "open-history", "add-fast"],
		{ "start-time": "20:30", "end-time": "02:00" },
		["save"],
	],
	"undoing a fast's end": [["tab-fasting", "fast-toggle", "yes"], {}, ["undo"]],
});

test("a target is felt once, as it is reached in sight, and not on coming back long after", async () => {
	const user = await launch({ records: { fasts: [fast(stamp("2027-01-05", "22:01"), null)] } });
	await user.tap("tab-fasting");
	notificationAsync.mockClear();
	await user.misses("fast-reached");
	for (const wait of [58_000, 1000, 1000, 1000, 5000]) await user.wait(wait);
	await user.sees("fast-reached");
	expect(notificationAsync).toHaveBeenCalledTimes(1);

	await user.returnAt("2027-01-06T10:00:00-03:00");
	await user.returnAt("2027-01-06T15:00:00-03:00");
	expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test("an end is not undone over a fast that was added after it", async () => {
	const user = await launch({ records: { fasts: [fast(stamp("2027-01-04", "08:00"), null)] } });
	await tapAll(user, "tab-fasting", "fast-toggle");
	await user.answer("end-at-target");
	await tapAll(user, "open-history", "add-fast", "save", "back", "undo");
	await user.seesAll("toast", ["Saved", "overlap another fast"]);
	await user.sees("fast-toggle", "Start fast");
});

test("ending a fast takes away the Undo that would delete it", async () => {
	const user = await launch();
	await tapAll(user, "tab-fasting", "fast-toggle");
	await user.sees("toast", "Fast started");
	await tapAll(user, "fast-toggle", "yes");
	await user.misses("toast");
});

test.each([
	["13:00", /17 h106%.*8:00 PM – .*1:00 PM/, "17 h"],
	["12:00", /Ended early15 h 59 min99%/, "15 h 59 min"],
])(
	"a fast from 20:00:40 to %s:20 has one length, which agrees with its times and status",
	async (end, result, length) => {
		const user = await launch({
			now: `${TODAY}T${end}:20-03:00`,
			records: { fasts: [fast("2027-01-05T20:00:40.000-03:00", null)] },
		});
		await tapAll(user, "tab-fasting", "fast-toggle");
		if (end === "12:00") await user.answer("confirm");
		await user.sees("fast-result", result);
		await user.tap("open-history");
		await user.sees("fast-row", length);
		await user.sees("fasts-longest", length);
	},
);

test("a second Start that comes before the first is on screen starts nothing, and is no failure", async () => {
	const user = await launch();
	const protocol = { id: SIXTEEN_EIGHT, name: "16:8", fastHours: 16 };
	await resultOf(() => Promise.all([startFast(protocol), startFast(protocol)]));
	await user.seesAll("toast", ["16:8"]);
});
