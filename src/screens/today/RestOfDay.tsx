import { memo, useDeferredValue, useState } from "react";
import { ActionButton } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import BackupPrompt from "@/screens/backup/BackupPrompt";
import { TodayEvents } from "@/screens/modules/Events";
import { TodayGoals } from "@/screens/modules/Goals";
import { TodayReminders } from "@/screens/modules/Reminders";
import SummaryCard from "@/screens/summary/SummaryCard";
import type { DaySummary } from "@/screens/summary/useDaySummary";
import { AreaTheme } from "@/theme";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

const Sections = memo(function Sections({ today }: { today: Day }) {
	return (
		<>
			<TodayEvents today={today} />
			<AreaTheme area="reminders">
				<TodayReminders />
			</AreaTheme>
			<TodayGoals today={today} />
		</>
	);
});

const Review = memo(function Review({ summary }: { summary: DaySummary }) {
	const router = useRouter();
	return (
		<>
			<SummaryCard summary={summary} testID="summary-card" />
			<ActionButton
				icon="stats-chart-outline"
				label={t("week.open")}
				onPress={() => router.navigate("Week", {})}
				testID="open-week"
			/>
			<BackupPrompt />
		</>
	);
});

/** What stands below the tasks. At launch and after a tick it follows a moment later, so that the top shows sooner. */
export default function RestOfDay({ today }: { today: Day }) {
	const summary = useDeferredValue(useTodaySummary(today));
	const [hasStarted, setHasStarted] = useState(false);
	if (summary && !hasStarted) setHasStarted(true);
	return (
		<>
			{hasStarted && <Sections today={today} />}
			{summary?.facts.date === today && <Review summary={summary} />}
		</>
	);
}
