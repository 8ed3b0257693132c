import { randomUUID } from "node:crypto";
import { task } from "./rows";

export const repeating = (title, dueDate, repeat, more = {}) =>
	task(title, dueDate, { repeat, seriesId: randomUUID(), anchor: dueDate, standsFor: dueDate, ...more });

export const weekly = (title, weekStart, target, progress, more = {}) => ({
	title,
	weekStart,
	target,
	progress,
	everyWeek: 1,
	seriesId: randomUUID(),
	...more,
});
