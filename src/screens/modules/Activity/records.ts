import { entryRecords, type ModuleRecords } from "@/database";
import { activityTable } from "./database";

export const ACTIVITY_RECORDS: ModuleRecords = {
	tables: [
		entryRecords(activityTable, "backup.kinds.activityEntries", { trackedAs: "activity", goal: "activityGoalMin" }),
	],
};
