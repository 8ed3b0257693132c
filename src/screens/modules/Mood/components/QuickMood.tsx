import { StyleSheet, View } from "react-native";
import { AppText, Icon, Stack, Touchable } from "@/components";
import { newId } from "@/database";
import { attempt, feelTap, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { SPACE, TARGET } from "@/theme";
import { dayOf, stampNow } from "@/utils/timestamps";
import type { MoodScore } from "../types";
import { useMoodAverage } from "../useMoodAverage";
import { moodWord } from "../wording";
import { addMood } from "../writes";
import AverageLine from "./AverageLine";
import DraftLinks from "./DraftLinks";
import MoodScale from "./MoodScale";

/** The question, until it has been answered. */
function Heading() {
	const router = useRouter();
	const average = useMoodAverage(useToday());
	if (!average) {
		return (
			<View style={sheet.heading}>
				<AppText role="heading" kind="barTitle">
					{t("mood.question")}
				</AppText>
			</View>
		);
	}
	return (
		<Touchable
			accessibilityHint={t("mood.opensJournal")}
			onPress={() => router.navigate("MoodHistory")}
			style={sheet.heading}
			testID="open-journal"
		>
			<AverageLine average={average} testID="today-mood-average" />
			<Icon name="chevron-forward" size={18} tone="muted" />
		</Touchable>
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
		<Stack gap="rows">
			<View>
				<Heading />
				<MoodScale onPick={(score) => attempt(() => log(score))} testID="quick-mood" />
			</View>
			<DraftLinks date={today} />
		</Stack>
	);
}

const sheet = StyleSheet.create({
	heading: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.hair,
		minHeight: TARGET,
		paddingHorizontal: SPACE.hair,
	},
});
