import { StyleSheet, View } from "react-native";
import { AppText, ProgressRow } from "@/components";
import { attempt, useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { FAST_EMOJI, SPACE } from "@/theme";
import { activeFast } from "../database";
import type { Fast } from "../types";
import { useProtocols } from "../useProtocols";
import { useRunningFast } from "../useRunningFast";
import { timerText } from "../utils/timer";
import { showTimeLeft } from "../wording";
import { startFast } from "../writes";

function RunningRow({ fast }: { fast: Fast }) {
	const router = useRouter();
	const { elapsed, percent, minutesLeft } = useRunningFast(fast);

	return (
		<ProgressRow
			emoji={FAST_EMOJI}
			label={t("fasting.one")}
			percent={percent}
			accessibilityHint={t("fasting.openHint")}
			onPress={() => router.navigate("Tabs", { screen: "Fasting" })}
			testID="quick-fast"
		>
			<View style={sheet.words} testID="fast-card">
				<AppText kind="buttonLabel" style={sheet.timer} testID="fast-progress">
					{`${t("fasting.one")} ${timerText(elapsed)} (${percent}%)`}
				</AppText>
				{minutesLeft > 0 && (
					<AppText kind="metaLine" tone="muted" testID="fast-left">
						{showTimeLeft(minutesLeft)}
					</AppText>
				)}
			</View>
		</ProgressRow>
	);
}

/** Today's row: one tap starts the chosen protocol, and a running fast leads to its tab. */
export default function QuickFast() {
	const fast = useQuery(activeFast());
	const { chosen } = useProtocols();
	if (fast) return <RunningRow fast={fast} />;
	if (fast === undefined || !chosen) return null;

	return (
		<ProgressRow
			emoji={FAST_EMOJI}
			label={t("fasting.one")}
			aria-label={t("fasting.startProtocol", { protocol: chosen.name })}
			onPress={() => attempt(() => startFast(chosen))}
			testID="quick-fast"
		>
			<AppText kind="buttonLabel" style={sheet.timer}>{`${t("fasting.one")} ${chosen.name}`}</AppText>
			<AppText kind="buttonLabel" tone="accent">
				{t("fasting.quickStart")}
			</AppText>
		</ProgressRow>
	);
}

const sheet = StyleSheet.create({
	words: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.rows },
	timer: { flexGrow: 1, flexShrink: 1, fontVariant: ["tabular-nums"] },
});
