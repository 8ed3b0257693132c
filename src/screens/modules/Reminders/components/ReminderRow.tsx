import { AppText, Icon, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { useScheduleStatus } from "@/notifications";
import type { Reminder } from "../types";

/** `isLive` is false for one that is off or past: it needs no notification, so it gets no warning. */
type Props = { reminder: Reminder; detail: string; isLive: boolean; testID: string };

export default function ReminderRow({ reminder, detail, isLive, testID }: Props) {
	const router = useRouter();
	const trouble = useScheduleStatus(({ permission, troubles }) =>
		permission === "denied" ? permission : troubles[reminder.id],
	);
	const warning = isLive && trouble;
	return (
		<ListRow
			title={reminder.title}
			detail={detail}
			leading={
				<Icon
					name={isLive ? "notifications-outline" : "notifications-off-outline"}
					tone={isLive ? "accent" : "muted"}
				/>
			}
			trailing={warning && <Icon name="warning" tone="danger" testID="reminder-warning" />}
			onPress={() => router.navigate("ReminderEditor", { id: reminder.id })}
			testID={testID}
		>
			{warning && (
				<AppText kind="metaLine" tone="danger">
					{t(`reminders.troubles.${warning}`)}
				</AppText>
			)}
		</ListRow>
	);
}
