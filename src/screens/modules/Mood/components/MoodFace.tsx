import { StyleSheet, View } from "react-native";
import { Emoji } from "@/components";
import { useLook } from "@/theme";
import { useMoodColors } from "../colors";
import type { MoodScore } from "../types";
import { FACES } from "../wording";

type Props = { score: MoodScore | undefined; size: number };

/** A face on a disc of its colour. Without a score it is a blank face on grey. */
export default function MoodFace({ score, size }: Props) {
	const moodColors = useMoodColors();
	const { colors } = useLook();
	const backgroundColor = score ? moodColors[score].bright : colors.track;
	return (
		<View style={[sheet.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}>
			<Emoji symbol={score ? FACES[score] : "😶"} size={Math.round(size * 0.6)} />
		</View>
	);
}

const sheet = StyleSheet.create({
	disc: { alignItems: "center", justifyContent: "center" },
});
