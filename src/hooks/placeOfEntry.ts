import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";

/** A form's `placeOf` for a dated record: its day, unless that is the day that the form was opened from. */
export function placeOfEntry({ date }: { date: Day }, openedOn: Day): string | undefined {
	return date === openedOn ? undefined : showNearDay(date, dayOf(stampNow()));
}
