import { settleLatest, type Joining, type ModuleRecords } from "@/database";
import { TIMESTAMP } from "@/database/shapes";
import { choiceTable, DEFAULT_PROTOCOL_ID, fastTable, protocolTable } from "./database";
import { joinChoices, joinFasts, joinProtocols } from "./utils/joins";

const FASTS = {
	table: fastTable,
	countedAs: "backup.kinds.fasts",
	trackedAs: "fasting",
	namedBy: "substr(start, 1, 10)",
	shapes: { start: TIMESTAMP, end: TIMESTAMP },
	writtenOn: "substr(start, 1, 10)",
	days: "SELECT substr(end, 1, 10) FROM fasts WHERE end NOTNULL",
	firstDay: "SELECT substr(end, 1, 10) FROM fasts WHERE endRank IS NOT NULL ORDER BY endRank LIMIT 1",
} as const;

async function join(joining: Joining): Promise<void> {
	const { read, settle, count } = joining;
	const [protocols, choices] = [await read(protocolTable), await read(choiceTable)];
	const offered = joinProtocols(protocols);
	const chosen = joinChoices(choices, offered);
	await settle(protocolTable, protocols, offered);
	await settle(choiceTable, choices, chosen);
	const [before, after] = [choices.ours, chosen].map(([choice]) => choice?.protocolId ?? DEFAULT_PROTOCOL_ID);
	if (before !== after) count("updated", "backup.kinds.settings", 1);

	// Any fast can overlap any other, so they all have one place.
	const fasts = await read(fastTable, ({ contested }) => contested("1"));
	await settleLatest(joining, FASTS, fasts, joinFasts(fasts));
}

export const FASTING_RECORDS: ModuleRecords = {
	tables: [
		{
			table: protocolTable,
			countedAs: "backup.kinds.fastProtocols",
			trackedAs: "fasting",
			namedBy: "name",
			hasCommonIds: true,
		},
		{ table: choiceTable, hasCommonIds: true },
		FASTS,
	],
	join,
};
