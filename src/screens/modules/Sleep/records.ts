import { entryRecords, joinOnePer, type ModuleRecords } from "@/database";
import { TIMESTAMP } from "@/database/shapes";
import { sleepTable } from "./database";

const ENTRIES = entryRecords(sleepTable, "backup.kinds.sleepEntries", {
	shapes: { bedtime: TIMESTAMP, wakeTime: TIMESTAMP },
	trackedAs: "sleep",
	goal: "sleepGoalH",
});

export const SLEEP_RECORDS: ModuleRecords = {
	tables: [ENTRIES],
	join: (joining) => joinOnePer(joining, ENTRIES, "date"),
};
