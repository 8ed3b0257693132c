import { ActionButton, Icon, ListRow, PermissionBanner, ScheduleWarning, Stack } from "@/components";
import { attempt, useClock, useRouter, useToday, useZone } from "@/hooks";
import { showMoment, t } from "@/i18n";
import { instantOf, stampAt } from "@/utils/timestamps";
import type { Fast } from "../types";
import { plannedEnd } from "../utils/timer";
import { endFast } from "../writes";
import RunningRing from "./RunningRing";

export default function RunningFast({ fast }: { fast: Fast }) {
	const zone = useZone();
	const router = useRouter();
	const today = useToday();
	const isTargetAhead = useClock(({ now }) => instantOf(now) < plannedEnd(fast));
	const pickEnd = (): void => router.navigate("FastEditor", { id: fast.id, isEnding: true });
	return (
		<>
			<RunningRing fast={fast} />
			<ActionButton
				look="filled"
				label={t("fasting.end")}
				onPress={() => attempt(() => endFast(fast, pickEnd))}
				testID="fast-toggle"
			/>
			<Stack gap="rows">
				<ListRow
					title={showMoment(stampAt(instantOf(fast.start), zone), today)}
					detail={`${t("fasting.started")} · ${fast.protocolName}`}
					trailing={<Icon name="create-outline" />}
					accessibilityHint={t("fasting.correctHint")}
					onPress={() => router.navigate("FastEditor", { id: fast.id })}
					testID="fast-start"
				/>
				<ListRow
					title={showMoment(stampAt(plannedEnd(fast), zone), today)}
					detail={t("fasting.plannedEnd")}
					testID="fast-planned-end"
				>
					{isTargetAhead && <ScheduleWarning id={fast.id} />}
				</ListRow>
			</Stack>
			{isTargetAhead && <PermissionBanner />}
		</>
	);
}
