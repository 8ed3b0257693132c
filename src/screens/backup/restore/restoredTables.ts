import { defineTable, type TableRecords } from "@/database";
import { JOINED_RECORDS } from "@/screens/records";

export const twinTable = defineTable<{ id: string; oneId: string; otherId: string }>("twins", {
	id: "plain",
	oneId: "plain",
	otherId: "plain",
});

export const markTable = defineTable<{ id: string }>("backupMarks", { id: "plain" });

/** Every table of the database, parents first. */
export const RESTORED_TABLES: TableRecords[] = [
	...JOINED_RECORDS.flatMap(({ tables }) => tables),
	{ table: twinTable },
	{ table: markTable },
];

export const recordsOf = (table: string): TableRecords | undefined =>
	RESTORED_TABLES.find((records) => records.table.name === table);
