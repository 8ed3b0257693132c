import { dailyLogQuery, defineQuery, defineTable, type DailySource } from "@/database";
import type { Timestamp } from "@/types/time";
import type { Fast, FastProtocol, ProtocolChoice } from "./types";

/** 16:8, as the format seeds it. */
export const DEFAULT_PROTOCOL_ID = "00000000-0000-4000-8000-000000001608";

export const protocolTable = defineTable<FastProtocol>("fastProtocols", {
	id: "plain",
	name: "plain",
	fastHours: "plain",
	builtIn: "flag",
	hidden: "flag",
});

export const choiceTable = defineTable<ProtocolChoice>("chosenProtocol", { id: "plain", protocolId: "plain" });

export const fastTable = defineTable<Fast>("fasts", {
	id: "plain",
	protocolId: "plain",
	protocolName: "plain",
	targetHours: "plain",
	start: "plain",
	end: "plain",
	status: "plain",
});

export const offeredProtocols = defineQuery([protocolTable], () =>
	protocolTable.select("WHERE NOT hidden ORDER BY rowid"),
);

export const activeFast = defineQuery([fastTable], async () => {
	const [fast] = await fastTable.select("WHERE status = 'active'");
	return fast ?? null;
});

export const pastFastsPage = defineQuery([fastTable], (limit: number, offset: number) =>
	fastTable.select("WHERE endRank IS NOT NULL ORDER BY endRank DESC LIMIT ? OFFSET ?", limit, offset),
);

/** As `minutesOf` has it. */
const MINUTES = `min(unixepoch(end) / 60 - unixepoch(start) / 60, iif(status = 'completed', 1e9, round(targetHours * 60) - 1))`;

/** A fast counts on the day where it ended. The index is searched wider, since that day was in its own zone. */
export const DAILY_FASTS: DailySource<{ minutes: number; isCompleted: 0 | 1 }[]> = {
	table: fastTable,
	sql: `SELECT substr(end, 1, 10) AS day, json_group_array(json_object(
			'minutes', ${MINUTES}, 'isCompleted', status = 'completed'
		)) AS value
		FROM fasts WHERE endRank BETWEEN julianday(?1) - 1 AND julianday(?2) + 2 AND day BETWEEN ?1 AND ?2 GROUP BY day`,
};

export const fastsBetween = dailyLogQuery({ fasts: DAILY_FASTS });

/** The other fasts that one could overlap: the running one, and the first few to end after it starts. */
export function neighboursOf(id: string, start: Timestamp): Promise<Fast[]> {
	return fastTable.select(
		`WHERE id <> ?1 AND rowid IN (
			SELECT rowid FROM fasts WHERE status = 'active'
			UNION ALL
			SELECT * FROM (SELECT rowid FROM fasts WHERE endRank > julianday(?2) ORDER BY endRank LIMIT 50)
		)`,
		id,
		start,
	);
}
