import { create } from "zustand";
import type { Day, Timestamp } from "@/types/time";
import { dayOf, offsetTextOf, stampNow } from "@/utils/timestamps";
import { forgetZone } from "@/utils/zone";

/** The time that screens show, moved on each minute and on return to the foreground. Writes read `stampNow`. */
export const useClock = create<{ now: Timestamp }>(() => ({ now: stampNow() }));

export function readClock(): void {
	forgetZone();
	useClock.setState({ now: stampNow() });
}

export function useToday(): Day {
	return useClock(({ now }) => dayOf(now));
}

/** Draws again when the zone changes, for whatever turns an instant into a local time. */
export function useZoneOffset(): string {
	return useClock(({ now }) => offsetTextOf(now));
}
