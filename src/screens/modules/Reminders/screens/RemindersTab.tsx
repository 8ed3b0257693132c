import { Dot, EmptyNotice, IconButton, PagedList, PermissionBanner, SectionTitle, TabFrame } from "@/components";
import { useClock, usePages, useQuery, useRouter } from "@/hooks";
import { showTime, t } from "@/i18n";
import { dayOf, instantOf } from "@/utils/timestamps";
import { categoryLabel } from "../categories";
import DoseRow from "../components/DoseRow";
import ReminderRow from "../components/ReminderRow";
import { allCategories, currentReminders, currentTicks, pastRemindersPage } from "../database";
import type { Reminder } from "../types";
import { doseOn } from "../utils/due";
import { nextDue } from "../utils/firings";
import { showRingDays } from "../wording";

const PAST_AT_FIRST = 3;
const PAST_A_PAGE = 20;

export default function RemindersTab() {
	const router = useRouter();
	const { now, zone } = useClock();
	const today = dayOf(now);
	const categories = useQuery(allCategories());
	const current = useQuery(currentReminders(today));
	const ticks = useQuery(currentTicks(today));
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
		const [dose] = doseOn(reminder, today, ticks ?? [], now, zone);
		const state = isPast ? t("reminders.past") : !reminder.enabled && t("reminders.off");
		const detail = [showTime(reminder.time), showRingDays(reminder, today), category && categoryLabel(category), state]
			.filter(Boolean)
			.join(" · ");
		if (dose) return <DoseRow isListed dose={dose} detail={detail} />;
		return <ReminderRow reminder={reminder} detail={detail} isSilent={state !== false} testID="reminder-row" />;
	}

	const actions = (
		<>
			<IconButton
				icon="pricetags-outline"
				label={t("categories.title")}
				onPress={() => router.navigate("Categories")}
				testID="open-categories"
			/>
			<IconButton
				look="filled"
				icon="add"
				label={t("reminders.add")}
				onPress={() => router.navigate("ReminderEditor", {})}
				testID="new-reminder"
			/>
		</>
	);
	return (
		<TabFrame title={t("reminders.title")} actions={actions}>
			<PagedList
				items={ticks && grouped && past.items && [...grouped, ...past.items]}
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
