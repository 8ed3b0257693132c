import type { Day, Instant, Time, Timestamp } from "@/types/time";

export const REMINDER_REPEATS = ["once", "daily", "weekdays", "custom"] as const;

/** `isRenamed` is true once the user has given it another name, which no language then changes. */
export type ReminderCategory = { id: string; name: string; color: string; isRenamed: boolean };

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
	/** When it got its present schedule. Null if that is not known. */
	setAt: Timestamp | null;
	/** When earlier schedules had it due, on the days of its history up to that of `setAt`. */
	earlierTimes: Partial<Record<Day, Time>>;
	/** Its notification opens the mood form. */
	isCheckIn: boolean;
};

/** `date` is the day that it came due on, which `at` can be later than. A check-in is ticked by a mood. */
export type ReminderTick = { id: string; reminderId: string; date: Day; at: Timestamp; moodId: string | null };

/** A reminder on one of its days. */
export type Dose = { reminder: Reminder; date: Day; time: Time; tick: ReminderTick | undefined };

/** `id` is the reminder's, and `date` the day that it came due on. */
export type Snooze = { id: string; date: Day; until: Instant };

declare module "@/types/routes" {
	interface Routes {
		ReminderEditor: { id?: string };
		Categories: undefined;
		CategoryEditor: { id: string };
	}
}
