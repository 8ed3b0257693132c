import { StyleSheet } from "react-native";
import { AppText, Card, Icon, Stack } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showAmount, t } from "@/i18n";
import { useSettings } from "@/settings";
import { SPACE, useLargeText } from "@/theme";
import { MASS } from "@/utils/units";
import { daySentence } from "../daySentence";
import { noteText } from "../noteWording";
import type { DaySummary } from "../useDaySummary";
import ScoreRing from "./ScoreRing";

export default function SummaryCard({ summary, testID }: { summary: DaySummary; testID: string }) {
	const router = useRouter();
	const { units, tracksScore } = useSettings();
	const isStacked = useLargeText();
	const { date, kg } = summary.facts;
	const isToday = date === useToday();
	const { score, notes } = summary;
	const sentence = <AppText kind={score === null ? "secondary" : "buttonLabel"}>{daySentence(summary, units)}</AppText>;
	return (
		<Card
			onPress={() => router.navigate("Summary", { date: isToday ? undefined : date })}
			style={sheet.card}
			testID={testID}
		>
			<Stack row gap="snug">
				{score !== null && tracksScore && <ScoreRing score={score} size="card" testID={`${testID}-score`} />}
				<Stack fill gap="none">
					<AppText kind="metaLine" tone="muted">
						{t("summary.title")}
					</AppText>
					{!isStacked && sentence}
				</Stack>
				<Icon name="chevron-forward" size={18} tone="muted" />
			</Stack>
			{isStacked && sentence}
			{score === null && kg !== undefined && (
				<AppText kind="buttonLabel">{t("summary.lines.weight", { amount: showAmount(kg, MASS[units]) })}</AppText>
			)}
			{notes.map((note) => (
				<AppText key={note.kind} kind="metaLine" tone="muted">
					{noteText(note, isToday)}
				</AppText>
			))}
		</Card>
	);
}

const sheet = StyleSheet.create({
	card: { padding: SPACE.snug },
});
