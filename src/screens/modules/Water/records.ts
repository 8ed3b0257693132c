import { entryRecords, type TableRecords } from "@/database";
import { waterTable } from "./database";

export const WATER_RECORDS: TableRecords[] = [entryRecords(waterTable, "backup.kinds.waterEntries", "waterGoalMl")];
