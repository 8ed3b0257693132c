import fs from "node:fs";
import { eventsOfMonth } from "@/screens/modules/Events/database";
import { occurrencesOn } from "@/screens/modules/Events/utils/occurrences";
import { toggleTask } from "@/screens/modules/Tasks/actions";
import { taskPage } from "@/screens/modules/Tasks/database";
import released from "../fixtures/format-8-events.json";
import { dump, writeDatabase } from "../support/databaseFile";
import { rest, restore, withPhone } from "../support/headlessPhone";
import { sqlite } from "../support/nodeSqlite";
import { daysOf } from "../support/plainDates";
import { repeating } from "../support/routineRows";
import { stamp, TODAY } from "../support/rows";

// The fixture's events were split and skipped by release 1.1.0, and `shown` is what that release listed for them.
const updatedAt = stamp(TODAY, "09:00");
const bins = { seriesId: "b1b1b1b1-bins", anchor: TODAY, updatedAt };
const records = {
	events: released.events,
	tasks: [
		repeating("Bins", TODAY, "weekly", { ...bins, doneAt: updatedAt }),
		repeating("Bins", "2027-01-20", "weekly", bins),
		repeating("Rent", "2027-03-31", "monthly", { anchor: "2026-12-31", updatedAt }),
		repeating("Stand-up", "2027-01-11", "weekdays", { anchor: "2027-01-04", updatedAt }),
		repeating("Stuck", "2037-01-07", "daily", { anchor: "2027-01-04", updatedAt: stamp("2037-01-07", "09:00") }),
	],
};

const WAYS = {
	"after the upgrade": (check) => withPhone({ prepareFile: (file) => writeDatabase(file, records, 8) }, check),
	"from a backup": (check) =>
		withPhone({}, async () => {
			writeDatabase(`${sqlite.file}.old`, records, 8);
			await restore(new Uint8Array(fs.readFileSync(`${sqlite.file}.old`)));
			await rest();
			await check();
		}),
};

describe.each(Object.entries(WAYS))("format 8's repeats %s", (_, open) => {
	test("show the same occurrences of events, whose exceptions now name their days", () =>
		open(async () => {
			for (const [zone, expected] of Object.entries(released.shown)) {
				const shown = [];
				for (const day of daysOf("2027-02-26", "2027-04-02")) {
					const starting = occurrencesOn(await eventsOfMonth(day).load(), day, zone).filter(({ start }) =>
						start.startsWith(day),
					);
					shown.push(
						...starting.map(({ start, end, event }) => `${start.slice(5, 16)} ${end.slice(5, 16)} ${event.title}`),
					);
				}
				expect(shown).toEqual(expected);
			}
			const named = dump(sqlite.database)
				.events.filter(({ repeatId }) => repeatId)
				.map(({ repeatId, standsFor }) => `${repeatId} ${standsFor}`);
			expect(named).toEqual(["part-9 2027-03-27", "part-11 2027-03-24", "part-2 2027-03-30", "part-4 2027-03-17"]);
		}));

	test("keep tasks' skipped dates, and bring back one that a wrong clock left behind", () =>
		open(async () => {
			const list = (filter) => taskPage(filter, TODAY, 9, 0).load();
			const dates = async (filter) => (await list(filter)).map(({ title, dueDate }) => `${title} ${dueDate}`);
			const upcoming = ["Stand-up 2027-01-11", "Bins 2027-01-20", "Rent 2027-03-31"];
			expect([await dates("today"), await dates("upcoming")]).toEqual([[`Stuck ${TODAY}`], upcoming]);
			for (const filter of ["done", "today"]) await toggleTask((await list(filter))[0], filter);
			expect(await dates("upcoming")).toEqual(upcoming);
		}));
});
