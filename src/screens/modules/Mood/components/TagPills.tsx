import { StyleSheet, View } from "react-native";
import { AppText, Stack } from "@/components";
import { RADIUS, SPACE } from "@/theme";
import { useMoodColors } from "../colors";
import { useMoodTags } from "../tags";
import type { MoodEntry } from "../types";
import { tagNamesOf } from "../utils/tags";

export default function TagPills({ tagIds, score }: Pick<MoodEntry, "tagIds" | "score">) {
	const { strong, tint } = useMoodColors()[score];
	const names = tagNamesOf(tagIds, useMoodTags() ?? []);
	if (names.length === 0) return null;
	return (
		<Stack row wrap gap="hair">
			{names.map((name, index) => (
				<View key={index} style={[sheet.pill, { backgroundColor: tint }]} testID="mood-tag">
					<AppText kind="statCaption" style={{ color: strong }}>
						{name}
					</AppText>
				</View>
			))}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	pill: { maxWidth: "100%", paddingHorizontal: SPACE.tight, paddingVertical: 3, borderRadius: RADIUS.control },
});
