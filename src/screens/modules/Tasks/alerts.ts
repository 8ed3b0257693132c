import { showDayHeading, showTime, t } from "@/i18n";
import type { Day, Instant, Timestamp } from "@/types/time";
import { alertInstant, type DueAlert } from "@/utils/alerts";
import { shiftDay } from "@/utils/days";
import { soonestFirst } from "@/utils/soonestFirst";
import { dayOf, instantOf, stampAt } from "@/utils/timestamps";
import { deviceZone } from "@/utils/zone";
import { alertingTasks } from "./database";
import { alertingSeries } from "./seriesReads";
import type { Series, Task } from "./types";
import { freeDateAfter, isMoved, isOccurrence, isOpen, takenDates, templateOf } from "./utils/series";

/** `day` is the one that it is due on. */
type Ringing = { task: Task; day: Day; at: Instant; following?: () => Ringing[] };

/** A repeat's alerts go by its series, so a tick leaves those of its later dates as they are. */
export const alertOwnerOf = (task: Task): string => (isOccurrence(task) && !isMoved(task) ? task.seriesId : task.id);

function ringingOn(day: Day | null, task: Task): Ringing[] {
	const { alert, dueTime } = task;
	return alert === null || day === null ? [] : [{ task, day, at: alertInstant(alert, day, dueTime, deviceZone()) }];
}

export function hasAlertAhead(task: Task, now: Instant): boolean {
	return ringingOn(task.dueDate, task).some(({ at }) => at > now || isOccurrence(task));
}

/** A repeat that was started in the past still rings for all that is to come. */
export function hasAlertPassed(task: Task, now: Timestamp): boolean {
	const isPassed = ({ day, at }: Ringing): boolean =>
		at <= instantOf(now) && (task.repeat === "none" || day >= dayOf(now));
	return isOpen(task) && ringingOn(task.dueDate, task).some(isPassed);
}

// It is read in Notification Centre long after it rang, so it names its day and never says "today".
function worded({ task, day, at }: Ringing): DueAlert {
	const when = (): string =>
		[showDayHeading(day, "medium"), task.dueTime && showTime(task.dueTime)].filter(Boolean).join(", ");
	const describe = (): string => t("tasks.dueOn", { when: when() });
	return {
		kind: "task",
		recordId: alertOwnerOf(task),
		day,
		at,
		isWallTime: true,
		title: task.title,
		describe,
	};
}

/** The first alert ahead among a repeat's dates that have no record yet, which leads to the later ones. */
function unrecordedRingings(series: Series, today: Day, now: Instant): Ringing[] {
	const template = templateOf(series);
	if (!template) return [];
	const occurrences = series.occurrences.filter(({ missed, dueDate }) => !missed || dueDate < today);
	const taken = takenDates({ ...series, occurrences });
	const after = (day: Day): Ringing[] =>
		ringingOn(freeDateAfter(template, day, taken), template).flatMap((ringing) =>
			ringing.at > now ? { ...ringing, following: () => after(ringing.day) } : after(ringing.day),
		);
	return after(shiftDay(today, -1));
}

/** Every task's next alert, and those of repeats' later dates that are among the first `limit`. Soonest first. */
export async function taskAlerts(now: Instant, limit: number): Promise<DueAlert[]> {
	const today = dayOf(stampAt(now));
	const [single, repeats] = await Promise.all([alertingTasks(today), alertingSeries(today)]);
	const recorded = [...single, ...repeats.flatMap(({ occurrences }) => occurrences.filter(isOpen))];
	const firsts = [
		...recorded.flatMap((task) => ringingOn(task.dueDate, task)).filter(({ at }) => at > now),
		...repeats.flatMap((series) => unrecordedRingings(series, today, now)),
	];
	return soonestFirst(firsts, ({ following }) => following?.() ?? [], limit).map(worded);
}
