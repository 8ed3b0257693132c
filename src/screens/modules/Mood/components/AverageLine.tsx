import { StyleSheet } from "react-native";
import { AppText, Stack } from "@/components";
import { nearestScore, type DailyAverage } from "../utils/average";
import { describeAverage } from "../wording";
import MoodFace from "./MoodFace";

type Props = { average: DailyAverage; testID: string };

export default function AverageLine({ average, testID }: Props) {
	const score = nearestScore(average.mean);

	return (
		<Stack row gap="rows" style={sheet.shrinks} testID={testID}>
			<MoodFace score={score} size={20} />
			<AppText kind="buttonLabel" style={sheet.shrinks}>
				{describeAverage(average)}
			</AppText>
		</Stack>
	);
}

const sheet = StyleSheet.create({
	shrinks: { flexShrink: 1 },
});
