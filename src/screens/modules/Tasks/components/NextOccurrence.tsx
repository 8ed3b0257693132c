import { Icon, ListRow } from "@/components";
import { useOpenInPlace, useQuery, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { openOccurrence } from "../database";
import type { TaskFilter } from "../types";

/** Leads from a finished occurrence to the open one, where the repeat is changed. */
export default function NextOccurrence({ seriesId, list }: { seriesId: string; list?: TaskFilter }) {
	const openInPlace = useOpenInPlace("TaskEditor");
	const today = useToday();
	const next = useQuery(openOccurrence(seriesId));
	if (!next) return null;
	return (
		<ListRow
			title={t("tasks.next", { day: showNearDay(next.dueDate, today) })}
			detail={t("tasks.nextHint")}
			leading={<Icon name="repeat" />}
			trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
			onPress={() => openInPlace({ id: next.id, list })}
			testID="task-next"
		/>
	);
}
