import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";

/** A form's `placeOf` for a dated record: its day, unless that is the one on the screen behind. */
export function placeOfEntry({ date }: { date: Day }, dayBehind: Day): string | undefined {
	return date === dayBehind ? undefined : showNearDay(date, dayOf(stampNow()));
}
