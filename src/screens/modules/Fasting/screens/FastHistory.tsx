import { AppText, EmptyNotice, Icon, ListRow, PagedList } from "@/components";
import { usePages, useRouter, useToday } from "@/hooks";
import { showDuration, showMoment, t } from "@/i18n";
import { instantOf, MINUTE } from "@/utils/timestamps";
import { pastFastsPage } from "../database";
import type { Fast } from "../types";
import { elapsedAt } from "../utils/timer";

const FASTS_A_PAGE = 30;

export default function FastHistory() {
	const router = useRouter();
	const today = useToday();
	const pages = usePages(pastFastsPage, FASTS_A_PAGE);

	function drawFast(fast: Fast) {
		const isCompleted = fast.status === "completed";
		const minutes = Math.floor(elapsedAt(fast, instantOf(fast.end ?? fast.start)) / MINUTE);
		return (
			<ListRow
				title={showMoment(fast.start, today)}
				detail={`${fast.protocolName} · ${t(isCompleted ? "fasting.completed" : "fasting.endedEarly")}`}
				leading={
					<Icon
						name={isCompleted ? "checkmark-circle" : "remove-circle-outline"}
						tone={isCompleted ? "accent" : "muted"}
					/>
				}
				onPress={() => router.navigate("FastEditor", { id: fast.id })}
				testID="fast-row"
			>
				<AppText kind="buttonLabel" tone="accent">
					{showDuration(minutes)}
				</AppText>
			</ListRow>
		);
	}

	const empty = <EmptyNotice emoji="⏳" title={t("fasting.historyEmpty")} hint={t("fasting.historyEmptyHint")} />;
	return <PagedList {...pages} draw={drawFast} empty={empty} />;
}
