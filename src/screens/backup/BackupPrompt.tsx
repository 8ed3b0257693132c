import { defineQuery } from "@/database";
import { useQuery, useToday } from "@/hooks";
import { firstKeptDay } from "@/screens/daily/loggedDays";
import { remember, usePreferences } from "@/settings";
import type { Day } from "@/types/time";
import { daysBetween } from "@/utils/days";
import BackupOffer from "./BackupOffer";

const RECORD_DAYS = 14;
const QUIET_DAYS = 30;

// It is read once a day and after a restore, which announces every table, so that no other save waits for it.
const hasOldRecords = defineQuery([{ name: "settings" }], async (today: Day) => {
	return daysBetween(await firstKeptDay(today).load(), today) >= RECORD_DAYS;
});

function OfferIfWorthIt({ today }: { today: Day }) {
	const isWorthIt = useQuery(hasOldRecords(today));
	return isWorthIt ? <BackupOffer onLater={() => remember("backupPutOffOn", today)} /> : null;
}

/** Offers a backup after two weeks of records, unless one was saved, restored or put off in the last 30 days. */
export default function BackupPrompt() {
	const today = useToday();
	// A day far ahead comes from a wrong clock, and must not silence the card until then.
	const isRecent = (day?: string | null): boolean => !!day && Math.abs(daysBetween(day as Day, today)) < QUIET_DAYS;
	const isQuiet = usePreferences(({ backupSavedOn, backupPutOffOn }) => [backupSavedOn, backupPutOffOn].some(isRecent));
	return isQuiet ? null : <OfferIfWorthIt today={today} />;
}
