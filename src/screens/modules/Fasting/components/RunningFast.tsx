import { ActionButton, Icon, ListRow, Stack } from "@/components";
import { commit } from "@/database";
import { askToConfirm, attempt, useRouter, useToday, useZone } from "@/hooks";
import { showMoment, t } from "@/i18n";
import { instantOf, stampAt, stampNow } from "@/utils/timestamps";
import { fastTable } from "../database";
import type { Fast } from "../types";
import { endedAt, plannedEnd } from "../utils/timer";
import RunningRing from "./RunningRing";

async function endFast(fast: Fast): Promise<void> {
	const question = {
		title: t("fasting.endEarlyTitle"),
		message: t("fasting.endEarlyMessage"),
		action: t("fasting.end"),
	};
	if (Date.now() < plannedEnd(fast) && !(await askToConfirm(question))) return;
	await commit(fastTable.put(endedAt(fast, stampNow()), fast));
}

export default function RunningFast({ fast }: { fast: Fast }) {
	const zone = useZone();
	const router = useRouter();
	const today = useToday();
	return (
		<>
			<RunningRing fast={fast} />
			<ActionButton
				look="filled"
				label={t("fasting.end")}
				onPress={() => attempt(() => endFast(fast))}
				testID="fast-toggle"
			/>
			<Stack gap="rows">
				<ListRow
					title={showMoment(stampAt(instantOf(fast.start), zone), today)}
					detail={t("fasting.started")}
					trailing={<Icon name="create-outline" />}
					accessibilityHint={t("fasting.correctHint")}
					onPress={() => router.navigate("FastEditor", { id: fast.id })}
					testID="fast-start"
				/>
				<ListRow
					title={showMoment(stampAt(plannedEnd(fast), zone), today)}
					detail={t("fasting.plannedEnd")}
					testID="fast-planned-end"
				/>
			</Stack>
		</>
	);
}
