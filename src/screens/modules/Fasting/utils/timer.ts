import type { Instant, Timestamp } from "@/types/time";
import { percentOf } from "@/utils/percent";
import { HOUR, instantOf, MINUTE, twoDigits } from "@/utils/timestamps";
import type { Fast, FastProtocol } from "../types";

type Span = Pick<Fast, "start" | "targetHours">;

const targetMs = ({ targetHours }: Span): number => Math.round(targetHours * HOUR);

export const plannedEnd = (fast: Span): Instant => instantOf(fast.start) + targetMs(fast);

/** Milliseconds since the start; 0 if the clock was set back before it. */
export const elapsedAt = (fast: Span, now: Instant): number => Math.max(now - instantOf(fast.start), 0);

export const percentAt = (fast: Span, now: Instant): number => percentOf(elapsedAt(fast, now), targetMs(fast));

/** Rounded up, so that it is 0 only once the target is reached. */
export const minutesLeftAt = (fast: Span, now: Instant): number =>
	Math.max(Math.ceil((targetMs(fast) - elapsedAt(fast, now)) / MINUTE), 0);

/** A protocol of under a day leaves the rest of that day for eating, counted from the fast's real end. */
export function eatingWindowEnd(fast: Fast): Instant | null {
	const length = 24 * HOUR - targetMs(fast);
	return fast.end && length > 0 ? instantOf(fast.end) + length : null;
}

/** Beyond this, it is likelier that End was forgotten than that the fast went on. */
const FAR_PAST_MS = 4 * HOUR;

export const isFarPastTarget = (fast: Span, now: Instant): boolean => now - plannedEnd(fast) > FAR_PAST_MS;

/** The minute since 1970 that a screen shows for a timestamp. */
export const minuteOf = (stamp: Timestamp): number => Math.floor(instantOf(stamp) / MINUTE);

/** An ended fast's length is that between the times shown, except that one ended early never reads as its target. */
export function minutesOf(fast: Fast): number {
	const minutes = minuteOf(fast.end ?? fast.start) - minuteOf(fast.start);
	return fast.status === "completed" ? minutes : Math.min(minutes, targetMs(fast) / MINUTE - 1);
}

/** Hours, minutes and seconds, running on past 24 hours. */
export function timerText(milliseconds: number): string {
	const seconds = Math.floor(milliseconds / 1000);
	return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60].map(twoDigits).join(":");
}

export function startedAt(id: string, protocol: FastProtocol, start: Timestamp): Fast {
	const { id: protocolId, name: protocolName, fastHours: targetHours } = protocol;
	return { id, protocolId, protocolName, targetHours, start, end: null, status: "active" };
}

export function withProtocol(fast: Fast, { id, name, fastHours }: FastProtocol): Fast {
	return { ...fast, protocolId: id, protocolName: name, targetHours: fastHours };
}

export function endedAt(fast: Fast, now: Timestamp): Fast {
	const end = instantOf(now) < instantOf(fast.start) ? fast.start : now;
	return { ...fast, end, status: instantOf(end) >= plannedEnd(fast) ? "completed" : "ended_early" };
}
