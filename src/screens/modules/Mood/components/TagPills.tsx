import { StyleSheet, View } from "react-native";
import { AppText, Stack } from "@/components";
import { RADIUS, SPACE } from "@/theme";
import { useMoodColors } from "../colors";
import type { MoodScore } from "../types";

export default function TagPills({ names, score }: { names: string[]; score: MoodScore }) {
	const { strong, tint } = useMoodColors()[score];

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
