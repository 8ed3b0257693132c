import type { Day, Time, Timestamp } from "@/types/time";
import { daysBetween, isDay, shiftDay } from "@/utils/days";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { momentOf, readDay, readMoment, type Moment } from "@/utils/readMoment";
import { readRepeat, repeatDraftOf, type RepeatDraft } from "@/utils/readRepeat";
import { NOTE_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import { scheduledOnOrAfter } from "@/utils/repeats";
import { dayOf, HOUR, instantOf, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import type { EventFields, Occurrence } from "../types";
import { lastDayTouched } from "./occurrences";

export type DraftSpan = { start: Moment; end: Moment; allDay: boolean };

export type EventDraft = DraftSpan &
	Pick<EventFields, "title" | "alert"> & { repeat: RepeatDraft; lastDay: string; notes: string };

/** An hour long, from the next full hour on today and from noon on any other day. */
export function blankFields(date: Day, now: Timestamp): EventFields {
	const nextHour = stampAt(instantOf(stampOn(date, `${timeOf(now).slice(0, 2)}:00` as Time)) + HOUR);
	const start =
		date !== dayOf(now) ? stampOn(date, "12:00") : dayOf(nextHour) === date ? nextHour : stampOn(date, timeOf(now));
	const end = stampAt(instantOf(start) + HOUR);
	return { title: "", start, end, allDay: false, repeat: "none", lastDay: null, alert: null, notes: null };
}

/** The series' last day is shown as a day of the phone's zone, like the occurrence. */
export function fieldsOf({ event, day, start, end }: Occurrence, seriesLastDay: Day | null): EventFields {
	const { title, allDay, repeat, alert, notes } = event;
	const lastDay = repeat === "none" ? null : seriesLastDay && shiftDay(seriesLastDay, daysBetween(day, dayOf(start)));
	return { title, start, end, allDay, repeat, lastDay, alert, notes };
}

/** An all-day event holds hidden times, ready for when it stops being one. */
export function draftOf({ start, end, lastDay, notes, ...rest }: EventFields): EventDraft {
	const moment = (stamp: Timestamp, hidden: Time): Moment =>
		momentOf(rest.allDay ? stampOn(dayOf(stamp), hidden) : stamp);
	return {
		...rest,
		repeat: repeatDraftOf(rest.repeat),
		start: moment(start, "12:00"),
		end: moment(end, "13:00"),
		lastDay: lastDay ?? "",
		notes: notes ?? "",
	};
}

/** The end that keeps the length when the start moves. An end that is not after the start stays, to be refused. */
export function endAfterMove({ start, end, allDay }: DraftSpan, moved: Moment): Moment {
	if (allDay) {
		const isReadable = isDay(start.date) && isDay(end.date) && isDay(moved.date) && start.date <= end.date;
		return isReadable
			? { ...end, date: shiftDay(moved.date as Day, daysBetween(start.date as Day, end.date as Day)) }
			: end;
	}
	const [from, to, next] = [readMoment(start), readMoment(end), readMoment(moved)];
	if (from instanceof Problem || to instanceof Problem || next instanceof Problem) return end;
	const length = instantOf(to) - instantOf(from);
	return length > 0 ? momentOf(stampAt(instantOf(next) + length)) : end;
}

/** The end once All day is switched. Something shorter than a day becomes one day, even if it ran past midnight. */
export function endAfterSwitch({ start, end }: DraftSpan, allDay: boolean): Moment {
	const [from, to] = [readMoment(start), readMoment(end)];
	if (from instanceof Problem || to instanceof Problem) return end;
	const length = instantOf(to) - instantOf(from);
	if (!allDay) return length <= 0 && start.date === end.date ? { ...end, date: shiftDay(dayOf(to), 1) } : end;
	return { ...end, date: length > 0 && length < 24 * HOUR ? start.date : lastDayTouched({ start: from, end: to }) };
}

/** A last day that is still as `shown` passes, so that the final occurrence can be moved beyond it. */
export function checkEvent(draft: EventDraft, shown?: EventFields): Checked<EventFields> {
	const read = (moment: Moment, allDayTime: Time): Timestamp | Problem =>
		draft.allDay && isDay(moment.date) ? stampOn(moment.date, allDayTime) : readMoment(moment);
	const fields = checkAll({
		...draft,
		title: readText(draft.title, TITLE_LIMIT),
		notes: readOptionalText(draft.notes, NOTE_LIMIT),
		start: read(draft.start, "00:00"),
		end: read(draft.end, "23:59"),
		repeat: readRepeat(draft.repeat),
		lastDay: draft.repeat.choice === "none" || draft.lastDay === "" ? null : readDay(draft.lastDay),
	});
	return andThen(fields, (value) => {
		const { start, end, repeat, lastDay } = value;
		if (instantOf(end) <= instantOf(start)) return refuse("end", "endBeforeStart");
		const firstDay = scheduledOnOrAfter(repeat, dayOf(start), dayOf(start));
		const isTooEarly = lastDay && firstDay && lastDay < firstDay && lastDay !== shown?.lastDay;
		return isTooEarly ? refuse("lastDay", "lastDayTooEarly") : { value };
	});
}
