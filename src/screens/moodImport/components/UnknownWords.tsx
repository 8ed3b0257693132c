import { StyleSheet } from "react-native";
import { AppText, Chip, Section, Stack } from "@/components";
import { t } from "@/i18n";
import { MoodScale, type MoodScore } from "@/screens/modules/Mood";
import { SPACE } from "@/theme";
import type { Answers } from "../types";
import type { UnknownWord } from "../utils/planImport";

const FIRST_WORDS = 20;

type Props = { words: UnknownWord[]; faces: Answers["faces"]; onPick: (key: string, score: MoodScore | null) => void };

/** Each word that needs a face. More come as these get theirs. */
export default function UnknownWords({ words, faces, onPick }: Props) {
	return (
		<Section title={t("moodImport.whichFace")}>
			{words.slice(0, faces.size + FIRST_WORDS).map(({ key, word, count }) => (
				<Stack key={key} gap="hair" testID="import-word">
					<Stack row wrap style={sheet.line}>
						<Stack gap="none" style={sheet.word}>
							<AppText kind="buttonLabel">{`“${word}”`}</AppText>
							<AppText kind="metaLine" tone="muted">
								{t("mood.entries", { count })}
							</AppText>
						</Stack>
						<Chip
							label={t("moodImport.leaveOut")}
							role="checkbox"
							isOn={faces.get(key) === null}
							onPress={() => onPick(key, null)}
							testID="import-skip"
						/>
					</Stack>
					<MoodScale value={faces.get(key) ?? null} onPick={(score) => onPick(key, score)} testID="import-score" />
				</Stack>
			))}
		</Section>
	);
}

const sheet = StyleSheet.create({
	word: { flexGrow: 1, flexShrink: 1 },
	line: { paddingTop: SPACE.hair, paddingLeft: SPACE.hair },
});
