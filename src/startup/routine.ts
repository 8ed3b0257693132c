import { AppState } from "react-native";
import { onCommit, useDamage } from "@/database";
import { useClock } from "@/hooks";
import { goalTable, startWeekGoals } from "@/screens/modules/Goals";
import { catchUpTasks, taskTable } from "@/screens/modules/Tasks";
import { SETTINGS } from "@/settings";
import { inBackground, reportFault } from "@/utils/faults";
import { dayOf, stampNow } from "@/utils/timestamps";

let isStarted = false;

const catchUpGoals = (): Promise<void> => startWeekGoals(dayOf(stampNow()));
const catchUp = (): Promise<unknown> => Promise.all([catchUpTasks(), catchUpGoals()]);

/** Starts work that no one waits for, unless the database is not in use. */
export function whileOpen(work: () => Promise<unknown>): void {
	if (isStarted && !useDamage.getState().damage) inBackground(work());
}

/** Brings repeating tasks up to date and starts the week's goals. On a full disk the app still opens, and the next round tries again. */
export async function startRoutine(): Promise<void> {
	await untilCaughtUp();
	isStarted = true;
}

/** A response to a notification can come before the launch or the foreground has brought the routine up to date. */
export const untilCaughtUp = (): Promise<unknown> => catchUp().catch(reportFault);

/** Once started, keeps repeats up to date with the day and the records, until the returned function is called. */
export function followRoutine(): () => void {
	const foreground = AppState.addEventListener("change", (state) => state === "active" && whileOpen(catchUp));
	const stops = [
		() => foreground.remove(),
		useClock.subscribe(({ now }, before) => dayOf(now) !== dayOf(before.now) && whileOpen(catchUp)),
		onCommit((hasChanged) => {
			if (hasChanged(taskTable.name)) whileOpen(catchUpTasks);
			if (hasChanged(goalTable.name) || SETTINGS.tables.some(hasChanged)) whileOpen(catchUpGoals);
		}),
	];
	return () => {
		isStarted = false;
		stops.forEach((stop) => stop());
	};
}
