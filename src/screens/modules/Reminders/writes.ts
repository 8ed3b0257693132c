import { commit, type Change } from "@/database";
import { categoryNamed } from "./categories";
import { allCategories, categoryTable, reminderTable, snoozeTable, tickTable } from "./database";
import type { Reminder } from "./types";
import type { CheckedReminder } from "./utils/draft";

/** A reminder that is moved or switched loses its snooze, and a "once" that is set anew is meant to be done again. */
function resetting({ id, date, time, setAt }: Reminder, saved: Reminder | undefined): Change[] {
	if (!saved || setAt === saved.setAt) return [];
	const unticking = tickTable.change("DELETE FROM reminderTicks WHERE reminderId = ? AND date = ?", id, date);
	return [snoozeTable.remove(id), ...(saved.repeat === "once" && time !== saved.time ? [unticking] : [])];
}

export function saveReminder({ reminder, categoryName }: CheckedReminder, saved: Reminder | undefined): Promise<void> {
	return commit(async () => {
		const named = categoryName === null ? null : categoryNamed(await allCategories().load(), categoryName);
		return [
			...(named ? [categoryTable.put(named)] : []),
			reminderTable.put({ ...reminder, categoryId: named?.id ?? reminder.categoryId }, saved),
			...resetting(reminder, saved),
		];
	});
}
