import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText, Stack, Touchable } from "@/components";
import { useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import {
	dailyAverage,
	MOOD_SCORES,
	moodWord,
	nearestScore,
	useMoodColors,
	type MoodScore,
} from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { SPACE, useLook } from "@/theme";
import type { Day } from "@/types/time";
import { monthFirstDay, monthWeeks } from "@/utils/days";
import { figureOf } from "../utils/patterns";
import { showDays, showFigure } from "../wording";

const CELL = 14;

/** A cell, up to a score's height. It is filled that far, so that colour is never the only sign. */
const cellPath = ({ column, row }: { column: number; row: number }, score: MoodScore): string =>
	`M${column * CELL + 2} ${(row + 1) * CELL - 2}h10v${-2 * score}h-10z`;

type Props = { month: Day; scores: Partial<Record<Day, MoodScore[]>>; onPress: () => void };

export default function SmallMonth({ month, scores, onPress }: Props) {
	const moodColors = useMoodColors();
	const { colors } = useLook();
	const today = useToday();
	const cells = monthWeeks(month, useSettings().weekStart).flatMap((week, row) =>
		week.flatMap((day, column) => {
			if (monthFirstDay(day) !== month) return [];
			const mean = dailyAverage(scores[day] ?? [])?.mean;
			const score = mean && nearestScore(mean);
			return { mean, score, column, row };
		}),
	);
	const average = figureOf(cells.flatMap(({ mean }) => mean ?? []));
	const name = showDayHeading(month, "monthName");
	const spoken = average.mean
		? [name, showFigure(average), moodWord(nearestScore(average.mean)), showDays(average.count)]
		: [name, t("common.notLogged")];

	return (
		<Touchable
			aria-label={spoken.join(", ")}
			disabled={month > today}
			onPress={onPress}
			style={sheet.month}
			testID={`mood-month-${month.slice(0, 7)}`}
		>
			<Stack row wrap gap="none" style={sheet.heading}>
				<AppText kind="tileLabel">{name}</AppText>
				<AppText kind="tileLabel" tone="muted">
					{average.mean && showFigure(average)}
				</AppText>
			</Stack>
			<View style={sheet.days}>
				<Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
					{[undefined, ...MOOD_SCORES].map((score) => {
						// One path for all the cells of a colour keeps a year to few views. Its stroke rounds their corners.
						const own = cells.filter((cell) => cell.score === score);
						const upTo = (height: MoodScore): string => own.map((cell) => cellPath(cell, height)).join("");
						const color = score ? moodColors[score].bright : colors.track;
						const paint = { fill: color, stroke: color, strokeWidth: 2, strokeLinejoin: "round" } as const;
						return (
							own.length > 0 && (
								<Fragment key={score ?? 0}>
									<Path d={upTo(5)} opacity={0.45} {...paint} />
									{score && <Path d={upTo(score)} {...paint} />}
								</Fragment>
							)
						);
					})}
				</Svg>
			</View>
		</Touchable>
	);
}

const sheet = StyleSheet.create({
	month: { width: "33.3%", gap: 2, paddingHorizontal: SPACE.rows, paddingVertical: SPACE.hair },
	heading: { justifyContent: "space-between", paddingHorizontal: 1 },
	days: { aspectRatio: 7 / 6 },
});
