import { askScope, askToDelete, dismissToastAbout, offerUndo, tellOfPassedAlert, tellPlace } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import type { Zone } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import type { Scope } from "@/utils/repeats";
import { dayOf, instantOf, stampNow } from "@/utils/timestamps";
import type { CalendarEvent, EventFields } from "./types";
import { occurrenceOf } from "./utils/occurrences";
import { ringsAt } from "./utils/ringings";
import { isRescheduled, type Edit } from "./utils/saving";
import { nextDay } from "./utils/schedule";
import { isRepeating, seriesIdOf, type Target } from "./utils/series";
import { addEvent, removeOccurrence, saveOccurrence } from "./writes";

/** One occurrence has no rule or last day of its own, so a change to those is for the later ones too. */
function askSaveScope({ shown, edited }: Edit): Promise<Scope | undefined> {
	const isEnding = !isRepeating(edited);
	return askScope({
		title: t("events.saveWhich"),
		message: isEnding ? t("events.endsRepeat") : undefined,
		scopes: edited.repeat !== shown.repeat || edited.lastDay !== shown.lastDay ? ["later"] : undefined,
		isDestructive: isEnding,
	});
}

/** A repeat's first day need not be the one that was typed: weekdays that are set for a weekend start on the Monday. */
function tellOf(event: CalendarEvent, zone: Zone, hasMoved: boolean): void {
	const now = stampNow();
	const first = occurrenceOf(event, nextDay(event, event.firstDay) ?? event.firstDay, zone);
	if (hasMoved) tellPlace(showNearDay(dayOf(first.start), dayOf(now)));
	const isHistory = isRepeating(event) && dayOf(first.start) < dayOf(now);
	if (!isHistory && (ringsAt(first, zone) ?? Infinity) <= instantOf(now)) tellOfPassedAlert();
}

export async function addAndTell(fields: EventFields, zone: Zone): Promise<void> {
	tellOf(await addEvent(fields, zone), zone, true);
}

/** Resolves to false if the user calls it off. */
export async function saveAndTell(target: Target, edit: Edit): Promise<void | false> {
	const changed = changedFields(edit.edited, edit.shown);
	if (isRepeating(target.event) && !hasAny(changed)) return;
	const scope = isRepeating(target.event) ? await askSaveScope(edit) : "one";
	if (!scope) return false;

	const saved = await saveOccurrence(target, edit, scope);
	// An Undo from before would take this edit with it.
	dismissToastAbout(seriesIdOf(target.event));
	if (isRescheduled(edit) || "alert" in changed) tellOf(saved, target.zone, isRescheduled(edit));
}

/** Resolves to false if the user calls it off. */
export async function deleteWithUndo(target: Target): Promise<void | false> {
	const { event } = target;
	const scope = isRepeating(event)
		? await askScope({ title: t("events.deleteWhich"), isDestructive: true })
		: (await askToDelete(t("events.deleteTitle"), event.title)) && "one";
	if (!scope) return false;
	const undo = await removeOccurrence(target, scope);
	offerUndo({ about: seriesIdOf(event), message: t("events.deleted", { title: event.title }) }, undo);
}
