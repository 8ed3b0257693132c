// Small made-up databases whose ids, days and names come from so few choices that any two collide in every way.
import { MIGRATIONS } from "@/database/migrations";
import { fc } from "./property";
import { CATEGORIES, dayFrom, SIXTEEN_EIGHT, stamp, TODAY, wallsOf } from "./rows";
import { bytesOf, openScratch } from "./scratchDatabases";

const { constantFrom: oneOf, integer, record } = fc;
const uuid = (number) => `11111111-0000-4000-8000-00000000000${number}`;

const id = integer({ min: 0, max: 5 }).map(uuid);
const day = integer({ min: -6, max: 0 }).map((count) => dayFrom(TODAY, count));
const moment = fc.tuple(day, oneOf("06:00", "12:00", "20:00")).map(([date, time]) => stamp(date, time));
const flag = oneOf(0, 1);
const maybe = (value) => fc.option(value, { freq: 2 });
const text = oneOf("Walk", `it's "quoted"; DROP TABLE tasks; --`, "=1+1\r\n☕ %{x} \\u0000", "work", "007");
const name = oneOf("Reunião", "REUNIÃO", "Garden", "garden", "Medicine", "Work");
const tagId = oneOf("work", "rest", uuid(0), uuid(1), uuid(2));
const categoryId = oneOf(...CATEGORIES, uuid(0), uuid(1), uuid(2));
const tagIds = fc.uniqueArray(tagId, { maxLength: 2 });
const alert = oneOf(null, 10);
const goals = {
	waterGoalMl: oneOf(2000, 2500, 3000),
	sleepGoalH: oneOf(8, 7.5),
	activityGoalMin: oneOf(30, 45),
	targetKg: oneOf(null, 70.307),
};
const units = oneOf("metric", "imperial");
const shaped = (fields, shape) => record(fields).map((row) => ({ ...row, ...shape(row) }));
const hoursAfter = (start, hours) =>
	new Date(Date.parse(start) + (hours - 3) * 3_600_000).toISOString().replace("Z", "-03:00");

const draftOf = (fields) =>
	JSON.stringify({
		score: null,
		note: "",
		at: { date: TODAY, time: "09:00", original: stamp(TODAY, "09:00") },
		...fields,
	});

/** One row of each table. Parents stand before their children. */
const UNSTAMPED = {
	settings: record({
		id: oneOf("settings"),
		...goals,
		weekStart: oneOf("mon", "sun"),
		units,
		tracksSleep: flag,
		tracksActivity: flag,
		tracksWeight: flag,
		tracksWater: flag,
		tracksFasting: flag,
		tracksScore: flag,
	}),
	pastGoals: record({ id: day, ...goals }),
	moodTags: record({ id: tagId, name: fc.option(name.filter((text) => text !== "Work")) }),
	moodEntries: record({
		id,
		date: day,
		at: moment,
		isTimeKnown: flag,
		score: oneOf(1, 5),
		note: maybe(text),
		tagIds: tagIds.map(JSON.stringify),
	}),
	moodDrafts: record({ id, note: text, tagIds }).map((fields) => ({ id: fields.id, draft: draftOf(fields) })),
	sleepEntries: record({
		id,
		date: day,
		bedtime: moment,
		wakeTime: moment,
		quality: oneOf(2, 4),
		durationMin: oneOf(420),
	}),
	activityEntries: record({ id, date: day, type: oneOf("run"), minutes: oneOf(20, 40), steps: oneOf(null, 900) }),
	weightEntries: record({ id, date: day, kg: oneOf(72.4, 72.711, 70), units }),
	waterEntries: record({ id, date: day, at: moment, ml: oneOf(250, 500), units }),
	tasks: shaped(
		{
			id,
			title: text,
			notes: maybe(text),
			dueDate: day,
			dueTime: oneOf(null, "09:00"),
			priority: oneOf("high", "low"),
			doneAt: maybe(moment),
			lastTickAt: maybe(moment),
			steps: oneOf("[]", '[{"id":1,"text":"Eggs","done":true}]'),
			createdAt: moment,
			updatedAt: moment,
			seriesId: oneOf(null, uuid(0), uuid(0)),
			missed: flag,
			followsMiss: flag,
			alert,
		},
		({ doneAt, seriesId, dueDate, missed }) => ({
			done: doneAt ? 1 : 0,
			missed: seriesId && !doneAt ? missed : 0,
			repeat: seriesId ? "daily" : "none",
			anchor: seriesId && dueDate,
			standsFor: seriesId && dueDate,
			isFolded: 0,
			owedBefore: "[]",
		}),
	),
	taskSkips: shaped({ seriesId: oneOf(uuid(0)), date: day }, ({ seriesId, date }) => ({ id: `${seriesId} ${date}` })),
	taskMoves: record({ id, taskId: id, seriesId: oneOf(null, uuid(0)), date: day, wasDone: flag }),
	weeklyGoals: shaped(
		{
			id,
			title: text,
			weekStart: oneOf("2026-12-28", "2027-01-04"),
			target: oneOf(3),
			progress: oneOf(0, 2),
			unit: oneOf(null, "km"),
			seriesId: oneOf(null, uuid(0), uuid(0)),
			carried: flag,
		},
		({ seriesId }) => ({ everyWeek: seriesId ? 1 : 0 }),
	),
	events: shaped(
		{
			id,
			title: text,
			start: moment,
			allDay: flag,
			repeat: oneOf("none", "daily"),
			notes: maybe(text),
			zone: oneOf("America/Sao_Paulo", "Asia/Tokyo"),
			alert,
			lastDay: maybe(day),
			anchor: maybe(day),
			skipped: fc.uniqueArray(day, { maxLength: 1 }).map(JSON.stringify),
			seriesId: oneOf(null, uuid(0)),
			repeatId: oneOf(null, uuid(0)),
			standsFor: maybe(day),
		},
		({ start }) => ({ end: hoursAfter(start, 1), ...wallsOf(start, hoursAfter(start, 1)) }),
	),
	fastProtocols: record({ id, name, fastHours: oneOf(13.5), builtIn: oneOf(0), hidden: flag }),
	fasts: shaped(
		{
			id,
			protocolId: fc.oneof(oneOf(SIXTEEN_EIGHT), id),
			protocolName: name,
			targetHours: oneOf(16),
			start: moment,
			end: oneOf(null, 6, 16, 40),
		},
		({ start, end }) => ({ end: end && hoursAfter(start, end), status: end ? "completed" : "active" }),
	),
	reminderCategories: record({ id: categoryId, name, color: oneOf("#8E4EC6"), isRenamed: oneOf(1) }),
	reminders: record({
		id,
		title: text,
		time: oneOf("08:00"),
		date: oneOf(null),
		repeat: oneOf("daily", "custom"),
		weekdays: oneOf("[1,7]"),
		categoryId,
		enabled: flag,
		notificationIds: oneOf("[]", '["of the old phone"]'),
		setAt: maybe(moment),
		earlierTimes: oneOf("{}", `{"${TODAY}":"07:00"}`),
		isCheckIn: flag,
	}),
	reminderTicks: record({ id, reminderId: id, date: day, at: moment, moodId: maybe(id) }),
	reminderSnoozes: record({ id, date: day, until: oneOf(1_799_254_800_000) }),
	moodImports: record({
		id,
		at: moment,
		count: oneOf(1),
		tagIds: tagIds.map(JSON.stringify),
		entryIds: id.map((one) => JSON.stringify([one])),
	}),
	settingChanges: record({ id: oneOf("waterGoalMl", "units") }),
	chosenProtocol: record({ id: oneOf("chosen"), protocolId: oneOf(SIXTEEN_EIGHT) }),
	twins: shaped({ oneId: oneOf(uuid(0)), otherId: oneOf(uuid(1), uuid(2)) }, ({ oneId, otherId }) => ({
		id: `${oneId} ${otherId}`,
	})),
	backupMarks: record({ id }),
};

export const ROWS = Object.fromEntries(
	Object.entries(UNSTAMPED).map(([table, row]) => [
		table,
		fc.tuple(row, moment).map(([fields, at]) => ({ ...fields, changedAt: Date.parse(at) })),
	]),
);

/** Rows that the app never lets stand together, though no constraint forbids them. Each query finds such a pair. */
const pairs = (table, condition) => `SELECT a.id FROM ${table} a JOIN ${table} b ON a.id < b.id WHERE ${condition}`;
const SAME_NAME = "fold(a.name) = fold(b.name)";
export const CLASHES = {
	moodTags: pairs("moodTags", SAME_NAME),
	reminderCategories: pairs("reminderCategories", SAME_NAME),
	fastProtocols: pairs("fastProtocols", `NOT a.hidden AND NOT b.hidden AND ${SAME_NAME}`),
	fasts: pairs("fasts", "a.startRank < coalesce(b.endRank, 1e9) AND b.startRank < coalesce(a.endRank, 1e9)"),
	tasks: pairs("tasks", "a.seriesId = b.seriesId AND a.standsFor = b.standsFor"),
	weeklyGoals: pairs("weeklyGoals", "a.seriesId = b.seriesId AND a.weekStart = b.weekStart"),
	reminders: pairs("reminders", "a.isCheckIn AND b.isCheckIn"),
};

/** Gives what `work` makes of a database file. Its SQL has `fold`, which ignores the case of any letter. */
export function withFile(bytes, work) {
	const database = openScratch(bytes);
	database.function("fold", (value) => value?.toLowerCase() ?? null);
	try {
		return work(database);
	} finally {
		database.close();
	}
}

/** A database file after `change`. */
export const changed = (bytes, change) =>
	withFile(bytes, (database) => {
		change(database);
		return bytesOf(database);
	});

export const EMPTY_APP = changed(undefined, (database) =>
	database.exec(`${MIGRATIONS.join("")} PRAGMA user_version = ${MIGRATIONS.length}`),
);

function addRows(database, { removedCategories = [], ...life }) {
	const isKept = (gone) => life.reminderCategories?.some((category) => category.id === gone);
	for (const gone of removedCategories)
		if (!isKept(gone)) database.prepare("DELETE FROM reminderCategories WHERE id = ?").run(gone);
	for (const [table, rows] of Object.entries(life)) {
		for (const row of rows) {
			const fields = Object.keys(row);
			const updates = fields.map((field) => `${field} = excluded.${field}`);
			database.exec("BEGIN");
			try {
				database
					.prepare(
						`INSERT INTO ${table} (${fields}) VALUES (${fields.map(() => "?")}) ON CONFLICT (id) DO UPDATE SET ${updates}`,
					)
					.run(...Object.values(row));
				database.exec(CLASHES[table] && database.prepare(CLASHES[table]).get() ? "ROLLBACK" : "COMMIT");
			} catch (error) {
				if (!/UNIQUE|FOREIGN KEY/.test(error.message)) throw error;
				database.exec("ROLLBACK");
			}
		}
	}
}

/** A database file of those rows that can stand together. */
export const fileOf = (life) => changed(EMPTY_APP, (database) => addRows(database, life));

export const life = record({
	removedCategories: fc.subarray(CATEGORIES, { maxLength: 1 }),
	...Object.fromEntries(Object.entries(ROWS).map(([table, row]) => [table, fc.array(row, { maxLength: 5 })])),
});
