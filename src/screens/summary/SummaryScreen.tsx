import { AppText, Card, Emoji, EmptyNotice, ListRow, Page, Section } from "@/components";
import { useToday } from "@/hooks";
import { showDayHeading, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { ScreenProps } from "@/types/routes";
import MetricLines from "./MetricLines";
import { NOTE_EMOJI, noteReason, noteText } from "./noteWording";
import ScoreRing from "./ScoreRing";
import { useDaySummary } from "./useDaySummary";

export default function SummaryScreen({ route: { params } }: ScreenProps<"Summary">) {
	const today = useToday();
	const settings = useSettings();
	const summary = useDaySummary(params.date ?? today);
	if (!summary) return null;

	const { score, shares, notes } = summary;
	const { date, mood } = summary.facts;
	return (
		<Page>
			<Card>
				<AppText kind="cardHeading" centered testID="summary-day">
					{showDayHeading(date, "full", today)}
				</AppText>
				{score === null ? (
					<EmptyNotice emoji="🌤️" title={t("summary.placeholder")} hint={t("summary.placeholderHint")} />
				) : (
					<>
						<ScoreRing score={score} size="screen" testID="summary-score" />
						<AppText kind="secondary" tone="muted" centered>
							{t("summary.parts", { count: Object.keys(shares).length })}
						</AppText>
					</>
				)}
			</Card>
			<Section title={t("summary.notesTitle")}>
				{notes.map((note) => (
					<ListRow
						key={note.kind}
						title={noteText(note, date === today)}
						detail={noteReason(note, settings)}
						leading={<Emoji symbol={NOTE_EMOJI[note.kind]} />}
						testID={`note-${note.kind}`}
					/>
				))}
			</Section>
			<MetricLines summary={summary} />
			{mood && (
				<AppText kind="metaLine" tone="muted">
					{t("summary.moodRule")}
				</AppText>
			)}
		</Page>
	);
}
