import { View } from "react-native";
import { AppText, Touchable } from "@/components";
import { t } from "@/i18n";
import { FONT, RADIUS, SPACE, themedSheet, useLargeText } from "@/theme";
import { useMoodColors } from "../colors";
import type { MoodScore } from "../types";
import { MOOD_SCORES, moodWord } from "../wording";
import MoodFace from "./MoodFace";

type Props = {
	/** The choice so far in a form. Without it each face is a button that acts at once. */
	value?: MoodScore | null;
	onPick: (score: MoodScore) => unknown;
	testID: string;
};

export default function MoodScale({ value, onPick, testID }: Props) {
	const sheet = useSheet();
	const colors = useMoodColors();
	const isChoice = value !== undefined;
	// Today keeps its one row at any text size, so that it stays in sight; the form has room to stack.
	const isStacked = useLargeText() && isChoice;
	return (
		<View
			role={isChoice ? "radiogroup" : "group"}
			aria-label={t("mood.title")}
			style={isStacked ? sheet.list : sheet.row}
		>
			{MOOD_SCORES.map((score) => (
				<Touchable
					key={score}
					role={isChoice ? "radio" : "button"}
					chosen={isChoice ? score === value : undefined}
					aria-label={t("mood.step", { word: moodWord(score), score })}
					accessibilityHint={isChoice ? undefined : t("mood.quickHint")}
					onPress={() => onPick(score)}
					style={[
						isStacked ? sheet.line : sheet.square,
						isChoice && sheet.tile,
						score === value && { borderColor: colors[score].strong, backgroundColor: colors[score].tint },
					]}
					testID={`${testID}-${score}`}
				>
					<MoodFace score={score} size={44} />
					<AppText
						kind={isStacked ? "body" : "tileLabel"}
						style={score === value && { color: colors[score].strong, fontFamily: FONT.semibold }}
					>
						{moodWord(score)}
					</AppText>
				</Touchable>
			))}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	row: { flexDirection: "row", gap: SPACE.rows },
	list: { gap: SPACE.rows },
	tile: {
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.control,
		borderWidth: 2,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	square: { flex: 1, alignItems: "center", gap: 2 },
	line: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, paddingHorizontal: SPACE.normal },
}));
