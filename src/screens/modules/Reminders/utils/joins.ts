import { joinById, latestFirst, type Copies, type Renames, type Sides, type Stamped } from "@/utils/copies";
import { followRename, joinNames, type JoinedNames } from "@/utils/joinNames";
import { instantOf } from "@/utils/timestamps";
import { likeness, type TwinRule } from "@/utils/twins";
import type { Reminder, ReminderCategory } from "../types";

type Row = Stamped<Reminder>;
type Category = Stamped<ReminderCategory>;

const scheduleOf = ({ time, date, repeat, weekdays }: Reminder): string =>
	`${time} ${date ?? (repeat === "daily" ? "1234567" : [...weekdays].sort().join(""))}`;

/** There is only one check-in, whatever it is called. */
export const REMINDER_TWINS: TwinRule<Reminder> = {
	idOf: ({ id }) => id,
	likenessOf: (reminder) => (reminder.isCheckIn ? "check-in" : likeness(reminder.title, scheduleOf(reminder))),
};

/** One that was typed again has been due since the earlier of the two was set. */
function joinReminder(ours: Row, theirs: Row): Row {
	const [winner, loser] = latestFirst(ours, theirs);
	const wasDueBefore =
		ours.id !== theirs.id &&
		winner.enabled &&
		loser.enabled &&
		scheduleOf(winner) === scheduleOf(loser) &&
		winner.setAt !== null &&
		(loser.setAt === null || instantOf(loser.setAt) < instantOf(winner.setAt));
	const { setAt, earlierTimes } = wasDueBefore ? loser : winner;
	return { ...winner, id: ours.id, notificationIds: ours.notificationIds, setAt, earlierTimes };
}

export function joinReminders(
	{ ours, theirs }: Copies<Reminder>,
	twins: Renames,
	categories: JoinedNames<Category>,
): Row[] {
	const filed = new Map(theirs.map(({ id, categoryId }) => [id, [categoryId]]));
	return joinById<Row>(
		{
			ours: ours.map((row) => ({
				...row,
				categoryId: followRename(row.categoryId, row, filed.get(row.id) ?? [], categories),
			})),
			theirs: theirs.map((row) => ({ ...row, categoryId: categories.refiled.get(row.categoryId) ?? row.categoryId })),
		},
		joinReminder,
		twins,
	);
}

type Labels = { isBuiltIn: (id: string) => boolean; labelOf: (category: ReminderCategory) => string };

export function joinCategories(
	categories: Copies<ReminderCategory>,
	reminders: Sides<Reminder>,
	{ isBuiltIn, labelOf }: Labels,
): JoinedNames<Category> {
	const isAsBuilt = ({ id, isRenamed }: Category): boolean => isBuiltIn(id) && !isRenamed;

	function heldBy(own: Reminder[], other: Reminder[]): string[] {
		const shared = new Set(other.map(({ id }) => id));
		return own.flatMap(({ id, categoryId }) => (isBuiltIn(categoryId) && !shared.has(id) ? categoryId : []));
	}

	// A built-in one is only a default until it is used or renamed, so it goes if the other side has removed it.
	const wanted = (side: keyof typeof categories, other: Category[]): Category[] =>
		categories[side].filter(
			(row) =>
				!isAsBuilt(row) ||
				other.some(({ id }) => id === row.id) ||
				reminders[side].some(({ categoryId }) => categoryId === row.id),
		);

	return joinNames(
		{ ours: wanted("ours", categories.theirs), theirs: wanted("theirs", categories.ours) },
		{
			namesOf: (row) => [labelOf(row), row.name],
			isAsBuilt,
			held: { ours: heldBy(reminders.ours, reminders.theirs), theirs: heldBy(reminders.theirs, reminders.ours) },
			ownCopy: (row, id) => ({ ...row, id, name: labelOf(row), isRenamed: true }),
		},
	);
}
