import { commit } from "@/database";
import { addWithUndo } from "@/hooks";
import { t } from "@/i18n";
import { activityTable } from "./database";
import type { ActivityEntry } from "./types";
import { showActivity } from "./wording";

/** A new one adds to its day's total, so it says so and offers Undo. */
export function saveActivity(activity: ActivityEntry, from: ActivityEntry | undefined): Promise<void> {
	if (from) return commit(activityTable.put(activity, from));
	return addWithUndo(activityTable, activity, { message: t("entries.added", { amount: showActivity(activity) }) });
}
