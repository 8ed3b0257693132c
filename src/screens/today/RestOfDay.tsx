import { useDeferredValue } from "react";
import { ActionButton } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import BackupPrompt from "@/screens/backup/BackupPrompt";
import { TodayEvents } from "@/screens/modules/Events";
import { TodayGoals } from "@/screens/modules/Goals";
import { TodayReminders } from "@/screens/modules/Reminders";
import SummaryCard from "@/screens/summary/SummaryCard";
import { AreaTheme } from "@/theme";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

function Review({ today }: { today: Day }) {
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

/** What stands below the tasks. It waits for the next frame, so that the top of Today shows sooner. */
export default function RestOfDay({ today }: { today: Day }) {
	if (!useDeferredValue(true, false)) return null;
	return (
		<>
			<TodayEvents today={today} />
			<AreaTheme area="reminders">
				<TodayReminders />
			</AreaTheme>
			<TodayGoals today={today} />
			<Review today={today} />
			<BackupPrompt />
		</>
	);
}
