import { ActionButton, Icon, ListRow, Stack } from "@/components";
import { commit } from "@/database";
import { askToConfirm, useRouter, useSingleWrite, useToday, useZoneOffset } from "@/hooks";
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
	await commit(fastTable.put(endedAt(fast, stampNow())));
}

export default function RunningFast({ fast }: { fast: Fast }) {
	useZoneOffset();
	const router = useRouter();
	const today = useToday();
	const write = useSingleWrite();
	return (
		<>
			<RunningRing fast={fast} />
			<ActionButton
				look="filled"
				label={t("fasting.end")}
				onPress={() => write(() => endFast(fast))}
				testID="fast-toggle"
			/>
			<Stack gap="rows">
				<ListRow
					title={showMoment(stampAt(instantOf(fast.start)), today)}
					detail={t("fasting.started")}
					trailing={<Icon name="create-outline" />}
					accessibilityHint={t("fasting.correctHint")}
					onPress={() => router.navigate("FastEditor", { fast })}
					testID="fast-start"
				/>
				<ListRow
					title={showMoment(stampAt(plannedEnd(fast)), today)}
					detail={t("fasting.plannedEnd")}
					testID="fast-planned-end"
				/>
			</Stack>
		</>
	);
}
