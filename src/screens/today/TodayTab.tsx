import { IconButton, Page, TabFrame } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import BackupPrompt from "@/screens/backup/BackupPrompt";
import { QuickMood } from "@/screens/modules/Mood";
import SummaryCard from "@/screens/summary/SummaryCard";
import { AreaTheme } from "@/theme";
import AddButton from "./AddButton";
import DayHealth from "./DayHealth";
import DayPlan from "./DayPlan";
import { useTodaySummary } from "./useTodaySummary";

function TodaySummary() {
	const today = useToday();
	const summary = useTodaySummary(today);
	return summary && <SummaryCard summary={summary} testID="summary-card" />;
}

export default function TodayTab() {
	const router = useRouter();
	const today = useToday();
	const actions = (
		<>
			<IconButton
				icon="settings-outline"
				label={t("settings.title")}
				onPress={() => router.navigate("Settings")}
				testID="open-settings"
			/>
			<AddButton />
		</>
	);
	// Mood comes first, so that it is in sight however busy the day.
	return (
		<TabFrame title={t("tabs.Today")} subtitle={showDayHeading(today, "full")} actions={actions}>
			<Page>
				<AreaTheme area="health">
					<QuickMood />
				</AreaTheme>
				<DayHealth today={today}>{null}</DayHealth>
				<DayPlan today={today} />
				<AreaTheme area="health">
					<TodaySummary />
				</AreaTheme>
				<BackupPrompt />
			</Page>
		</TabFrame>
	);
}
