import { StyleSheet } from "react-native";
import { AppText, Emoji, Stack } from "@/components";
import type { DailyAverage } from "../utils/average";
import { describeAverage, faceOf } from "../wording";

type Props = { average: DailyAverage; testID: string };

export default function AverageLine({ average, testID }: Props) {
	return (
		<Stack row gap="rows" style={sheet.shrinks} testID={testID}>
			<Emoji symbol={faceOf(average)} size={17} />
			<AppText kind="buttonLabel" tone="accent" style={sheet.shrinks}>
				{describeAverage(average)}
			</AppText>
		</Stack>
	);
}

const sheet = StyleSheet.create({
	shrinks: { flexShrink: 1 },
});
