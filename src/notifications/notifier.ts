import type { Instant, Time } from "@/types/time";

export type Permission = "granted" | "denied" | "undetermined";

/** `weekday` is ISO: 1 is Monday. */
export type Trigger =
	{ type: "date"; at: Instant } | { type: "daily"; time: Time } | { type: "weekly"; weekday: number; time: Time };

export type NotificationRequest = { id: string; title: string; body: string; trigger: Trigger };

/** Local notifications. Nothing here uses a network. */
export type Notifier = {
	requestPermission: () => Promise<Permission>;
	getPermission: () => Promise<Permission>;
	/** Replaces a pending one with the same id. Gives the id, or null without permission. */
	schedule: (id: string, title: string, body: string, trigger: Trigger) => Promise<string | null>;
	cancel: (id: string) => Promise<void>;
	pendingIds: () => Promise<string[]>;
	dismissDelivered: () => Promise<void>;
};

/** iOS silently drops pending notifications beyond this many. */
export const PENDING_LIMIT = 64;
