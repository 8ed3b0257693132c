import type { Day, Time, Timestamp } from "@/types/time";
import { isDay, shiftDay } from "@/utils/days";
import { andThen, checkAll, refuse, type Checked } from "@/utils/problems";
import { readPastDay, readTime } from "@/utils/readMoment";
import { dayOf, instantOf, isTime, MINUTE, restamp, stampOn, timeOf } from "@/utils/timestamps";
import type { SleepEntry } from "../types";
import { usualNight } from "./usualNight";

const HOURS = { min: 1, max: 16 };

export type SleepDraft = { id: string; date: string; bedtime: string; wakeTime: string; quality: number };

export function sleepDraftOf({ id, date, bedtime, wakeTime, quality }: SleepEntry): SleepDraft {
	return { id, date, bedtime: timeOf(bedtime), wakeTime: timeOf(wakeTime), quality };
}

/** The day's own night if it has one, and otherwise the usual one. */
export function newSleepDraft(id: string, date: Day, now: Timestamp, recent: readonly SleepEntry[]): SleepDraft {
	const logged = recent.find((night) => night.date === date);
	return {
		...(logged ? sleepDraftOf(logged) : usualNight(recent, date === dayOf(now) ? timeOf(now) : undefined)),
		id,
		date,
	};
}

/** The night that ends on `date`, of whatever length. Bedtime is the latest such time before waking. */
function nightOf(date: Day, times: Record<"bedtime" | "wakeTime", Time>, saved?: SleepEntry) {
	const stamp = (field: "bedtime" | "wakeTime", day: Day): Timestamp =>
		saved ? restamp(saved[field], day, times[field]) : stampOn(day, times[field]);

	const wakeTime = stamp("wakeTime", date);
	const sameDay = stamp("bedtime", date);
	const bedtime = instantOf(sameDay) < instantOf(wakeTime) ? sameDay : stamp("bedtime", shiftDay(date, -1));
	return { bedtime, wakeTime, durationMin: Math.round((instantOf(wakeTime) - instantOf(bedtime)) / MINUTE) };
}

/** The minutes between the times as they stand in the form; undefined while one of them is incomplete. */
export function sleepLength({ date, bedtime, wakeTime }: SleepDraft, saved?: SleepEntry): number | undefined {
	if (!isDay(date) || !isTime(bedtime) || !isTime(wakeTime)) return undefined;
	return nightOf(date, { bedtime, wakeTime }, saved).durationMin;
}

export const isPossibleSleep = (minutes: number): boolean => minutes >= HOURS.min * 60 && minutes <= HOURS.max * 60;

export function checkSleep(draft: SleepDraft, now: Timestamp, saved?: SleepEntry): Checked<SleepEntry> {
	const fields = checkAll({
		date: readPastDay(draft.date, now, saved?.date),
		bedtime: readTime(draft.bedtime),
		wakeTime: readTime(draft.wakeTime),
	});
	return andThen(fields, ({ date, ...times }) => {
		const night = nightOf(date, times, saved);
		const { wakeTime, durationMin } = night;
		if (!isPossibleSleep(durationMin)) {
			const length = { hours: Math.floor(durationMin / 60), minutes: durationMin % 60 };
			return refuse("wakeTime", "sleepDuration", { ...HOURS, ...length });
		}
		if (wakeTime !== saved?.wakeTime && instantOf(wakeTime) > instantOf(now)) return refuse("wakeTime", "future");
		return { value: { id: draft.id, date, quality: draft.quality, ...night } };
	});
}
