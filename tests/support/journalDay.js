import { fraction } from "@/utils/fraction";
import { dayFrom } from "./rows";

export const A_MONDAY = "2026-10-05";
export const DATES = Array.from({ length: 97 }, (_, index) => dayFrom(A_MONDAY, index));

export function dayWith(index, scores, { tagIds = [], ...facts } = {}) {
	const total = scores.reduce((sum, score) => sum + score, 0);
	return {
		date: DATES[index],
		isOver: true,
		goals: { sleepGoalH: 7.5 },
		mood: scores.length > 0 ? { total, count: scores.length, mean: fraction(total, scores.length) } : null,
		moments: scores.map((score) => ({ score, at: null, tagIds })),
		tasks: { due: 0, done: 0 },
		fasts: [],
		...facts,
	};
}
