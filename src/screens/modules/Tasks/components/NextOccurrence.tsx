import { Icon, ListRow } from "@/components";
import { useOpenInPlace, useQuery, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { listedOccurrence } from "../seriesReads";

/** Leads from any other occurrence to the listed one, where the repeat is changed. */
export default function NextOccurrence({ seriesId }: { seriesId: string }) {
	const openInPlace = useOpenInPlace("TaskEditor");
	const today = useToday();
	const next = useQuery(listedOccurrence(seriesId));
	if (!next) return null;
	return (
		<ListRow
			title={t("tasks.next", { day: showNearDay(next.dueDate, today) })}
			detail={t("tasks.nextHint")}
			leading={<Icon name="repeat" />}
			trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
			onPress={() => openInPlace({ id: next.id })}
			testID="task-next"
		/>
	);
}
