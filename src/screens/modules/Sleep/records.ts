import { entryRecords, type TableRecords } from "@/database";
import { sleepTable } from "./database";

export const SLEEP_RECORDS: TableRecords[] = [entryRecords(sleepTable, "backup.kinds.sleepEntries", "sleepGoalH")];
