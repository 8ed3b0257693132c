import { Section } from "@/components";
import { useClock, useQuery } from "@/hooks";
import { showMoment, showTime, t } from "@/i18n";
import { dayOf, instantOf, stampAt, timeOf } from "@/utils/timestamps";
import { labelOfCategory } from "../categories";
import { allCategories, currentReminders } from "../database";
import { upcomingOf } from "../utils/firings";
import ReminderRow from "./ReminderRow";

const SHOWN = 3;

export default function NextReminders() {
	const { now } = useClock();
	const today = dayOf(now);
	const reminders = useQuery(currentReminders(today)) ?? [];
	const categories = useQuery(allCategories()) ?? [];
	return (
		<Section title={t("reminders.next")}>
			{upcomingOf(reminders, instantOf(now))
				.slice(0, SHOWN)
				.map(({ reminder, due }) => {
					const stamp = stampAt(due);
					const when = dayOf(stamp) === today ? showTime(timeOf(stamp)) : showMoment(stamp, today);
					const detail = `${when} · ${labelOfCategory(categories, reminder.categoryId)}`;
					return <ReminderRow key={reminder.id} reminder={reminder} detail={detail} isLive testID="next-reminder" />;
				})}
		</Section>
	);
}
