import { useEffect } from "react";
import { ScrollView } from "react-native";
import { Chip, Stack, Touchable } from "@/components";
import { t } from "@/i18n";
import { MOOD_SCORES, MoodFace, moodWord, useMoodTags, type MoodFilter } from "@/screens/modules/Mood";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { toggled } from "@/utils/toggled";

type Props = { filter: MoodFilter; onChange: (part: Partial<MoodFilter>) => void };

export default function FilterChips({ filter: { scores, tagId }, onChange }: Props) {
	const sheet = useSheet();
	const tags = useMoodTags();
	// A tag that was deleted while it was the filter would leave no chip to turn it off by.
	const isGone = tagId !== null && tags?.every(({ id }) => id !== tagId);
	useEffect(() => {
		if (isGone) onChange({ tagId: null });
	}, [isGone, onChange]);

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={sheet.edgeToEdge}
		>
			<Stack row gap="hair" role="group" aria-label={t("journal.filters")} style={sheet.line}>
				{MOOD_SCORES.map((score) => (
					<Touchable
						key={score}
						role="checkbox"
						aria-checked={scores.includes(score)}
						aria-label={t("mood.step", { word: moodWord(score), score })}
						onPress={() => onChange({ scores: toggled(scores, score) })}
						style={[sheet.face, scores.includes(score) && sheet.on]}
						testID={`filter-score-${score}`}
					>
						<MoodFace score={score} size={30} />
					</Touchable>
				))}
				{tags?.map(({ id, name }) => (
					<Chip
						key={id}
						role="checkbox"
						label={name}
						isOn={id === tagId}
						onPress={() => onChange({ tagId: id === tagId ? null : id })}
						testID={`filter-tag-${id}`}
					/>
				))}
			</Stack>
		</ScrollView>
	);
}

const useSheet = themedSheet((colors) => ({
	edgeToEdge: { marginHorizontal: -SPACE.normal },
	line: { paddingHorizontal: SPACE.normal },
	face: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.card,
		borderWidth: 2,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	on: { borderColor: colors.bright, backgroundColor: colors.tint },
}));
