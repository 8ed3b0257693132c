import { IconButton, Page, TabFrame } from "@/components";
import { useReleaseOnLeaving, useRouter, useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import BackupPrompt from "@/screens/backup/BackupPrompt";
import ReachedHaptic from "@/screens/daily/components/ReachedHaptic";
import { QuickMood } from "@/screens/modules/Mood";
import { DayTasks } from "@/screens/modules/Tasks";
import AddButton from "./AddButton";
import DayAgenda from "./DayAgenda";
import DayReview from "./DayReview";
import EmptyDay from "./EmptyDay";
import HealthTiles from "./HealthTiles";
import WaterAndFast from "./WaterAndFast";

/** It reads no records itself, so a write redraws only the parts that show them. */
export default function TodayTab() {
	const router = useRouter();
	const today = useToday();
	useReleaseOnLeaving();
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
	return (
		<TabFrame title={t("tabs.Today")} subtitle={showDayHeading(today, "full")} actions={actions}>
			<Page isDense>
				<QuickMood />
				<DayAgenda today={today}>
					<WaterAndFast today={today} />
					<EmptyDay today={today} />
					<DayTasks key={today} today={today} />
					<HealthTiles today={today} />
				</DayAgenda>
				<DayReview today={today} />
				<BackupPrompt />
			</Page>
			<ReachedHaptic date={today} />
		</TabFrame>
	);
}
