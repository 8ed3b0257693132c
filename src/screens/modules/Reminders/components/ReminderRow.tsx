import { Icon, ListRow, ScheduleWarning } from "@/components";
import { useRouter } from "@/hooks";
import type { Reminder } from "../types";

/** One that `isSilent` is off or past: it needs no notification, so it gets no warning. */
type Props = { reminder: Reminder; detail: string; isSilent?: boolean; testID: string };

/** A reminder that has nothing to tick today. */
export default function ReminderRow({ reminder: { id, title }, detail, isSilent, testID }: Props) {
	const router = useRouter();
	return (
		<ListRow
			title={title}
			detail={detail}
			leading={
				<Icon
					name={isSilent ? "notifications-off-outline" : "notifications-outline"}
					size={24}
					tone={isSilent ? "muted" : "accent"}
				/>
			}
			onPress={() => router.navigate("ReminderEditor", { id })}
			testID={testID}
		>
			{!isSilent && <ScheduleWarning id={id} testID="reminder-warning" />}
		</ListRow>
	);
}
