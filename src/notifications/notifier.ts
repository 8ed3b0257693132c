import type { Day, Instant, Time, Zone } from "@/types/time";

export type Permission = "granted" | "denied" | "undetermined";

/** All but "date" keep their wall time in another zone. `weekday` is ISO: 1 is Monday. */
export type Trigger =
	| { type: "date"; at: Instant }
	| { type: "once"; day: Day; time: Time }
	| { type: "daily"; time: Time }
	| { type: "weekly"; weekday: number; time: Time };

/** A repeating reminder's one notification serves every day, so it has its time and the zone where it was scheduled. */
export type ReminderSubject = { kind: "reminder"; id: string } & ({ day: Day } | { time: Time; zone: Zone });

/** What a notification is about. It travels with the notification, and comes back with the user's response. */
export type Subject = ReminderSubject | { kind: "task" | "event"; id: string; day: Day } | { kind: "fast" };

export type NotificationRequest = { id: string; title: string; body: string; trigger: Trigger; subject?: Subject };

/** The buttons on a reminder's notification. */
export const REMINDER_ACTIONS = ["done", "snooze"] as const;

export type ReminderAction = (typeof REMINDER_ACTIONS)[number];

/** "open" is a tap on the notification itself. */
export type UserResponse = { id: string; deliveredAt: Instant; subject: Subject; action: ReminderAction | "open" };

/** Local notifications. Nothing here uses a network. */
export type Notifier = {
	requestPermission: () => Promise<Permission>;
	getPermission: () => Promise<Permission>;
	/** Replaces a pending one with the same id. Gives the id, or null without permission. */
	schedule: (id: string, title: string, body: string, trigger: Trigger, subject?: Subject) => Promise<string | null>;
	cancel: (id: string) => Promise<void>;
	pendingIds: () => Promise<string[]>;
	dismissDelivered: () => Promise<void>;
	labelActions: (labelOf: (action: ReminderAction) => string) => Promise<void>;
	/** Tells of each response, starting with the one that launched the app. The same one may come twice. */
	onResponse: (listener: (response: UserResponse) => void) => () => void;
};

/** iOS silently drops pending notifications beyond this many. */
export const PENDING_LIMIT = 64;

/** Long enough for the system to deliver what is due, or to be handed what is about to be. */
export const MOMENT_MS = 10_000;
