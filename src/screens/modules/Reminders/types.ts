import type { Day, Time } from "@/types/time";

export const REMINDER_REPEATS = ["once", "daily", "weekdays", "custom"] as const;

export type ReminderCategory = { id: string; name: string; color: string };

export type Reminder = {
	id: string;
	title: string;
	time: Time;
	/** Only when `repeat` is "once". */
	date: Day | null;
	repeat: (typeof REMINDER_REPEATS)[number];
	/** ISO, 1 is Monday. Empty unless `repeat` is "weekdays" or "custom". */
	weekdays: number[];
	categoryId: string;
	enabled: boolean;
	notificationIds: string[];
};

declare module "@/types/routes" {
	interface Routes {
		ReminderEditor: { id?: string };
	}
}
