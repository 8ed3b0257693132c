import { IconButton, Page, TabFrame } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { QuickMood } from "@/screens/modules/Mood";
import { Hydration } from "@/screens/modules/Water";
import SummaryCard from "@/screens/summary/SummaryCard";
import { useDaySummary } from "@/screens/summary/useDaySummary";
import { AreaTheme } from "@/theme";
import AddButton from "./AddButton";
import DayPlan from "./DayPlan";

function TodaySummary() {
	const today = useToday();
	const summary = useDaySummary(today);
	return summary?.facts.date === today && <SummaryCard summary={summary} testID="summary-card" />;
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
				<DayPlan today={today} />
				<AreaTheme area="health">
					<Hydration onOpen={() => router.navigate("WaterEditor", { date: today })} />
					<TodaySummary />
				</AreaTheme>
			</Page>
		</TabFrame>
	);
}
