import { IconButton, Page, TabFrame } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import BackupPrompt from "@/screens/backup/BackupPrompt";
import { TodayEvents } from "@/screens/modules/Events";
import { QuickFast } from "@/screens/modules/Fasting";
import { TodayGoals } from "@/screens/modules/Goals";
import { QuickMood } from "@/screens/modules/Mood";
import { TodayReminders } from "@/screens/modules/Reminders";
import { DayTasks } from "@/screens/modules/Tasks";
import { AreaTheme } from "@/theme";
import AddButton from "./AddButton";
import DayHealth from "./DayHealth";
import DayReview from "./DayReview";
import EmptyDay from "./EmptyDay";

/** It reads no records itself, so a write redraws only the parts that show them. */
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
	// What is logged in passing comes first, so that it is in sight however busy the day.
	return (
		<TabFrame title={t("tabs.Today")} subtitle={showDayHeading(today, "full")} actions={actions}>
			<Page>
				<AreaTheme area="health">
					<QuickMood />
				</AreaTheme>
				<DayHealth today={today}>
					<AreaTheme area="fasting">
						<QuickFast />
					</AreaTheme>
				</DayHealth>
				<EmptyDay today={today} />
				<DayTasks today={today} />
				<TodayEvents today={today} />
				<AreaTheme area="reminders">
					<TodayReminders />
				</AreaTheme>
				<TodayGoals today={today} />
				<DayReview today={today} />
				<BackupPrompt />
			</Page>
		</TabFrame>
	);
}
