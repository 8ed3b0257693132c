import { entryRecords, type TableRecords } from "@/database";
import { weightTable } from "./database";

export const WEIGHT_RECORDS: TableRecords[] = [entryRecords(weightTable, "backup.kinds.weightEntries", "targetKg")];
