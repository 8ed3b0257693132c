import type { Fast } from "../types";
import { useTicking } from "../useTicking";
import { elapsedAt, percentAt } from "../utils/timer";
import TimerRing from "./TimerRing";

/** The only part of the Fasting screen that a tick redraws. */
export default function RunningRing({ fast }: { fast: Fast }) {
	const now = useTicking();
	return <TimerRing elapsed={elapsedAt(fast, now)} percent={percentAt(fast, now)} targetHours={fast.targetHours} />;
}
