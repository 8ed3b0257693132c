import { AppText, Icon, IconRow, RowGroup } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import SummaryCard from "@/screens/daily/components/SummaryCard";
import { TodayGoals } from "@/screens/modules/Goals";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

/** The foot of Today: its summary, the weekly goals and the way to the week. */
export default function DayReview({ today }: { today: Day }) {
	const router = useRouter();
	const summary = useTodaySummary(today);
	if (!summary) return null;

	return (
		<>
			<SummaryCard summary={summary} testID="summary-card" />
			<RowGroup>
				<TodayGoals today={today} />
				<IconRow
					icon="stats-chart-outline"
					trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
					onPress={() => router.navigate("Week", {})}
					testID="open-week"
				>
					<AppText>{t("week.open")}</AppText>
				</IconRow>
			</RowGroup>
		</>
	);
}
