/**
 * How a table of `backup` joins the phone's, in `main`. Whatever its rule, a row stays out if the phone has its id or
 * another of its unique keys, or if its parent stayed out. All rules are applied before the first row is added.
 */
export type Rule = {
	/** Run first. */
	before?: string;
	/** A row, `theirs`, for which this holds stays out too. */
	unless?: string;
	/** Run for each new row, ?1, whose name is that of a row of the phone's, ?2. */
	ifNamesake?: string[];
	/** Picks the rows whose names count. */
	named?: string;
};

const BY_KEYS: Rule = {};

const UNTOUCHED_CATEGORY = `id GLOB '00000000-0000-4000-8000-*' AND NOT isRenamed
	AND id NOT IN (SELECT categoryId FROM main.reminders)`;

const retagged = (ids: string): string => `replace(${ids}, json_quote(?1), json_quote(?2))`;

export const isTagInUse = (id: string): string =>
	`EXISTS (SELECT 1 FROM main.moodEntries WHERE instr(tagIds, json_quote(${id})))`;

/** Every table but `settings` and `pastGoals`, which mergeSettings has. Parents stand before their children. */
export const RULES: Record<string, Rule> = {
	moodTags: {
		// A starter, whose id is a word and no UUID, is not renamed or removed under moods that the phone has.
		unless: `id NOT IN (SELECT id FROM main.moodTags) AND length(id) < 36 AND ${isTagInUse("theirs.id")}`,
		ifNamesake: [
			`UPDATE backup.moodEntries SET tagIds = ${retagged("tagIds")} WHERE instr(tagIds, json_quote(?1))`,
			`UPDATE backup.moodDrafts SET draft = json_replace(draft, '$.tagIds', json(${retagged("draft -> 'tagIds'")}))`,
			"DELETE FROM backup.moodTags WHERE id = ?1",
		],
	},
	moodEntries: BY_KEYS,
	// It would offer an old edit over the phone's entry.
	moodDrafts: { unless: "id IN (SELECT id FROM main.moodEntries)" },
	sleepEntries: BY_KEYS,
	activityEntries: BY_KEYS,
	weightEntries: BY_KEYS,
	waterEntries: BY_KEYS,

	// A repeat has one occurrence a day, and its open one is its last. A unique index allows only one that is open.
	tasks: {
		unless: `seriesId IS NOT NULL AND EXISTS (
			SELECT 1 FROM main.tasks WHERE seriesId = theirs.seriesId
				AND dueDate BETWEEN theirs.dueDate AND iif(theirs.done OR theirs.missed, theirs.dueDate, '9999')
		)`,
	},
	weeklyGoals: {
		unless: "EXISTS (SELECT 1 FROM main.weeklyGoals WHERE seriesId = theirs.seriesId AND weekStart = theirs.weekStart)",
	},
	// A repeat's rows share out its days. One is added only if the phone's rows of that repeat hold no day beyond what
	// they hold in the backup, or a day would show twice.
	events: {
		unless: `coalesce(seriesId, id) IN (
			SELECT coalesce(ours.seriesId, ours.id) FROM main.events AS ours LEFT JOIN backup.events AS twin USING (id)
			WHERE twin.id IS NULL
				OR coalesce(twin.lastDay, '9999') < coalesce(ours.lastDay, '9999')
				OR EXISTS (SELECT 1 FROM json_each(twin.skipped) WHERE NOT instr(ours.skipped, value))
		)`,
	},

	// A fast carries its protocol's name and hours, so a namesake can be hidden with nothing lost.
	fastProtocols: {
		named: "NOT hidden",
		ifNamesake: ["UPDATE backup.fastProtocols SET hidden = 1 WHERE id = ?1 AND NOT builtIn"],
	},
	// A running fast overlaps all that ends after its start. Fasts that only touch do not overlap.
	fasts: {
		unless: `coalesce(endRank, 1e9) > (SELECT startRank FROM main.fasts WHERE status = 'active')
			OR coalesce(endRank, 1e9) >
				(SELECT startRank FROM main.fasts WHERE endRank > theirs.startRank ORDER BY endRank LIMIT 1)`,
	},

	reminderCategories: {
		// The built-in ones are defaults until they are used or renamed. If the backup changed any, its own take their place.
		before: `DELETE FROM main.reminderCategories WHERE ${UNTOUCHED_CATEGORY} AND EXISTS (
			SELECT 1 FROM main.reminderCategories
			WHERE ${UNTOUCHED_CATEGORY} AND id NOT IN (SELECT id FROM backup.reminderCategories WHERE NOT isRenamed)
		)`,
		ifNamesake: [
			"UPDATE backup.reminders SET categoryId = ?2 WHERE categoryId = ?1",
			"DELETE FROM backup.reminderCategories WHERE id = ?1",
		],
	},
	reminders: {
		before: "UPDATE backup.reminders SET notificationIds = '[]'",
		unless: "isCheckIn AND EXISTS (SELECT 1 FROM main.reminders WHERE isCheckIn)",
	},
	reminderTicks: BY_KEYS,
	reminderSnoozes: { unless: "id IN (SELECT id FROM main.reminders)" },
};
