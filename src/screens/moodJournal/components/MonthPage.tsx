import { View } from "react-native";
import { MonthGrid, Page, type DayMark } from "@/components";
import { useLoaded, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { dailyAverage, describeAverage, MoodFace, nearestScore, scoresBetween } from "@/screens/modules/Mood";
import { CheckInOffer } from "@/screens/modules/Reminders";
import { themedSheet } from "@/theme";
import type { Day } from "@/types/time";
import { monthFirstDay, shiftMonth } from "@/utils/days";
import { monthLastDay } from "../utils/spans";
import PickedDay from "./PickedDay";
import SpanBar from "./SpanBar";
import SpanFigures from "./SpanFigures";

const FACE = 34;

type Props = { day: Day; onPick: (day: Day) => void; onMove: (day: Day) => void; onOpenYear: () => void };

export default function MonthPage({ day, onPick, onMove, onOpenYear }: Props) {
	const sheet = useSheet();
	const today = useToday();
	const [shown, log] = useLoaded(day, (inMonth) => scoresBetween(monthFirstDay(inMonth), monthLastDay(inMonth)));
	if (!log) return null;

	function markOf(cell: Day): DayMark | undefined {
		const average = dailyAverage(log?.scores[cell] ?? []);
		if (average)
			return { label: describeAverage(average), mark: <MoodFace score={nearestScore(average.mean)} size={FACE} /> };
		return cell > today ? undefined : { label: t("common.notLogged"), mark: <View style={sheet.unlogged} /> };
	}

	return (
		<Page>
			<SpanBar
				unit="month"
				title={showDayHeading(shown, "month")}
				onStep={(step) => onMove(shiftMonth(day, step))}
				isLast={monthLastDay(day) >= today}
				other="year"
				onOther={onOpenYear}
			/>

			<MonthGrid hasLargeMarks selected={shown} last={today} onSelect={onPick} markOf={markOf} testID="mood-day" />

			<PickedDay date={shown} />
			<SpanFigures span="month" scores={log.scores} />
			<CheckInOffer />
		</Page>
	);
}

const useSheet = themedSheet((colors) => ({
	unlogged: { width: FACE, height: FACE, borderRadius: FACE / 2, borderWidth: 1.5, borderColor: colors.track },
}));
