import { commit } from "@/database";
import { eventTable } from "@/screens/modules/Events";
import { eventsOfMonth } from "@/screens/modules/Events/database";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { testFailedWrites } from "../support/failedWrites";
import { all, launch, resultOf, settle } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { event, stamp, TODAY } from "../support/rows";

const yoga = (more) =>
	event("Yoga", stamp("2026-12-02", "14:30"), stamp("2026-12-02", "15:30"), { id: "yoga", repeat: "weekly", ...more });

const split = {
	events: [
		yoga({ skipped: '["2027-01-13"]' }),
		event("Moved", stamp("2027-01-14", "09:00"), stamp("2027-01-14", "10:00"), {
			seriesId: "yoga",
			repeatId: "yoga",
			standsFor: "2027-01-13",
		}),
	],
};

testFailedWrites({
	"one occurrence": [["event-row"], { title: "Keep me" }, ["save", "scope-one"], split],
	"later occurrences": [["event-row"], { title: "Keep me" }, ["save", "scope-later"], split],
	"deleting later occurrences": [["event-row"], {}, ["delete", "scope-later"], split],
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
	await user.answer("scope-later");
	await user.seesAll("event-row", ["Typed"]);
});

test("a rule is not offered for one occurrence, and saving nothing asks nothing", async () => {
	const user = await launch({ records: { events: [yoga()] } });
	const before = dump(sqlite.database);
	await tapAll(user, "event-row", "save");
	expect([all("save").length, dump(sqlite.database)]).toEqual([0, before]);
	await tapAll(user, "event-row", "open-repeat", "field-repeat-none", "save");
	await user.isAsked("the later ones are deleted");
	await expect(user.answer("scope-one")).rejects.toThrow();
});

test("a repeat is read up to the end of its final occurrence, and not long after", async () => {
	const camp = event("Camp", stamp("2026-11-02", "10:00"), stamp("2026-12-22", "10:00"), { repeat: "monthly" });
	const user = await launch({
		records: { events: [yoga({ lastDay: "2026-12-16" }), { ...camp, lastDay: "2027-01-02" }] },
		now: "2027-02-21T09:00:00-03:00",
	});
	await user.seesAll("event-row", ["Camp"]);
	expect(await resultOf(eventsOfMonth("2027-02-01").load)).toMatchObject([{ title: "Camp" }]);
});
