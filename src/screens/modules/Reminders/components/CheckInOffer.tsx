import { Icon, ListRow, ScheduleWarning } from "@/components";
import { attempt, useQuery, useRouter, useToday } from "@/hooks";
import { showTime, t } from "@/i18n";
import { addCheckIn, CHECK_IN_TIME } from "../checkIn";
import { checkInReminder } from "../database";
import { showRingDays } from "../wording";

/** Offers a daily reminder that opens the mood form. Once there is one, it leads to that reminder's editor. */
export default function CheckInOffer() {
	const router = useRouter();
	const today = useToday();
	const reminder = useQuery(checkInReminder());
	if (reminder === undefined) return null;

	if (reminder === null) {
		return (
			<ListRow
				title={t("checkIn.offer")}
				detail={t("checkIn.hint", { time: showTime(CHECK_IN_TIME) })}
				leading={<Icon name="notifications-outline" tone="muted" />}
				trailing={<Icon name="add-circle" size={28} />}
				onPress={() => attempt(addCheckIn)}
				testID="check-in-offer"
			/>
		);
	}

	const { id, time, enabled } = reminder;
	return (
		<ListRow
			title={t("checkIn.title")}
			detail={`${showTime(time)} · ${enabled ? showRingDays(reminder, today) : t("reminders.off")}`}
			leading={
				<Icon name={enabled ? "notifications" : "notifications-off-outline"} tone={enabled ? "accent" : "muted"} />
			}
			trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
			onPress={() => router.navigate("ReminderEditor", { id })}
			testID="check-in"
		>
			{enabled && <ScheduleWarning id={id} />}
		</ListRow>
	);
}
