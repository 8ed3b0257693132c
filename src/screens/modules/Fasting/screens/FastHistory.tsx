import { AppText, EmptyNotice, Icon, ListRow, PagedList } from "@/components";
import { usePages, useQuery, useRouter, useToday } from "@/hooks";
import { showDuration, showMoment, t } from "@/i18n";
import { instantOf, MINUTE } from "@/utils/timestamps";
import { allProtocols, pastFastsPage } from "../database";
import type { Fast } from "../types";
import { elapsedAt } from "../utils/timer";

const FASTS_A_PAGE = 30;

export default function FastHistory() {
	const router = useRouter();
	const today = useToday();
	const protocols = useQuery(allProtocols());
	const pages = usePages(pastFastsPage, FASTS_A_PAGE);

	function drawFast(fast: Fast) {
		const isCompleted = fast.status === "completed";
		const protocol = protocols?.find(({ id }) => id === fast.protocolId)?.name ?? "";
		const minutes = Math.floor(elapsedAt(fast, instantOf(fast.end ?? fast.start)) / MINUTE);
		return (
			<ListRow
				title={showMoment(fast.start, today)}
				detail={`${protocol} · ${t(isCompleted ? "fasting.completed" : "fasting.endedEarly")}`}
				leading={
					<Icon
						name={isCompleted ? "checkmark-circle" : "remove-circle-outline"}
						tone={isCompleted ? "accent" : "muted"}
					/>
				}
				onPress={() => router.navigate("FastEditor", { fast })}
				testID="fast-row"
			>
				<AppText kind="number" tone="accent">
					{showDuration(minutes)}
				</AppText>
			</ListRow>
		);
	}

	const empty = <EmptyNotice emoji="⏳" title={t("fasting.historyEmpty")} hint={t("fasting.historyEmptyHint")} />;
	return <PagedList {...pages} draw={drawFast} empty={empty} />;
}
