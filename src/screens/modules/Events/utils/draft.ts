import type { Day, Time, Timestamp } from "@/types/time";
import { isDay } from "@/utils/days";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { momentOf, readMoment, type Moment } from "@/utils/readMoment";
import { NOTE_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import { dayOf, HOUR, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { CalendarEvent } from "../types";
import { localStamp } from "./occurrences";

export type EventDraft = Omit<CalendarEvent, "start" | "end" | "notes"> & { start: Moment; end: Moment; notes: string };

/** An hour long, from the next full hour on today and from noon on any other day. */
export function newEventDraft(id: string, date: Day, now: Timestamp): EventDraft {
	const nextHour = stampAt(instantOf(stampOn(date, `${timeOf(now).slice(0, 2)}:00` as Time)) + HOUR);
	const start =
		date !== dayOf(now) ? stampOn(date, "12:00") : dayOf(nextHour) === date ? nextHour : stampOn(date, timeOf(now));
	const end = stampAt(instantOf(start) + HOUR);
	return { id, title: "", start: momentOf(start), end: momentOf(end), allDay: false, repeat: "none", notes: "" };
}

export function eventDraftOf(event: CalendarEvent): EventDraft {
	const moment = (stamp: Timestamp): Moment => {
		const local = localStamp(event, stamp);
		return momentOf(event.allDay ? stampOn(dayOf(local), timeOf(local)) : local);
	};
	return { ...event, start: moment(event.start), end: moment(event.end), notes: event.notes ?? "" };
}

export function checkEvent(draft: EventDraft): Checked<CalendarEvent> {
	const read = (moment: Moment, allDayTime: Time): Timestamp | Problem =>
		draft.allDay && isDay(moment.date) ? stampOn(moment.date, allDayTime) : readMoment(moment);
	const fields = checkAll({
		...draft,
		title: readText(draft.title, TITLE_LIMIT),
		notes: readOptionalText(draft.notes, NOTE_LIMIT),
		start: read(draft.start, "00:00"),
		end: read(draft.end, "23:59"),
	});
	return andThen(fields, (event) =>
		instantOf(event.end) > instantOf(event.start) ? { value: event } : refuse("end", "endBeforeStart"),
	);
}
