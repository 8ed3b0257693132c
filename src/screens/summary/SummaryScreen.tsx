import { View } from "react-native";
import { ActionButton, AppText, Card, DayStepper, Emoji, EmptyNotice, ListRow, Page, Section } from "@/components";
import { useToday } from "@/hooks";
import { t } from "@/i18n";
import ScoreRing from "@/screens/daily/components/ScoreRing";
import { daySentence } from "@/screens/daily/daySentence";
import { NOTE_EMOJI, noteReason, noteText } from "@/screens/daily/noteWording";
import { useDaySummary } from "@/screens/daily/useDaySummary";
import { MoodNotes } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import type { ScreenProps } from "@/types/routes";
import ScoredLines from "./ScoredLines";
import ScoreWorking from "./ScoreWorking";
import UnscoredLines from "./UnscoredLines";

/** Without a date it shows today, and moves on at midnight. */
export default function SummaryScreen({ route: { params }, navigation }: ScreenProps<"Summary">) {
	const today = useToday();
	const settings = useSettings();
	const wanted = params.date ?? today;
	const summary = useDaySummary(wanted);
	if (!summary) return null;

	const { score, notes, facts } = summary;
	const { date } = facts;
	return (
		<Page>
			<View testID="summary-day">
				<DayStepper
					day={wanted}
					shown={date}
					onChange={(day) => navigation.setParams({ date: day === today ? undefined : day })}
					last={today}
				/>
			</View>
			<Card>
				{score === null ? (
					<EmptyNotice emoji="🌤️" title={t("summary.placeholder")} hint={t("summary.placeholderHint")} />
				) : (
					<>
						<AppText kind="statValue" centered testID="summary-sentence">
							{daySentence(summary, settings.units)}
						</AppText>
						{settings.tracksScore && <ScoreRing score={score} size="screen" testID="summary-score" />}
					</>
				)}
				<ActionButton
					icon="stats-chart-outline"
					label={t("week.open")}
					onPress={() => navigation.navigate("Week", { date: params.date })}
					testID="open-week"
				/>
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
			<ScoredLines facts={facts} />
			{settings.tracksScore && <ScoreWorking summary={summary} />}
			<UnscoredLines facts={facts} />
			<MoodNotes date={date} title={t("summary.moodNotes")} />
		</Page>
	);
}
