import { StyleSheet } from "react-native";
import { Card, Page } from "@/components";
import { useLoaded, useToday } from "@/hooks";
import { scoresBetween } from "@/screens/modules/Mood";
import { SPACE } from "@/theme";
import type { Day } from "@/types/time";
import { monthFirstDay, shiftMonth } from "@/utils/days";
import { yearFirstDay, yearLastDay } from "../utils/spans";
import SmallMonth from "./SmallMonth";
import SpanBar from "./SpanBar";
import SpanFigures from "./SpanFigures";

type Props = { day: Day; onMove: (day: Day) => void; onOpenMonth: (day: Day) => void };

export default function YearPage({ day, onMove, onOpenMonth }: Props) {
	const today = useToday();
	const [first, log] = useLoaded(yearFirstDay(day), (start) => scoresBetween(start, yearLastDay(start)));
	if (!log) return null;
	const months = Array.from({ length: 12 }, (_, index) => shiftMonth(first, index));
	return (
		<Page>
			<SpanBar
				unit="year"
				title={first.slice(0, 4)}
				onStep={(step) => onMove(shiftMonth(day, 12 * step))}
				isLast={yearLastDay(day) >= today}
				other="month"
				onOther={() => onOpenMonth(day)}
			/>
			<Card style={sheet.months} testID="mood-year">
				{months.map((month) => (
					<SmallMonth
						key={month}
						month={month}
						scores={log.scores}
						onPress={() => onOpenMonth(month === monthFirstDay(today) ? today : month)}
					/>
				))}
			</Card>
			<SpanFigures span="year" scores={log.scores} />
		</Page>
	);
}

const sheet = StyleSheet.create({
	months: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: SPACE.tight },
});
