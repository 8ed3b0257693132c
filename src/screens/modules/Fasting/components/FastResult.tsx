import { useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, AppText, Card, Emoji, ProgressBar, Stack } from "@/components";
import { attempt, feelReached, speak, useRouter, useToday } from "@/hooks";
import { showDuration, showHours, showMoment, t } from "@/i18n";
import { AreaTheme, SPACE } from "@/theme";
import { instantOf } from "@/utils/timestamps";
import type { Fast } from "../types";
import { minutesOf, percentAt } from "../utils/timer";
import { resumeFast } from "../writes";

/** Stands in the ring's place when a fast has just ended. */
export default function FastResult({ fast }: { fast: Fast }) {
	const router = useRouter();
	const today = useToday();
	const end = fast.end ?? fast.start;
	const isCompleted = fast.status === "completed";
	const title = t(isCompleted ? "fasting.resultCompleted" : "fasting.endedEarly");
	const length = showDuration(minutesOf(fast));
	const percent = percentAt(fast, instantOf(end));

	const announce = useEffectEvent(() => {
		speak(`${title}: ${length}`);
		if (isCompleted) feelReached();
	});
	useEffect(() => announce(), []);

	return (
		<AreaTheme area={isCompleted ? "reached" : undefined}>
			<Card style={sheet.card} testID="fast-result">
				<Stack accessible gap="hair" style={sheet.summary}>
					<Emoji symbol={isCompleted ? "🎉" : "🌱"} size={40} />
					<AppText kind="cardHeading" centered>
						{title}
					</AppText>
					<AppText kind="screenTitle" centered>
						{length}
					</AppText>
					<AppText kind="secondary" centered>
						{t("fasting.resultOf", { percent, target: showHours(fast.targetHours) })}
					</AppText>
					<AppText kind="metaLine" tone="muted" centered>
						{`${showMoment(fast.start, today)} – ${showMoment(end, today)}`}
					</AppText>
				</Stack>
				<ProgressBar percent={percent} label={title} />
				<Stack row wrap>
					<ActionButton grow label={t("common.undo")} onPress={() => attempt(() => resumeFast(fast))} testID="undo" />
					<ActionButton
						grow
						label={t("fasting.correctEnd")}
						onPress={() => router.navigate("FastEditor", { id: fast.id })}
						testID="correct-end"
					/>
				</Stack>
			</Card>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	card: { gap: SPACE.normal },
	summary: { alignItems: "center" },
});
