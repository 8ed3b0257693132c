import { newId } from "@/database";
import { speak } from "@/hooks";
import { showTime, t } from "@/i18n";
import type { Day, Time, Timestamp } from "@/types/time";
import { dayOf, instantOf, stampNow } from "@/utils/timestamps";
import { checkInReminder, currentTicks } from "./database";
import { currentDoses, dueAt } from "./utils/due";
import { addTick, removeTick, saveCheckIn } from "./writes";

export const CHECK_IN_TIME: Time = "20:00";

export async function addCheckIn(): Promise<void> {
	await saveCheckIn({
		id: newId(),
		title: t("checkIn.question"),
		time: CHECK_IN_TIME,
		date: null,
		repeat: "daily",
		weekdays: [],
		enabled: true,
		notificationIds: [],
		setAt: stampNow(),
		earlierTimes: {},
		isCheckIn: true,
	});
	speak(t("checkIn.added", { time: showTime(CHECK_IN_TIME) }));
}

/** A mood as the check-in sees it. `askedAbout` is the day of the check-in that it was logged from. */
type LoggedMood = { id: string; at: Timestamp; askedAbout?: Day };

/** Ticks the check-in that a new mood answers: the one that it was logged from, or one that was due by then. */
export async function answerCheckIn({ id: moodId, at, askedAbout }: LoggedMood): Promise<void> {
	const checkIn = await checkInReminder().load();
	if (!checkIn) return;
	const now = stampNow();
	const date = askedAbout ?? currentDoses([checkIn], [], now).find((dose) => dueAt(dose) <= instantOf(at))?.date;
	if (date) await addTick({ id: newId(), reminderId: checkIn.id, date, at: now, moodId });
}

/** Takes back a current tick whose mood has been undone or deleted. */
export async function forgetLostAnswers(isLogged: (moodId: string) => Promise<boolean>): Promise<void> {
	for (const { id, moodId } of await currentTicks(dayOf(stampNow())).load()) {
		if (moodId !== null && !(await isLogged(moodId))) await removeTick(id);
	}
}
