import { StyleSheet } from "react-native";
import { AppText, Card } from "@/components";
import { newId } from "@/database";
import { attempt, feelTap, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { SPACE } from "@/theme";
import { dayOf, stampNow } from "@/utils/timestamps";
import type { MoodScore } from "../types";
import { useMoodAverage } from "../useMoodAverage";
import { moodWord } from "../wording";
import { addMood } from "../writes";
import AverageLine from "./AverageLine";
import DraftLinks from "./DraftLinks";
import MoodScale from "./MoodScale";

function TodayAverage() {
	const average = useMoodAverage(useToday());
	if (average) return <AverageLine average={average} testID="today-mood-average" />;
	return (
		<AppText kind="secondary" tone="muted">
			{average === null ? t("mood.quickPrompt") : " "}
		</AppText>
	);
}

/** Today's row of faces: one tap saves a mood. */
export default function QuickMood() {
	const router = useRouter();
	const today = useToday();

	async function log(score: MoodScore): Promise<void> {
		const at = stampNow();
		const entry = { id: newId(), date: dayOf(at), at, isTimeKnown: true, score, note: null, tagIds: [] };
		const addNote = {
			label: t("mood.addNote"),
			// The toast outlasts this screen, and must not reuse a form that is open by then.
			run: () => router.push("MoodEditor", { date: entry.date, id: entry.id, startsInNote: true }),
			testID: "add-note",
		};
		await addMood(entry, {
			message: t("mood.saved", { word: moodWord(score) }),
			actions: [addNote],
		});
		feelTap();
	}

	return (
		<Card style={sheet.card}>
			<AppText role="heading" kind="barTitle">
				{t("mood.question")}
			</AppText>
			<MoodScale onPick={(score) => attempt(() => log(score))} testID="quick-mood" />
			<TodayAverage />
			<DraftLinks date={today} />
		</Card>
	);
}

const sheet = StyleSheet.create({
	card: { paddingVertical: SPACE.snug },
});
