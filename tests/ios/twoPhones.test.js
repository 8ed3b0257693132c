import fs from "node:fs";
import { onCommit } from "@/database";
import { dismissAllToasts } from "@/hooks";
import { snapshot } from "@/screens/backup/snapshot";
import { eventTable } from "@/screens/modules/Events/database";
import { occurrencesOn } from "@/screens/modules/Events/utils/occurrences";
import { loadMoodTags, tagNamesOf } from "@/screens/modules/Mood";
import { ALL_RECORDS } from "@/screens/records";
import { HOUR } from "@/utils/timestamps";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { withFile } from "../support/generatedLives";
import { openNewFile, rest, restore, returnAt, today, withPhone } from "../support/headlessPhone";
import { sqlite } from "../support/nodeSqlite";
import { AREAS, stepsOf, take } from "../support/phoneSteps";
import { fc, longRuns } from "../support/property";
import { dayFrom } from "../support/rows";

const stored = () => dump(sqlite.database);
const lower = (text) => text.toLowerCase();
const isOpen = ({ done, missed }) => !done && !missed;

async function pickUp(bytes) {
	dismissAllToasts();
	await openNewFile(bytes && ((file) => fs.writeFileSync(file, bytes)));
	await rest();
}

/** Two phones that share a past, which may be empty, and then live through the same days apart. Gives their backups. */
async function partWays([past, first, second]) {
	await take(past);
	const [shared, partedAt] = [await snapshot(), Date.now()];
	await take(first);
	const [one, endOfFirst] = [await snapshot(), Date.now()];
	jest.setSystemTime(partedAt + 1000);
	await pickUp(shared);
	await returnAt(Date.now());
	await take(second);
	const other = await snapshot();
	await returnAt(Math.max(endOfFirst, Date.now()) + HOUR);
	return { shared, one, other };
}

/** Gives the phone just after the restore's own transaction too, before the routine has caught up. */
async function restoreAndRest(bytes) {
	let committed;
	const stop = onCommit(() => void (committed ??= stored()));
	const outcome = await restore(bytes);
	stop();
	await rest();
	return { ...outcome, committed };
}

/** What the owner can see of their life, without the ids of what was typed twice. */
async function seenLife() {
	const rows = stored();
	const [tags, events] = [await loadMoodTags(), await eventTable.select("")];
	const reminderOf = (id) => rows.reminders.flatMap((row) => (row.id === id ? `${lower(row.title)} ${row.time}` : []));
	const days = Array.from({ length: 60 }, (_, count) => dayFrom(today(), count - 45));
	const lists = {
		moods: rows.moodEntries.map(({ id, score, note }) => [id, score, note]),
		tags:
			tags.length > 0
				? rows.moodEntries.map(({ id, tagIds }) => [id, tagNamesOf(JSON.parse(tagIds), tags).length])
				: [],
		entries: [...rows.waterEntries, ...rows.weightEntries, ...rows.fasts],
		settings: [{ ...rows.settings[0], changedAt: 0 }],
		reminders: rows.reminders.map(({ id }) => reminderOf(id)),
		doses: rows.reminderTicks.map(({ reminderId, date }) => [reminderOf(reminderId), date]),
		ticks: rows.tasks.flatMap(({ done, title, dueDate }) => (done ? [[lower(title), dueDate]] : [])),
		repeats: [
			...new Map(
				rows.tasks.filter((task) => isOpen(task) && task.seriesId).map((task) => [task.seriesId, lower(task.title)]),
			).values(),
		],
		counts: rows.weeklyGoals.flatMap(({ title, weekStart, progress }) =>
			progress ? [[lower(title), weekStart, progress]] : [],
		),
		events: days.flatMap((day) =>
			occurrencesOn(events, day, device.zone).map(({ event, start }) => [lower(event.title), start]),
		),
	};
	return Object.fromEntries(
		Object.entries(lists).map(([name, list]) => [name, list.map((item) => JSON.stringify(item)).sort()]),
	);
}

function expectCountsToBeWhatChanged(before, after, { added, updated, joined }) {
	for (const { table, countedAs: kind } of ALL_RECORDS.filter(({ countedAs }) => countedAs)) {
		const contents = (rows) => new Map(rows[table.name].map(({ changedAt, ...row }) => [row.id, JSON.stringify(row)]));
		const [was, is] = [contents(before), contents(after)];
		const changed = [...was].filter(([id, row]) => is.get(id) !== row).length;

		expect([kind, added[kind] ?? 0]).toEqual([kind, Math.max(is.size - was.size, 0)]);
		expect(changed - (updated[kind] ?? 0)).toBeGreaterThanOrEqual(0);
		expect(changed - (updated[kind] ?? 0)).toBeLessThanOrEqual(joined[kind] ?? 0);
	}
}

function expectNothingLost(phone, backup, after) {
	const texts = JSON.stringify([after.moodEntries, after.moodDrafts]);
	for (const { note } of phone.moodEntries) expect(texts).toContain(note ?? "");

	for (const [side, other] of [
		[phone, backup],
		[backup, phone],
	]) {
		for (const table of ["moodEntries", "waterEntries"]) {
			expect(after[table].map(({ id }) => id)).toEqual(expect.arrayContaining(side[table].map(({ id }) => id)));
		}
		for (const table of ["weightEntries", "reminderTicks"]) {
			expect(after[table].map(({ date }) => date)).toEqual(expect.arrayContaining(side[table].map(({ date }) => date)));
		}
		// Only a phone that had a tick can take it back.
		const ticks = side.tasks.filter(
			({ done, id }) => done && !other.tasks.some((task) => task.id === id && !task.done && task.lastTickAt),
		);
		const titlesDone = (tasks) => tasks.flatMap(({ done, title }) => (done ? lower(title) : []));
		const mayBeUnticked = other.tasks.some((task) => !task.done && task.lastTickAt);
		if (!mayBeUnticked) expect(titlesDone(after.tasks)).toEqual(expect.arrayContaining(titlesDone(ticks)));
	}
}

/** Neither phone's routine is there more often than on the phone that had it most. */
function expectEachOnce(phone, backup, after) {
	const times = (rows, { title, time }) =>
		rows.reminders.filter((row) => lower(row.title) === lower(title) && row.time === time);
	const ringing = device.notifier.pending().filter(({ id }) => id.startsWith("reminder:"));
	const isShared = ({ id }) => [phone, backup].every((side) => side.reminders.some((row) => row.id === id));

	for (const reminder of after.reminders) {
		expect(times(after, reminder)).toHaveLength(
			Math.max(...[phone, backup].map((side) => times(side, reminder).filter((row) => !isShared(row)).length)) +
				times(after, reminder).filter(isShared).length,
		);
	}
	expect(new Set(ringing.map(({ subject }) => subject.id)).size).toBe(
		after.reminders.filter(({ enabled }) => enabled).length,
	);
	const weeks = after.weeklyGoals.flatMap(({ seriesId, weekStart }) => (seriesId ? seriesId + weekStart : []));
	expect(weeks).toEqual([...new Set(weeks)]);
}

async function expectNoEventTwice() {
	const events = await eventTable.select("");
	for (let count = -30; count < 14; count++) {
		const series = occurrencesOn(events, dayFrom(today(), count), device.zone).map(
			({ event }) => event.seriesId ?? event.id,
		);
		expect(series).toEqual([...new Set(series)]);
	}
}

describe.each(Object.keys(AREAS))("two phones that part ways, in their %s", (area) => {
	const holdsFor = (check) =>
		fc.assert(
			fc.asyncProperty(fc.tuple(fc.oneof(fc.constant([]), stepsOf(area)), stepsOf(area), stepsOf(area)), (lives) =>
				withPhone({}, async () => void (await check(await partWays(lives)))),
			),
			longRuns(8),
		);

	test(
		"a restore does what its trial said, loses nothing, and changes nothing the second time",
		() =>
			holdsFor(async ({ one }) => {
				const before = stored();
				const { trial, report, committed } = await restoreAndRest(one);
				const after = stored();
				expect(report).toEqual(trial);
				expectCountsToBeWhatChanged(before, committed, report.counts);
				expectNothingLost(before, withFile(one, dump), after);
				expectEachOnce(before, withFile(one, dump), after);
				await expectNoEventTwice();

				const again = await restoreAndRest(one);
				expect(stored()).toEqual(after);
				expect(again.report).toEqual({
					counts: { added: {}, updated: {}, joined: {}, leftOut: expect.anything() },
					starts: [],
				});
			}),
		900_000,
	);

	test(
		"two backups give the same life in either order",
		() =>
			holdsFor(async ({ shared, one, other }) => {
				async function lifeFrom(...backups) {
					await pickUp();
					for (const backup of backups) await restoreAndRest(backup);
					return seenLife();
				}
				expect(await lifeFrom(shared, one)).toEqual(await lifeFrom(one, shared));
				expect(await lifeFrom(one, other)).toEqual(await lifeFrom(other, one));
			}),
		900_000,
	);
});
