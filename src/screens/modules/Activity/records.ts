import { entryRecords, type TableRecords } from "@/database";
import { activityTable } from "./database";

export const ACTIVITY_RECORDS: TableRecords[] = [
	entryRecords(activityTable, "backup.kinds.activityEntries", "activityGoalMin"),
];
