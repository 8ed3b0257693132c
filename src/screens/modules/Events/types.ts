import type { Day, Timestamp } from "@/types/time";

export const EVENT_REPEATS = ["none", "daily", "weekly"] as const;

/** An all-day event runs from 00:00 on its first day to 23:59 on its last. */
export type CalendarEvent = {
	id: string;
	title: string;
	start: Timestamp;
	end: Timestamp;
	allDay: boolean;
	repeat: (typeof EVENT_REPEATS)[number];
	notes: string | null;
};

declare module "@/types/routes" {
	interface Routes {
		/** `date` is where a new event starts. */
		EventEditor: { date: Day; id?: string };
	}
}
