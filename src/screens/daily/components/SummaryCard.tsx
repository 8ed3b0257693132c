import { AppText, Card, Icon, Stack } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import { useLargeText } from "@/theme";
import { daySentence } from "../daySentence";
import { noteText } from "../noteWording";
import type { DaySummary } from "../useDaySummary";
import ScoreRing from "./ScoreRing";

export default function SummaryCard({ summary, testID }: { summary: DaySummary; testID: string }) {
	const router = useRouter();
	const { units } = useSettings();
	const isStacked = useLargeText();
	const { date } = summary.facts;
	const isToday = date === useToday();
	const { score, notes } = summary;
	const sentence = (
		<AppText kind={score === null ? "secondary" : "buttonLabel"}>
			{score === null ? t("summary.placeholder") : daySentence(summary, units)}
		</AppText>
	);
	return (
		<Card onPress={() => router.navigate("Summary", { date: isToday ? undefined : date })} testID={testID}>
			<Stack row gap="snug">
				{score !== null && <ScoreRing score={score} size="card" testID={`${testID}-score`} />}
				<Stack fill gap="none">
					<AppText kind="metaLine" tone="muted">
						{t("summary.title")}
					</AppText>
					{!isStacked && sentence}
				</Stack>
				<Icon name="chevron-forward" size={18} tone="muted" />
			</Stack>
			{isStacked && sentence}
			{notes.map((note) => (
				<AppText key={note.kind} kind="metaLine" tone="muted">
					{noteText(note, isToday)}
				</AppText>
			))}
		</Card>
	);
}
