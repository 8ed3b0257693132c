import type { Instant } from "@/types/time";
import type { Handle } from "../handle";

const TABLES =
	`settings pastGoals moodTags moodEntries moodDrafts sleepEntries activityEntries weightEntries waterEntries
	tasks taskSkips taskMoves events weeklyGoals fastProtocols fasts
	reminderCategories reminders reminderTicks reminderSnoozes`.split(/\s+/);

const STAMP = "changedAt INTEGER NOT NULL DEFAULT 0";

/** Each row says when the user last changed it, so that a restore can tell the later of two copies. */
export const CHANGE_STAMPS = `
	${TABLES.map((table) => `ALTER TABLE ${table} ADD COLUMN ${STAMP};`).join("\n")}

	-- One row for each setting that was changed. The row 'earlier' stands for all that was changed before this format.
	CREATE TABLE settingChanges (id TEXT PRIMARY KEY, ${STAMP}) STRICT;

	CREATE TABLE chosenProtocol (id TEXT PRIMARY KEY CHECK (id = 'chosen'), protocolId TEXT NOT NULL, ${STAMP}) STRICT;
	INSERT INTO chosenProtocol (id, protocolId) SELECT 'chosen', protocolId FROM fasts ORDER BY startRank DESC LIMIT 1;

	-- Two ids that a restore found to be one routine.
	CREATE TABLE twins (id TEXT PRIMARY KEY, oneId TEXT NOT NULL, otherId TEXT NOT NULL, ${STAMP}) STRICT;

	-- Whatever has one of these rows once had all that was in that backup.
	CREATE TABLE backupMarks (id TEXT PRIMARY KEY, ${STAMP}) STRICT;

	-- An open task's last change may have been to untick it.
	ALTER TABLE tasks ADD COLUMN lastTickAt TEXT;
	UPDATE tasks SET lastTickAt = coalesce(doneAt, updatedAt) WHERE done OR NOT missed AND updatedAt <> createdAt;
`;

/** The columns that tell when the user did something. A due date or an event's start does not. */
const TIMES = {
	moodEntries: ["at"],
	sleepEntries: ["wakeTime"],
	activityEntries: ["date"],
	weightEntries: ["date"],
	waterEntries: ["at"],
	tasks: ["updatedAt", "doneAt"],
	fasts: ["start", "end"],
	reminders: ["setAt"],
	reminderTicks: ["at"],
};

/** The rest of that step, since it needs the clock. Rows take the newest time in their database that is not still to come. */
export async function stampEarlierRows({ exec, rows }: Handle): Promise<void> {
	const times = Object.entries(TIMES).flatMap(([table, columns]) =>
		columns.map((column) => `SELECT round(unixepoch(${column}, 'subsec') * 1000) AS at FROM ${table}`),
	);
	const [newest] = await rows<{ at: Instant | null }>(
		`SELECT max(at) AS at FROM (${times.join(" UNION ALL ")}) WHERE at <= ?`,
		[Date.now()],
	);
	if (!newest?.at) return;

	await exec(`
		INSERT INTO settingChanges VALUES ('earlier', ${newest.at});
		${[...TABLES, "chosenProtocol"].map((table) => `UPDATE ${table} SET changedAt = ${newest.at};`).join("")}
	`);
}
