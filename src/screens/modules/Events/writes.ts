import { commit, newId, type Change } from "@/database";
import type { Zone } from "@/types/time";
import { changedFields, hasAny } from "@/utils/changedFields";
import type { Scope } from "@/utils/repeats";
import { eventTable, partsOf } from "./database";
import type { CalendarEvent, EventFields } from "./types";
import { afterSaving, type Edit } from "./utils/saving";
import { afterDeleting, newEvent, seriesIdOf, type Target } from "./utils/series";

/** A restore joins the days that were left out on either side, so leaving one out does not make the rest of a repeat newer. */
const isEdit = ({ skipped, ...fields }: CalendarEvent, from?: CalendarEvent): boolean =>
	!from || hasAny(changedFields<CalendarEvent>(fields, from));

const replacing = (before: CalendarEvent[], after: CalendarEvent[]): Change[] =>
	eventTable.replace(before, after, isEdit);

/** The occurrence in its series as that is stored now. A form that outlived its record has what it last was. */
async function reread({ event: known, day, zone }: Target): Promise<{ target: Target; stored: CalendarEvent[] }> {
	const stored = await partsOf(seriesIdOf(known));
	const event = stored.find(({ id }) => id === known.id) ?? known;
	return { stored, target: { event, day, zone, parts: stored.includes(event) ? stored : [...stored, event] } };
}

export async function addEvent(fields: EventFields, zone: Zone): Promise<CalendarEvent> {
	const event = newEvent(newId(), fields, zone);
	await commit(eventTable.put(event));
	return event;
}

/** Gives the record that holds what was saved. */
export function saveOccurrence(shown: Target, edit: Edit, scope: Scope): Promise<CalendarEvent> {
	return commit(async () => {
		const { target, stored } = await reread(shown);
		const { parts, event } = afterSaving(target, edit, scope, newId);
		return { changes: replacing(stored, parts), result: event };
	});
}

/** Gives the write that puts the whole series back as it was. */
export function removeOccurrence(shown: Target, scope: Scope): Promise<() => Promise<void>> {
	return commit(async () => {
		const { target, stored } = await reread(shown);
		const left = afterDeleting(target, scope);
		return { changes: replacing(stored, left), result: () => commit(replacing(left, stored)) };
	});
}
