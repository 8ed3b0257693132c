import { IconButton, Page, TabFrame } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { QuickFast } from "@/screens/modules/Fasting";
import { QuickMood } from "@/screens/modules/Mood";
import { DayTasks } from "@/screens/modules/Tasks";
import { AreaTheme } from "@/theme";
import AddButton from "./AddButton";
import DayHealth from "./DayHealth";
import EmptyDay from "./EmptyDay";
import RestOfDay from "./RestOfDay";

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
				<RestOfDay today={today} />
			</Page>
		</TabFrame>
	);
}
