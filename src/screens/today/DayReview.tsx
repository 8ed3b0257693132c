import { ActionButton } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import SummaryCard from "@/screens/daily/components/SummaryCard";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

/** The foot of Today: its summary and the way to the week. */
export default function DayReview({ today }: { today: Day }) {
	const router = useRouter();
	const summary = useTodaySummary(today);
	if (!summary) return null;

	return (
		<>
			<SummaryCard summary={summary} testID="summary-card" />
			<ActionButton
				icon="stats-chart-outline"
				label={t("week.open")}
				onPress={() => router.navigate("Week", {})}
				testID="open-week"
			/>
		</>
	);
}
