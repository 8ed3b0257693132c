import { commit, type Dated, type Table } from "@/database";
import { t } from "@/i18n";
import type { Day, Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { dayOf, isSmallHour, timeOf } from "@/utils/timestamps";
import type { Toast } from "./toasts";
import { addWithUndo, attempt, offerUndo } from "./writes";

type Timed = Dated & { at: Timestamp };

/** `addWithUndo` for an entry made just now. In the small hours its toast also offers to count it for the day that was ending. */
export function addEntryWithUndo<Entry extends Timed>(
	table: Table<Entry>,
	entry: Entry,
	{ message, actions = [] }: Toast,
): Promise<void> {
	const { id, date, at } = entry;
	const moveTo = (day: Day): Promise<void> => commit(table.update("date = ? WHERE id = ? AND at = ?", day, id, at));

	async function countForYesterday(): Promise<void> {
		await moveTo(shiftDay(date, -1));
		offerUndo({ about: id, message: t("entries.countedForYesterday"), actions }, () => moveTo(date));
	}

	const offer = {
		label: t("entries.countForYesterday"),
		run: () => attempt(countForYesterday),
		testID: "count-for-yesterday",
	};
	const isOffered = date === dayOf(at) && isSmallHour(timeOf(at));
	return addWithUndo(table, entry, { message, actions: isOffered ? [...actions, offer] : actions });
}
