import { create } from "zustand";
import type { Day, Timestamp, Zone } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";
import { deviceZone, readDeviceZone } from "@/utils/zone";

/** The time that screens show, moved on each minute and on return to the foreground. Writes read `stampNow`. */
export const useClock = create<{ now: Timestamp; zone: Zone }>(() => ({ zone: deviceZone(), now: stampNow() }));

export function readClock(): void {
	useClock.setState({ zone: readDeviceZone(), now: stampNow() });
}

export function useToday(): Day {
	return useClock(({ now }) => dayOf(now));
}

/** Whatever draws an instant as a local time passes this to `stampAt` or `stampOn`. */
export function useZone(): Zone {
	return useClock(({ zone }) => zone);
}
