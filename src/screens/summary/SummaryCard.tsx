import { AppText, Card, Icon, Stack } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { noteText } from "./noteWording";
import ScoreRing from "./ScoreRing";
import type { DaySummary } from "./useDaySummary";

export default function SummaryCard({ summary, testID }: { summary: DaySummary; testID: string }) {
	const router = useRouter();
	const { date } = summary.facts;
	const isToday = date === useToday();
	const { score, shares, notes } = summary;
	const basis = score === null ? t("summary.placeholder") : t("summary.parts", { count: Object.keys(shares).length });
	return (
		<Card onPress={() => router.navigate("Summary", { date: isToday ? undefined : date })} testID={testID}>
			<Stack row gap="snug">
				{score !== null && <ScoreRing score={score} size="card" testID={`${testID}-score`} />}
				<Stack fill gap="hair">
					<AppText kind="cardHeading">{t("summary.title")}</AppText>
					<AppText kind="secondary" tone="muted">
						{basis}
					</AppText>
				</Stack>
				<Icon name="chevron-forward" size={18} tone="muted" />
			</Stack>
			{notes.map((note) => (
				<AppText key={note.kind} kind="secondary">
					{noteText(note, isToday)}
				</AppText>
			))}
		</Card>
	);
}
