import { View } from "react-native";
import { AppText, Touchable } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDay, showWeekdayBriefly, t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { isoWeekday } from "@/utils/days";
import type { WeekReview } from "./utils/review";

const HEIGHT = 96;

/** A score of 0 still shows, unlike a day without one. */
const LEAST_HEIGHT = 4;

function ScoreBar({ date, score }: WeekReview["scores"][number]) {
	const sheet = useSheet();
	const router = useRouter();
	const today = useToday();
	const isAhead = date > today;
	const spoken = score === null ? t(isAhead ? "week.ahead" : "week.noScore") : t("summary.scoreOf", { score });
	return (
		<View style={[sheet.day, date === today && sheet.today]}>
			<AppText aria-hidden kind="gridLabel" tone={score === null ? "muted" : "text"}>
				{score ?? (isAhead ? " " : "–")}
			</AppText>
			<Touchable
				aria-label={`${showDay(date, "full")}: ${spoken}`}
				disabled={isAhead}
				onPress={() => router.navigate("Summary", { date })}
				style={sheet.target}
				testID={`week-day-${date}`}
			>
				<View style={sheet.track}>
					{score !== null && <View style={[sheet.bar, { height: Math.max(LEAST_HEIGHT, (HEIGHT * score) / 100) }]} />}
				</View>
			</Touchable>
			<AppText aria-hidden kind="axisLabel" tone={date === today ? "text" : "muted"} centered>
				{`${showWeekdayBriefly(isoWeekday(date))}\n${Number(date.slice(8))}`}
			</AppText>
		</View>
	);
}

/** The seven daily scores, each leading to its day. */
export default function ScoreBars({ scores }: Pick<WeekReview, "scores">) {
	const sheet = useSheet();
	return (
		<View style={sheet.days} testID="week-chart">
			{scores.map((day) => (
				<ScoreBar key={day.date} {...day} />
			))}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	days: { flexDirection: "row", marginHorizontal: -SPACE.tight },
	day: { flex: 1, alignItems: "center", gap: SPACE.hair, paddingVertical: SPACE.rows, borderRadius: RADIUS.control },
	today: { backgroundColor: colors.tint },
	// It reaches over the figure above and the date below.
	target: {
		zIndex: 1,
		alignSelf: "stretch",
		alignItems: "center",
		marginVertical: -SPACE.wide,
		paddingVertical: SPACE.wide,
	},
	track: {
		width: SPACE.wide,
		height: HEIGHT,
		justifyContent: "flex-end",
		overflow: "hidden",
		borderRadius: SPACE.tight,
		backgroundColor: colors.track,
	},
	bar: { backgroundColor: colors.bright },
}));
