import { StyleSheet } from "react-native";
import { AppText, Card, Emoji, Stack } from "@/components";
import { t } from "@/i18n";
import type { Comparison } from "../utils/patterns";
import { findingOf, HABIT_EMOJI, headlineOf } from "../wording";
import MeanBar from "./MeanBar";

export default function PatternCard({ comparison }: { comparison: Comparison }) {
	const { habit, withIt, without } = comparison;
	return (
		<Card accessible testID={`pattern-${habit.kind}`}>
			<Stack row>
				<Emoji symbol={HABIT_EMOJI[habit.kind]} />
				<AppText kind="cardHeading" style={sheet.headline}>
					{headlineOf(comparison)}
				</AppText>
			</Stack>
			<AppText kind="secondary">{findingOf(comparison)}</AppText>
			<Stack aria-hidden gap="hair">
				<MeanBar label={t("patterns.thoseDays")} figure={withIt} />
				<MeanBar label={t("patterns.otherDays")} figure={without} />
			</Stack>
		</Card>
	);
}

const sheet = StyleSheet.create({
	headline: { flex: 1 },
});
