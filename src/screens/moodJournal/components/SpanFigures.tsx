import { memo } from "react";
import { Card, Section, StatCards } from "@/components";
import { showNumber, t } from "@/i18n";
import { dailyAverage, MOOD_SCORES, MoodFace, moodWord, type MoodScore } from "@/screens/modules/Mood";
import type { Day } from "@/types/time";
import { figureOf } from "../utils/patterns";
import { showFigure } from "../wording";
import FigureBar from "./FigureBar";

type Props = { span: "month" | "year"; scores: Partial<Record<Day, MoodScore[]>> };

/** A month's or a year's average, and how many of its moods had each score. */
function SpanFigures({ span, scores }: Props) {
	const days = Object.values(scores).map((day) => day ?? []);
	const average = figureOf(days.flatMap((day) => dailyAverage(day)?.mean ?? []));
	const all = days.flat();
	if (all.length === 0) return null;
	return (
		<>
			<StatCards
				stats={[
					{ value: showFigure(average), label: t(`journal.${span}Average`), testID: `${span}-average` },
					{ value: showNumber(average.count), label: t("journal.daysLogged"), testID: `${span}-days` },
				]}
			/>
			<Section title={t("journal.spread")}>
				<Card>
					{[...MOOD_SCORES].reverse().map((score) => {
						const count = all.filter((other) => other === score).length;
						return (
							<FigureBar
								key={score}
								label={moodWord(score)}
								leading={<MoodFace score={score} size={26} />}
								share={count / all.length}
								score={score}
								figure={showNumber(count)}
								spoken={t("mood.entries", { count })}
								testID={`spread-${score}`}
							/>
						);
					})}
				</Card>
			</Section>
		</>
	);
}

export default memo(SpanFigures);
