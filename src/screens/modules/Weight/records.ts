import { entryRecords, joinOnePer, type ModuleRecords } from "@/database";
import { weightTable } from "./database";

const ENTRIES = entryRecords(weightTable, "backup.kinds.weightEntries", { trackedAs: "weight", goal: "targetKg" });

export const WEIGHT_RECORDS: ModuleRecords = {
	tables: [ENTRIES],
	join: (joining) => joinOnePer(joining, ENTRIES, "date"),
};
