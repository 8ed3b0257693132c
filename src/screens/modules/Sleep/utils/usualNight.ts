import type { Time } from "@/types/time";
import { daysBetween } from "@/utils/days";
import { dayOf, timeOf } from "@/utils/timestamps";
import type { SleepEntry } from "../types";

type Night = { bedtime: Time; wakeTime: Time; quality: number };

const FIRST_NIGHT: Night = { bedtime: "23:00", wakeTime: "07:00", quality: 3 };

/** Someone who is up this much before their usual time has woken early. Earlier still, the night is not over. */
const EARLY_MIN = 120;

const minutesOf = (time: Time): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** Of an even number it takes the lower of the middle two, so that it is always a value that a real night had. */
function medianBy(nights: readonly SleepEntry[], rank: (night: SleepEntry) => number): SleepEntry | undefined {
	return [...nights].sort((a, b) => rank(a) - rank(b))[Math.floor((nights.length - 1) / 2)];
}

function medianTime(nights: readonly SleepEntry[], field: "bedtime" | "wakeTime"): Time {
	// Counted from the waking day's midnight, so that 23:30 comes before 00:30.
	const median = medianBy(
		nights,
		(night) => daysBetween(night.date, dayOf(night[field])) * 1440 + minutesOf(timeOf(night[field])),
	);
	return median ? timeOf(median[field]) : FIRST_NIGHT[field];
}

/** The medians of recent nights. `now` is given for a night that ends today. */
export function usualNight(recent: readonly SleepEntry[], now?: Time): Night {
	const wakeTime = medianTime(recent, "wakeTime");
	const isUpEarly = now !== undefined && now < wakeTime && minutesOf(wakeTime) - minutesOf(now) <= EARLY_MIN;
	return {
		bedtime: medianTime(recent, "bedtime"),
		wakeTime: isUpEarly ? now : wakeTime,
		quality: (medianBy(recent, ({ quality }) => quality) ?? FIRST_NIGHT).quality,
	};
}
