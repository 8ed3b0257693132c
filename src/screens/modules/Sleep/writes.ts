import { askToConfirm, oneADay } from "@/hooks";
import { showDuration, t } from "@/i18n";
import { sleepOn, sleepTable } from "./database";
import type { SleepEntry } from "./types";

const showLength = ({ durationMin }: SleepEntry): string => showDuration(durationMin);

export const putNight = oneADay(sleepTable, showLength);

/** A second night for a day asks before it replaces the first. With the same times it is that night, corrected. */
export async function saveNight(night: SleepEntry, from: SleepEntry | undefined): Promise<void | false> {
	const [other] = await sleepOn(night.date, 1, 0).load();
	if (!other || other.id === night.id) return putNight(night, from);
	if (!from && other.bedtime === night.bedtime && other.wakeTime === night.wakeTime)
		return putNight({ ...night, id: other.id }, other);

	const message = t("sleep.replaceMessage", { before: showLength(other), after: showLength(night) });
	return (
		(await askToConfirm({ title: t("sleep.replaceTitle"), message, action: t("sleep.replace") })) &&
		putNight(night, from)
	);
}
