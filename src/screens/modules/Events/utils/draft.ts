import type { Day, Time, Timestamp } from "@/types/time";
import { A_DAY } from "@/utils/alerts";
import { daysBetween, isDay, shiftDay } from "@/utils/days";
import { andThen, checkAll, Problem, refuse, type Checked } from "@/utils/problems";
import { readDay, readMoment, type Moment } from "@/utils/readMoment";
import { readRepeat, repeatDraftOf, type RepeatDraft } from "@/utils/readRepeat";
import { NOTE_LIMIT, readOptionalText, readText, TITLE_LIMIT } from "@/utils/readText";
import { scheduledOnOrAfter, shortestGap, type Repeating } from "@/utils/repeats";
import { dayOf, HOUR, instantOf, isTime, stampAt, stampOn, timeOf } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import type { EventFields, Timing } from "../types";
import { keepsDates, lastDayTouched, occurrenceOf } from "./occurrences";
import { isRescheduled } from "./saving";
import { spanOn, timingOf, wallMinutes } from "./schedule";
import { isRepeating, lastDayOfSeries, type Target } from "./series";

export type DraftSpan = { start: Moment; end: Moment; allDay: boolean };

export type EventDraft = DraftSpan &
	Pick<EventFields, "title" | "alert"> & { repeat: RepeatDraft; lastDay: string; notes: string };

/** An hour long, from the next full hour on today and from noon on any other day. */
export function blankFields(date: Day, now: Timestamp): EventFields {
	const nextHour = stampAt(instantOf(stampOn(date, `${timeOf(now).slice(0, 2)}:00` as Time)) + HOUR);
	const start =
		date !== dayOf(now) ? stampOn(date, "12:00") : dayOf(nextHour) === date ? nextHour : stampOn(date, timeOf(now));
	const end = stampAt(instantOf(start) + HOUR);
	return {
		title: "",
		start,
		end,
		...timingOf({ start, end }),
		allDay: false,
		repeat: "none",
		lastDay: null,
		alert: null,
		notes: null,
	};
}

/** A repeat in its own zone shows its own wall times, also on the night when the clocks skip one. */
export function fieldsOf({ event, day, parts, zone }: Target): EventFields {
	const { title, allDay, repeat, alert, notes, startTime, endTime, nights } = event;
	const { start, end } = occurrenceOf(event, day, zone);
	const timing =
		isRepeating(event) && keepsDates(event, zone)
			? { firstDay: day, startTime, endTime, nights }
			: timingOf({ start, end });
	const lastDay = isRepeating(event) ? lastDayOfSeries(parts, zone) : null;
	return { title, start, end, ...timing, allDay, repeat, lastDay, alert, notes };
}

/** An all-day event holds hidden times, ready for when it stops being one. */
export function draftOf(fields: EventFields): EventDraft {
	const { title, allDay, alert, firstDay } = fields;
	return {
		title,
		allDay,
		alert,
		repeat: repeatDraftOf(fields.repeat),
		start: { date: firstDay, time: allDay ? "12:00" : fields.startTime, original: fields.start },
		end: { date: shiftDay(firstDay, fields.nights), time: allDay ? "13:00" : fields.endTime, original: fields.end },
		lastDay: fields.lastDay ?? "",
		notes: fields.notes ?? "",
	};
}

/** The end that keeps the length on the clock when the start moves. One that is not after the start stays, to be refused. */
export function endAfterMove({ start, end, allDay }: DraftSpan, moved: Moment): Moment {
	if (![start, end, moved].every(({ date, time }) => isDay(date) && (allDay || isTime(time)))) return end;
	const wallOf = ({ date, time }: Moment): number => Date.parse(`${date}T${allDay ? "00:00" : time}Z`);
	const length = wallOf(end) - wallOf(start);
	if (allDay ? length < 0 : length <= 0) return end;
	const wall = stampAt(wallOf(moved) + length, "UTC");
	return { ...end, date: dayOf(wall), time: allDay ? end.time : timeOf(wall) };
}

/** The end once All day is switched. Something shorter than a day becomes one day, even if it ran past midnight. */
export function endAfterSwitch({ start, end }: DraftSpan, allDay: boolean): Moment {
	const [from, to] = [readMoment(start), readMoment(end)];
	if (from instanceof Problem || to instanceof Problem) return end;
	const length = instantOf(to) - instantOf(from);
	if (!allDay) return length <= 0 && start.date === end.date ? { ...end, date: shiftDay(dayOf(to), 1) } : end;
	return { ...end, date: length > 0 && length < 24 * HOUR ? start.date : lastDayTouched({ start: from, end: to }) };
}

/** As it was typed, which a timestamp is not where the clocks skip that time. Its dates and times have been read. */
function typedTiming({ start, end, allDay }: DraftSpan): Timing {
	const [startTime, endTime] = (allDay ? ["00:00", "23:59"] : [start.time, end.time]) as [Time, Time];
	return { firstDay: start.date as Day, startTime, endTime, nights: daysBetween(start.date as Day, end.date as Day) };
}

function checkRepeat(edited: EventFields, repeat: Repeating, shown?: EventFields): Checked<EventFields> {
	const { firstDay, lastDay } = edited;
	const isAsShown = shown !== undefined && !isRescheduled({ shown, edited });
	if (!isAsShown && wallMinutes(edited) <= 0) return refuse("end", "endBeforeStart");
	if (!isAsShown && wallMinutes(edited) > shortestGap(repeat) * A_DAY) return refuse("end", "longerThanGap");
	// One that is still as shown passes, so that the final occurrence can be moved beyond it.
	const isTooEarly = lastDay && lastDay < scheduledOnOrAfter(repeat, firstDay, firstDay) && lastDay !== shown?.lastDay;
	if (isTooEarly && !(isAsShown && lastDay >= firstDay)) return refuse("lastDay", "lastDayTooEarly");
	const { start, end } = isAsShown ? shown : spanOn(edited, firstDay, deviceZone());
	return { value: { ...edited, start, end } };
}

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
	return andThen(fields, (clean) => {
		const value = { ...clean, ...typedTiming(draft) };
		if (value.repeat !== "none") return checkRepeat(value, value.repeat, shown);
		return instantOf(value.end) > instantOf(value.start) ? { value } : refuse("end", "endBeforeStart");
	});
}
