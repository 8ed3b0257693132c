import { useState } from "react";
import { ActionButton, AppText, Card, Stack } from "@/components";
import { showNumber, t } from "@/i18n";
import { scaleOf } from "@/screens/daily/scales";
import type { DaySummary } from "@/screens/daily/useDaySummary";
import { wholeDay, type DayFacts } from "@/screens/daily/utils/facts";
import { asJudged, progressOn } from "@/screens/daily/utils/progress";
import { cutOff, PARTS, type Part } from "@/screens/daily/utils/score";
import { useSettings } from "@/settings";
import type { Fraction } from "@/utils/fraction";
import type { Units } from "@/utils/units";

function showExactly(figure: Fraction): string {
	const { value, isExact } = cutOff(figure, 2);
	return isExact ? showNumber(value) : `${showNumber(value, 2)}…`;
}

function workingOf(part: Part, facts: DayFacts, units: Units): string {
	if (part === "mood") return facts.mood ? `(${showExactly(facts.mood.mean)} − 1) ÷ 4` : "";
	const progress = progressOn(facts)[part] ?? { amount: 0, goal: 0 };
	const { amount, goal } = asJudged(progress);
	const show = part === "tasks" ? showNumber : scaleOf(part, progress.asEntered?.units ?? units).show;
	return `${show(amount)} ÷ ${show(goal)}`;
}

function Step({ title, working, testID }: { title: string; working: string; testID: string }) {
	return (
		<Stack accessible gap="none" testID={testID}>
			<AppText kind="buttonLabel">{title}</AppText>
			<AppText kind="secondary">{working}</AppText>
		</Stack>
	);
}

/** The arithmetic of a day's score, for whoever asks. */
export default function ScoreWorking({ summary: { facts, shares, mean, score } }: { summary: DaySummary }) {
	const { units } = useSettings();
	const [isOpen, setIsOpen] = useState(false);
	if (!mean || score === null) return null;

	const parts = PARTS.flatMap((part) => (shares[part] ? { part, points: showExactly(shares[part]) } : []));
	const sum = parts.map(({ points }) => points).join(" + ");
	const average = parts.length > 1 ? `(${sum}) ÷ ${parts.length} = ${showExactly(mean)}` : sum;
	return (
		<>
			<ActionButton
				look="bare"
				icon={isOpen ? "chevron-up" : "chevron-down"}
				label={t("scoring.question")}
				aria-expanded={isOpen}
				onPress={() => setIsOpen(!isOpen)}
				testID="how-scored"
			/>
			{isOpen && (
				<Card testID="score-working">
					<AppText kind="secondary" tone="muted">
						{t("scoring.rule")}
					</AppText>
					{parts.map(({ part, points }) => (
						<Step
							key={part}
							title={t(`${part}.title`)}
							working={t("scoring.points", { working: workingOf(part, wholeDay(facts), units), points })}
							testID={`working-${part}`}
						/>
					))}
					<Step
						title={t("scoring.score")}
						working={cutOff(mean, 0).isExact ? average : t("scoring.rounded", { average, score })}
						testID="working-score"
					/>
					{facts.mood && (
						<AppText kind="metaLine" tone="muted">
							{t("scoring.moodRule")}
						</AppText>
					)}
				</Card>
			)}
		</>
	);
}
