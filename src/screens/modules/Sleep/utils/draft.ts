import type { Day, Timestamp } from "@/types/time";
import { shiftDay } from "@/utils/days";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { readPastDay, readTime } from "@/utils/readMoment";
import { dayOf, instantOf, MINUTE, restamp, stampOn, timeOf } from "@/utils/timestamps";
import type { SleepEntry } from "../types";

const HOURS = { min: 1, max: 16 };
const USUAL = { bedtime: "23:00", wakeTime: "07:00" };

export type SleepDraft = { id: string; date: string; bedtime: string; wakeTime: string; quality: number };

export function newSleepDraft(id: string, date: Day, now: Timestamp): SleepDraft {
	const isEarly = date === dayOf(now) && timeOf(now) < USUAL.wakeTime;
	return { id, date, bedtime: USUAL.bedtime, wakeTime: isEarly ? timeOf(now) : USUAL.wakeTime, quality: 3 };
}

export function sleepDraftOf({ id, date, bedtime, wakeTime, quality }: SleepEntry): SleepDraft {
	return { id, date, bedtime: timeOf(bedtime), wakeTime: timeOf(wakeTime), quality };
}

export function checkSleep(draft: SleepDraft, now: Timestamp, saved?: SleepEntry): Checked<SleepEntry> {
	const fields = checkAll({
		date: readPastDay(draft.date, now, saved?.date),
		bedtime: readTime(draft.bedtime),
		wakeTime: readTime(draft.wakeTime),
	});
	return andThen(fields, ({ date, ...times }) => {
		const stamp = (field: "bedtime" | "wakeTime", day: Day): Timestamp =>
			saved ? restamp(saved[field], day, times[field]) : stampOn(day, times[field]);

		const wakeTime = stamp("wakeTime", date);
		const sameDay = stamp("bedtime", date);
		const bedtime = instantOf(sameDay) < instantOf(wakeTime) ? sameDay : stamp("bedtime", shiftDay(date, -1));
		const durationMin = Math.round((instantOf(wakeTime) - instantOf(bedtime)) / MINUTE);

		if (durationMin < HOURS.min * 60 || durationMin > HOURS.max * 60) {
			const length = { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 };
			return refuse("wakeTime", "sleepDuration", { ...HOURS, ...length });
		}
		if (wakeTime !== saved?.wakeTime && instantOf(wakeTime) > instantOf(now)) return refuse("wakeTime", "future");
		return { value: { id: draft.id, date, bedtime, wakeTime, quality: draft.quality, durationMin } };
	});
}
