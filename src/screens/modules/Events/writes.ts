import { commit, newId } from "@/database";
import { removeIfConfirmed } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { askDeleteScope, askSaveScope } from "./askScope";
import { eventTable, reviseSeries } from "./database";
import type { CalendarEvent } from "./types";
import { afterDeleting, afterSaving, changedFields, type Edit } from "./utils/series";

/** Saves an edit of the occurrence on `day`. Resolves to false if the user calls it off. */
export async function saveOccurrence(event: CalendarEvent, day: Day, edit: Edit): Promise<void | false> {
	if (event.repeat === "none") {
		// Given a repeat, an occurrence that was changed alone becomes a series of its own.
		const seriesId = edit.edited.repeat === "none" ? event.seriesId : null;
		return commit(eventTable.put({ ...event, ...edit.edited, zone: edit.zone, seriesId }, event));
	}
	if (Object.keys(changedFields(edit)).length === 0) return;
	const scope = await askSaveScope(edit.shown, edit.edited);
	return scope !== undefined && reviseSeries(event, (stored) => afterSaving({ ...stored, day }, edit, scope, newId));
}

/** Resolves to false if the user calls it off. */
export async function deleteOccurrence(event: CalendarEvent, day: Day): Promise<void | false> {
	if (event.repeat === "none") return removeIfConfirmed(t("events.deleteTitle"), eventTable.remove(event.id));
	const scope = await askDeleteScope();
	return scope !== undefined && reviseSeries(event, (stored) => afterDeleting({ ...stored, day }, scope));
}
