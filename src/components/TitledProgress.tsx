import { StyleSheet } from "react-native";
import AppText from "./AppText";
import Emoji from "./Emoji";
import ProgressBar from "./ProgressBar";
import Stack from "./Stack";

type Props = { emoji: string; title: string; figure: string; percent: number; testID: string };

/** The top of a card: a title and its figure, over a bar. */
export default function TitledProgress({ emoji, title, figure, percent, testID }: Props) {
	return (
		<>
			<Stack row wrap>
				<Emoji symbol={emoji} size={18} />
				<AppText kind="cardHeading" style={sheet.title}>
					{title}
				</AppText>
				<AppText kind="buttonLabel" tone="accent" style={sheet.figure} testID={testID}>
					{figure}
				</AppText>
			</Stack>
			<ProgressBar percent={percent} label={title} />
		</>
	);
}

const sheet = StyleSheet.create({
	title: { flexGrow: 1 },
	figure: { flexShrink: 1 },
});
