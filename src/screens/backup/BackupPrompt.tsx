import { defineQuery, ENTRY_TABLES, selectRows } from "@/database";
import { useQuery, useToday } from "@/hooks";
import { remember, usePreferences } from "@/settings";
import type { Day } from "@/types/time";
import { daysBetween, shiftDay } from "@/utils/days";
import BackupOffer from "./BackupOffer";

const RECORD_DAYS = 14;
const QUIET_DAYS = 30;

const OLD_RECORDS = [
	...ENTRY_TABLES.map((table) => `${table} WHERE date <= ?1`),
	"tasks WHERE dueDate <= ?1",
	"fasts WHERE endRank < julianday(?1) + 1",
].map((rows) => `EXISTS (SELECT 1 FROM ${rows})`);

// It is read once a day and after a restore, which announces every table, so that no other save waits for it.
const hasRecordsBy = defineQuery([{ name: "settings" }], async (day: Day) => {
	return (await selectRows(`SELECT 1 WHERE ${OLD_RECORDS.join(" OR ")}`, day)).length > 0;
});

function OfferIfWorthIt({ today }: { today: Day }) {
	const isWorthIt = useQuery(hasRecordsBy(shiftDay(today, -RECORD_DAYS)));
	return isWorthIt ? <BackupOffer onLater={() => remember("backupPutOffOn", today)} /> : null;
}

/** Offers a backup after two weeks of records, unless one was saved or put off in the last 30 days. */
export default function BackupPrompt() {
	const today = useToday();
	// A day far ahead comes from a wrong clock, and must not silence the card until then.
	const isRecent = (day?: string | null): boolean => !!day && Math.abs(daysBetween(day as Day, today)) < QUIET_DAYS;
	const isQuiet = usePreferences(({ backupSavedOn, backupPutOffOn }) => [backupSavedOn, backupPutOffOn].some(isRecent));
	return isQuiet ? null : <OfferIfWorthIt today={today} />;
}
