import { View } from "react-native";
import { AppText, Emoji, Touchable } from "@/components";
import { t } from "@/i18n";
import { RADIUS, SPACE, themedSheet, useLargeText } from "@/theme";
import type { MoodScore } from "../types";
import { FACES, MOOD_SCORES, moodWord } from "../wording";

type Props = {
	/** The choice so far in a form. Without it each face is a button that acts at once. */
	value?: MoodScore | null;
	onPick: (score: MoodScore) => unknown;
	testID: string;
};

export default function MoodScale({ value, onPick, testID }: Props) {
	const sheet = useSheet();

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
					style={[isStacked ? sheet.line : sheet.square, sheet.tile, score === value && sheet.chosen]}
					testID={`${testID}-${score}`}
				>
					<Emoji symbol={FACES[score]} size={isChoice ? 34 : 28} />
					<AppText kind={isStacked ? "body" : "tileLabel"} tone={score === value ? "accent" : "text"}>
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
		paddingVertical: SPACE.hair,
		borderRadius: RADIUS.control,
		borderWidth: 1.5,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	chosen: { borderColor: colors.bright, backgroundColor: colors.tint },
	square: { flex: 1, alignItems: "center" },
	line: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, paddingHorizontal: SPACE.normal },
}));
