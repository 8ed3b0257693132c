import { QuickTile } from "@/components";
import { attempt, useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { activeFast } from "../database";
import type { Fast } from "../types";
import { useProtocols } from "../useProtocols";
import { useRunningFast } from "../useRunningFast";
import { timerText } from "../utils/timer";
import { startFast } from "../writes";

const tile = () => ({
	emoji: "⏳",
	label: t("fasting.one"),
	invitation: t("fasting.quickStart"),
	testID: "quick-fast",
});

function RunningTile({ fast }: { fast: Fast }) {
	const router = useRouter();
	const { elapsed, percent, isReached } = useRunningFast(fast);
	return (
		<QuickTile
			{...tile()}
			label={`${t("fasting.one")} (${percent}%)`}
			value={timerText(elapsed)}
			contentsTestID="fast-card"
			wordsTestID="fast-progress"
			isReached={isReached}
			accessibilityHint={t("fasting.openHint")}
			onPress={() => router.navigate("Tabs", { screen: "Fasting" })}
		/>
	);
}

/** Today's tile: one tap starts the last protocol, and a running fast leads to its tab. */
export default function QuickFast() {
	const fast = useQuery(activeFast());
	const { chosen } = useProtocols();
	if (fast) return <RunningTile fast={fast} />;
	if (fast === undefined || !chosen) return <QuickTile {...tile()} value={undefined} />;
	return (
		<QuickTile
			{...tile()}
			label={`${t("fasting.one")} ${chosen.builtIn ? chosen.name : ""}`.trim()}
			value={null}
			aria-label={t("fasting.startProtocol", { protocol: chosen.name })}
			onPress={() => attempt(() => startFast(chosen))}
		/>
	);
}
