import type { Day, Instant, Time, Zone } from "@/types/time";
import { shiftDay } from "./days";
import { instantOf, MINUTE, stampOn } from "./timestamps";

export const A_DAY = 1440;

/** The time that an alert counts from where there is none. */
export const UNTIMED: Time = "09:00";

export const ALERT_MINUTES = [0, 10, 60, A_DAY] as const;

/** How many minutes before its time a task or an event alerts. Null is no alert. */
export type Alert = (typeof ALERT_MINUTES)[number] | null;

export type DueAlert = {
	kind: "task" | "event";
	recordId: string;
	/** The occurrence's. */
	day: Day;
	at: Instant;
	/** It keeps its wall time in another zone. */
	isWallTime: boolean;
	title: string;
	/** Formatting dates is slow under Hermes, so only the alerts that fit are asked for their body. */
	describe: () => string;
};

/** When it rings for something at a wall time in a zone. "A day before" keeps that wall time across daylight saving. */
export function alertInstant(alert: NonNullable<Alert>, day: Day, time: Time | null, zone: Zone): Instant {
	const [days, minutes] = alert === A_DAY ? [1, 0] : [0, alert];
	return instantOf(stampOn(shiftDay(day, -days), time ?? UNTIMED, zone)) - minutes * MINUTE;
}
