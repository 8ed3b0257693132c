import type { Outcome } from "@/database";
import { showDay, t, type MessageKey } from "@/i18n";
import { ALL_RECORDS } from "@/screens/records";
import { currentSettings, isTracked } from "@/settings";
import type { Day } from "@/types/time";
import { hasAny } from "@/utils/changedFields";
import { isDay } from "@/utils/days";
import { groupedBy } from "@/utils/groupedBy";
import { sum } from "@/utils/sum";
import type { Counts, DateRange, Report, Unreadable } from "./types";

const OUTCOMES = ["added", "updated", "joined", "leftOut"] as const;

/** What is switched off is counted, but not named. */
function shownKind(kind: MessageKey): MessageKey {
	const { trackedAs } = ALL_RECORDS.find(({ countedAs }) => countedAs === kind) ?? {};
	return trackedAs && !isTracked(currentSettings(), trackedAs) ? "backup.kinds.other" : kind;
}

function listed(counts: Counts): string {
	const kinds = [...ALL_RECORDS.flatMap(({ countedAs }) => countedAs ?? []), "backup.kinds.settings" as const];
	return [...groupedBy(kinds, shownKind)]
		.flatMap(([shown, own]) => {
			const count = sum(own.map((kind) => counts[kind] ?? 0));
			return count > 0 ? t(shown, { count }) : [];
		})
		.join(", ");
}

// A day shows its year when it is of another year than the one given, and a backup's always should.
const withYear = (day: Day): string => showDay(day, "short", "0000-01-01");

export const showDates = ({ first, last }: DateRange): string =>
	[...new Set([first, last])].flatMap((day) => (day ? withYear(day) : [])).join(" – ");

function showUnreadable({ kind, count, names }: Unreadable[number]): string {
	const shown = [
		...names.map((name) => (isDay(name) ? withYear(name) : `“${name}”`)),
		...(count > names.length ? ["…"] : []),
	];
	return `${t(shownKind(kind), { count })}${names.length > 0 ? ` (${shown.join(", ")})` : ""}`;
}

export type ReportLine = { name: Outcome | "unreadable"; records: string };

/** The question and the result are worded from the same lines. */
export function linesOf({ counts }: Report, unreadable: Unreadable): ReportLine[] {
	const lines: ReportLine[] = [
		...OUTCOMES.map((name) => ({ name, records: listed(counts[name]) })),
		{ name: "unreadable", records: unreadable.map(showUnreadable).join(", ") },
	];
	return lines.filter(({ records }) => records !== "");
}

export const changesAnything = ({ counts: { added, updated, joined } }: Report): boolean =>
	[added, updated, joined].some(hasAny);

export function describeRestored(report: Report, unreadable: Unreadable): string {
	const stopped = report.starts.filter(({ isOn }) => !isOn).map(({ title }) => title);
	return [
		t(changesAnything(report) ? "backup.restore.done" : "backup.restore.nothingNew"),
		...linesOf(report, unreadable).map(({ name, records }) => t(`backup.restore.did.${name}`, { records })),
		...(stopped.length > 0 ? [t("backup.restore.did.stopped", { records: stopped.join(", ") })] : []),
	].join("\n");
}
