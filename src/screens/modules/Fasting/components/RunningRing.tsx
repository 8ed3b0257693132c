import type { Fast } from "../types";
import { useRunningFast } from "../useRunningFast";
import TimerRing from "./TimerRing";

/** The only part of the Fasting screen that a tick redraws. */
export default function RunningRing({ fast }: { fast: Fast }) {
	return <TimerRing {...useRunningFast(fast)} targetHours={fast.targetHours} />;
}
