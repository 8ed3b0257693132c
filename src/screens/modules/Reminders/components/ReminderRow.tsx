import { Icon, ListRow } from "@/components";
import ScheduleWarning from "@/components/ScheduleWarning";
import { useRouter } from "@/hooks";
import type { Reminder } from "../types";

/** `isLive` is false for one that is off or past: it needs no notification, so it gets no warning. */
type Props = { reminder: Reminder; detail: string; isLive: boolean; testID: string };

export default function ReminderRow({ reminder, detail, isLive, testID }: Props) {
	const router = useRouter();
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
			onPress={() => router.navigate("ReminderEditor", { id: reminder.id })}
			testID={testID}
		>
			{isLive && <ScheduleWarning id={reminder.id} testID="reminder-warning" />}
		</ListRow>
	);
}
