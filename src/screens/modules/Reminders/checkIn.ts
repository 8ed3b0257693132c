import { commit, newId } from "@/database";
import { speak } from "@/hooks";
import { showTime, t } from "@/i18n";
import type { Time } from "@/types/time";
import { stampNow } from "@/utils/timestamps";
import { categoryNamed, HEALTH_CATEGORY_ID } from "./categories";
import { allCategories, categoryTable, checkInReminder, reminderTable } from "./database";

export const CHECK_IN_TIME: Time = "20:00";

/** Makes the mood check-in, unless there is one. It goes under Health, which is made anew if it was removed. */
export async function addCheckIn(): Promise<void> {
	await commit(async () => {
		if (await checkInReminder().load()) return [];
		const categories = await allCategories().load();
		const category =
			categories.find((known) => known.id === HEALTH_CATEGORY_ID) ??
			categoryNamed(categories, t("reminders.categories.health"));
		return [
			categoryTable.put(category),
			reminderTable.put({
				id: newId(),
				title: t("checkIn.question"),
				time: CHECK_IN_TIME,
				date: null,
				repeat: "daily",
				weekdays: [],
				categoryId: category.id,
				enabled: true,
				notificationIds: [],
				setAt: stampNow(),
				isCheckIn: true,
			}),
		];
	});
	speak(t("checkIn.added", { time: showTime(CHECK_IN_TIME) }));
}
