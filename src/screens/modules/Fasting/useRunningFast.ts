import { useEffect, useRef } from "react";
import { feelReached } from "@/hooks";
import type { Fast } from "./types";
import { useTicking } from "./useTicking";
import { elapsedAt, minutesLeftAt, percentAt, plannedEnd } from "./utils/timer";

/** A tick can come a little late. After a longer gap the target was reached out of sight. */
const WATCHED_MS = 2500;

/** A running fast, second by second. Reaching its target in sight is also felt. */
export function useRunningFast(fast: Fast): { elapsed: number; percent: number; minutesLeft: number } {
	const now = useTicking();
	const target = plannedEnd(fast);
	const lastTick = useRef(now);
	useEffect(() => {
		if (lastTick.current < target && target <= now && now - target < WATCHED_MS) feelReached();
		lastTick.current = now;
	}, [now, target]);
	return { elapsed: elapsedAt(fast, now), percent: percentAt(fast, now), minutesLeft: minutesLeftAt(fast, now) };
}
