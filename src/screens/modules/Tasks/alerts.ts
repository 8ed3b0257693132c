import { showDayHeading, showTime, t } from "@/i18n";
import type { Day, Instant } from "@/types/time";
import { alertInstant, type DueAlert } from "@/utils/alerts";
import { shiftDay } from "@/utils/days";
import { soonestFirst } from "@/utils/soonestFirst";
import { dayOf, stampAt } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import { alertingTasks, takenDays } from "./database";
import type { Task } from "./types";
import { dateAfter, isOccurrence } from "./utils/series";

type Ringing = { task: Task; day: Day; at: Instant };

/** A repeat's alerts go by its series, so a tick leaves those of its later dates as they are. */
export const alertOwnerOf = ({ seriesId, id }: Task): string => seriesId ?? id;

function ringingOn(day: Day | null, task: Task): Ringing[] {
	const { alert, dueTime } = task;
	return alert === null || day === null ? [] : [{ task, day, at: alertInstant(alert, day, dueTime, deviceZone()) }];
}

export function hasAlertAhead(task: Task, now: Instant): boolean {
	return ringingOn(task.dueDate, task).some(({ at }) => at > now || isOccurrence(task));
}

// It is read in Notification Centre long after it rang, so it names its day and never says "today".
function worded({ task, day, at }: Ringing): DueAlert {
	const when = (): string =>
		[showDayHeading(day, "medium"), task.dueTime && showTime(task.dueTime)].filter(Boolean).join(", ");
	const describe = (): string => t("tasks.dueOn", { when: when() });
	return { kind: "task", recordId: alertOwnerOf(task), day, at, isWallTime: true, title: task.title, describe };
}

/** Every task's next alert, and those of repeats' later dates that are among the first `limit`. Soonest first. */
export async function taskAlerts(now: Instant, limit: number): Promise<DueAlert[]> {
	const today = dayOf(stampAt(now));
	const tasks = await alertingTasks(today);
	if (tasks.length === 0) return [];
	const takenFor = await takenDays(tasks.filter(isOccurrence), () => today);

	const following = ({ task, day }: Ringing): Ringing[] =>
		isOccurrence(task) ? ringingOn(dateAfter(task, day < today ? shiftDay(today, -1) : day, takenFor(task)), task) : [];
	const firstAhead = (ringing: Ringing): Ringing[] =>
		ringing.at > now ? [ringing] : following(ringing).flatMap(firstAhead);

	const firsts = tasks.flatMap((task) => ringingOn(task.dueDate, task)).flatMap(firstAhead);
	return soonestFirst(firsts, following, limit).map(worded);
}
