import { showDay, t } from "@/i18n";
import type { Day } from "@/types/time";
import { KINDS, type Contents, type Counts, type Restored } from "./types";

const listed = (counts: Counts): string =>
	KINDS.filter((kind) => counts[kind] > 0)
		.map((kind) => t(`backup.kinds.${kind}`, { count: counts[kind] }))
		.join(", ");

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
