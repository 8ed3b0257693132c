import { notificationAsync } from "expo-haptics";
import { commit } from "@/database";
import { eventTable } from "@/screens/modules/Events";
import { eventsOfMonth } from "@/screens/modules/Events/database";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { testFailedWrites } from "../support/failedWrites";
import { all, launch, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { event, fast, stamp, TODAY } from "../support/rows";

const yoga = (more) =>
	event("Yoga", stamp("2026-12-02", "14:30"), stamp("2026-12-02", "15:30"), { id: "yoga", repeat: "weekly", ...more });

const split = {
	events: [
		yoga({ skipped: '["2027-01-13"]' }),
		event("Moved", stamp("2027-01-14", "09:00"), stamp("2027-01-14", "10:00"), { seriesId: "yoga" }),
	],
};

testFailedWrites({
	"one occurrence": [["event-row"], { title: "Keep me" }, ["save", "scope-one"], split],
	"later occurrences": [["event-row"], { title: "Keep me" }, ["save", "scope-later"], split],
	"deleting later occurrences": [["event-row"], {}, ["delete", "scope-later"], split],
	"a past fast": [
		["tab-fasting", "open-history", "add-fast"],
		{ "start-time": "20:30", "end-time": "02:00" },
		["save"],
	],
	"undoing a fast's end": [["tab-fasting", "fast-toggle", "yes"], {}, ["undo"]],
});

test("an alert opens its own occurrence, and says so when that one is gone", async () => {
	const user = await launch({ records: { events: [yoga({ alert: 10 })] } });
	await user.wait(21 * 60_000);
	expect(device.notifier.delivered).toMatchObject([
		{ title: "Yoga", body: expect.stringContaining("Wed, Jan 6 · 2:30") },
	]);
	await user.respond("open");
	await user.holds("field-start-date", TODAY);
	await user.back();
	await user.returnAt("2027-01-13T14:21:00-03:00");
	await user.wait(0);
	await tapAll(user, "event-row", "delete", "scope-one");
	await user.respond("open");
	await user.sees("empty", "moved or deleted");
});

test("an occurrence whose series is deleted under its form is still saved", async () => {
	const user = await launch({ records: { events: [yoga()] } });
	await user.tap("event-row");
	await settle(() => commit(eventTable.remove("yoga")));
	await saveWith(user, { title: "Typed" });
	await user.answer("scope-all");
	await user.seesAll("event-row", ["Typed"]);
});

test("a rule is not offered for one occurrence, and saving nothing asks nothing", async () => {
	const user = await launch({ records: { events: [yoga()] } });
	const before = dump(sqlite.database);
	await tapAll(user, "event-row", "save");
	expect([all("save").length, dump(sqlite.database)]).toEqual([0, before]);
	await tapAll(user, "event-row", "open-repeat", "field-repeat-none", "save");
	await user.isAsked("the others that you choose are deleted");
	await expect(user.answer("scope-one")).rejects.toThrow();
});

test("a repeat is read up to the end of its final occurrence, and not long after", async () => {
	const camp = event("Camp", stamp("2026-11-02", "10:00"), stamp("2026-12-22", "10:00"), { repeat: "monthly" });
	const user = await launch({
		records: { events: [yoga({ lastDay: "2026-12-16" }), { ...camp, lastDay: "2027-01-02" }] },
		now: "2027-02-21T09:00:00-03:00",
	});
	await user.seesAll("event-row", ["Camp"]);
	expect(await eventsOfMonth("2027-02-01").load()).toMatchObject([{ title: "Camp" }]);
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
