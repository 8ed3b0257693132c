import { showDay, t } from "@/i18n";
import { ALL_RECORDS } from "@/screens/records";
import type { Day } from "@/types/time";
import type { Contents, Counts, Restored } from "./types";

function listed(counts: Counts): string {
	return ALL_RECORDS.flatMap(({ table, countedAs }) => {
		const count = counts[table.name] ?? 0;
		return countedAs && count > 0 ? t(countedAs, { count }) : [];
	}).join(", ");
}

// A day shows its year when it is of another year than the one given, and a backup's always should.
const withYear = (day: Day): string => showDay(day, "short", "0000-01-01");

export function describeContents({ counts, first, last }: Contents): string {
	const dates = [...new Set([first, last])].flatMap((day) => (day ? withYear(day) : [])).join(" – ");
	return [dates, listed(counts) || t("backup.restore.noRecords")].filter(Boolean).join("\n");
}

export function describeRestored({ added, kept, settings }: Restored): string {
	return [
		listed(added) ? t("backup.restore.added", { records: listed(added) }) : t("backup.restore.nothingAdded"),
		listed(kept) && t("backup.restore.kept", { records: listed(kept) }),
		settings !== "same" && t(`backup.restore.settings.${settings}`),
	]
		.filter(Boolean)
		.join("\n");
}
