import type { Day } from "@/types/time";
import { isComplete, type WeekReview } from "./review";

export type Standout =
	| { kind: "hard" }
	| { kind: "goals" | "tasks" | "logged"; count: number }
	| { kind: "change"; metric: "mood" | "sleep"; change: number }
	| { kind: "met"; metric: "sleep" | "activity" | "water"; count: number }
	| { kind: "best"; date: Day; score: number };

const MOST_STANDOUTS = 2;

/** One day says nothing about a week. */
const FEWEST_DAYS = 2;

/** In tenths: an average that has the face of Bad or Awful. */
const HARD_MOOD = 24;

/** The smallest changes worth a sentence, in tenths and in minutes. */
const CLEAR_CHANGES = [
	{ metric: "mood", least: 5 },
	{ metric: "sleep", least: 30 },
] as const;

function hardWeek({ stats: { mood } }: WeekReview): Standout | undefined {
	const isHard = mood.daysLogged >= FEWEST_DAYS && mood.average !== undefined && mood.average <= HARD_MOOD;
	return isHard ? { kind: "hard" } : undefined;
}

function finished(kind: "goals" | "tasks", { totals }: WeekReview): Standout | undefined {
	return isComplete(totals[kind]) ? { kind, count: totals[kind].of } : undefined;
}

/** A hard week is not also told that its mood fell. */
function clearChange(review: WeekReview): Standout | undefined {
	return CLEAR_CHANGES.flatMap(({ metric, least }): Standout[] => {
		const { change = 0, daysLogged, daysLoggedBefore } = review.stats[metric];
		const isClear = Math.abs(change) >= least && Math.min(daysLogged, daysLoggedBefore) >= FEWEST_DAYS;
		const rubsItIn = metric === "mood" && change < 0 && hardWeek(review);
		return isClear && !rubsItIn ? [{ kind: "change", metric, change }] : [];
	})[0];
}

function goalMetMost({ stats }: WeekReview): Standout | undefined {
	const [most] = (["sleep", "activity", "water"] as const)
		.map((metric) => ({ kind: "met" as const, metric, count: stats[metric].daysMet }))
		.sort((a, b) => b.count - a.count);
	return most && most.count >= FEWEST_DAYS ? most : undefined;
}

function bestDay({ scores }: WeekReview): Standout | undefined {
	const [best, next] = scores
		.flatMap(({ date, score }) => (score === null ? [] : { date, score }))
		.sort((a, b) => b.score - a.score);
	return best && next && best.score > next.score ? { kind: "best", ...best } : undefined;
}

/** The one or two things most worth saying about a week; none if nothing was logged in it. */
export function standoutsOf(review: WeekReview): Standout[] {
	const found = [
		hardWeek(review),
		finished("goals", review),
		clearChange(review),
		goalMetMost(review),
		bestDay(review),
		finished("tasks", review),
	].filter((standout) => standout !== undefined);
	if (found.length > 0) return found.slice(0, MOST_STANDOUTS);

	const count = review.days.filter(
		({ mood, sleep, activity, water, kg, tasks, fasts }) =>
			mood || sleep || activity || water || kg || tasks.due > 0 || fasts.length > 0,
	).length;
	return count > 0 ? [{ kind: "logged", count }] : [];
}
