import { t } from "@/i18n";
import { nearestScore } from "@/screens/modules/Mood";
import type { Units } from "@/utils/units";
import { scaleOf, unbroken } from "./scales";
import type { DaySummary } from "./useDaySummary";
import type { DayFacts } from "./utils/facts";
import { gistOf, type Mention } from "./utils/gist";
import { progressOn } from "./utils/progress";

function wordMention({ part, isMet }: Mention, facts: DayFacts, units: Units): string {
	const { amount = 0, goal = 0 } = progressOn(facts)[part] ?? {};
	if (part !== "tasks") {
		const shown = unbroken(scaleOf(part, units).show(amount));
		return t(`daySentence.${isMet ? "met" : "logged"}.${part}`, { amount: shown });
	}
	if (isMet) return t("daySentence.met.tasks", { count: goal });
	return t(amount > 0 ? "daySentence.logged.tasks" : "daySentence.planned", { done: amount, count: goal });
}

/** One sentence about a day, or the placeholder if it has nothing to tell of. Only the user's own mood calls it good or hard. */
export function daySentence({ facts, isSoFar }: DaySummary, units: Units): string {
	const { followsShortNight, mentions } = gistOf(facts);
	const [first, second] = mentions.map((mention) => wordMention(mention, facts, units));
	const things = first && second ? t("daySentence.both", { first, second }) : first;
	if (!facts.mood && !things) return t("summary.placeholder");

	const lead = facts.mood ? t(`daySentence.mood.${nearestScore(facts.mood.mean)}`) : (things ?? "");
	const sentence = [
		isSoFar ? t("daySentence.soFar", { lead }) : lead,
		followsShortNight && t("daySentence.shortNight"),
		facts.mood && things && t("daySentence.with", { things }),
	]
		.filter(Boolean)
		.join(", ");
	return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)}.`;
}
