import { Dot, EmptyNotice, IconButton, PagedList, SectionTitle, TabFrame } from "@/components";
import PermissionBanner from "@/components/PermissionBanner";
import { useClock, usePages, useQuery, useRouter } from "@/hooks";
import { showNearDay, showTime, showWeekday, t } from "@/i18n";
import type { Day } from "@/types/time";
import { dayOf, instantOf } from "@/utils/timestamps";
import { categoryLabel } from "../categories";
import ReminderRow from "../components/ReminderRow";
import { allCategories, currentReminders, pastRemindersPage } from "../database";
import type { Reminder } from "../types";
import { nextDue } from "../utils/firings";

const PAST_AT_FIRST = 3;
const PAST_A_PAGE = 20;

function showRepeat({ repeat, date, weekdays }: Reminder, today: Day): string {
	if (date !== null) return showNearDay(date, today);
	return repeat === "custom"
		? weekdays.map((day) => showWeekday(day, "weekday")).join(", ")
		: t(`reminders.repeats.${repeat}`);
}

export default function RemindersTab() {
	const router = useRouter();
	const { now } = useClock();
	const today = dayOf(now);
	const categories = useQuery(allCategories());
	const current = useQuery(currentReminders(today));
	const past = usePages((limit, offset) => pastRemindersPage(today, limit, offset), PAST_A_PAGE, PAST_AT_FIRST);

	// Earlier days' reminders pile up with the years, so they follow the categories as a group that loads in pages.
	const grouped = categories?.flatMap(({ id }) => current?.filter(({ categoryId }) => categoryId === id) ?? []);
	const isEarlier = ({ date }: Reminder): boolean => date !== null && date < today;
	const categoryOf = ({ categoryId }: Reminder) => categories?.find(({ id }) => id === categoryId);

	function heading(reminder: Reminder, previous: Reminder | undefined) {
		if (isEarlier(reminder))
			return !(previous && isEarlier(previous)) && <SectionTitle title={t("reminders.earlier")} />;
		const category = reminder.categoryId !== previous?.categoryId && categoryOf(reminder);
		return category && <SectionTitle title={categoryLabel(category)} leading={<Dot color={category.color} />} />;
	}

	function drawReminder(reminder: Reminder) {
		const isPast = reminder.date !== null && nextDue(reminder, instantOf(now)) === null;
		const category = isEarlier(reminder) && categoryOf(reminder);
		const state = isPast ? t("reminders.past") : !reminder.enabled && t("reminders.off");
		const detail = [showTime(reminder.time), showRepeat(reminder, today), category && categoryLabel(category), state];
		return (
			<ReminderRow
				reminder={reminder}
				detail={detail.filter(Boolean).join(" · ")}
				isLive={!state}
				testID="reminder-row"
			/>
		);
	}

	const add = (
		<IconButton
			look="filled"
			icon="add"
			label={t("reminders.add")}
			onPress={() => router.navigate("ReminderEditor", {})}
			testID="new-reminder"
		/>
	);
	return (
		<TabFrame title={t("reminders.title")} actions={add}>
			<PagedList
				items={grouped && past.items && [...grouped, ...past.items]}
				loadMore={past.loadMore}
				asksForMore
				header={<PermissionBanner />}
				heading={heading}
				draw={drawReminder}
				empty={<EmptyNotice emoji="🔔" title={t("reminders.empty")} hint={t("reminders.emptyHint")} />}
			/>
		</TabFrame>
	);
}
