import { StyleSheet } from "react-native";
import { AreaTheme, SPACE } from "@/theme";
import AppText from "./AppText";
import Emoji from "./Emoji";
import ProgressBar from "./ProgressBar";
import ReachedMark from "./ReachedMark";
import Stack from "./Stack";

type Props = { emoji: string; title: string; figure: string; percent: number; testID: string };

/** The top of a card: a title and its figure, over a bar. From 100% it is green, with a tick. */
export default function TitledProgress({ emoji, title, figure, percent, testID }: Props) {
	const isReached = percent >= 100;
	return (
		<AreaTheme area={isReached ? "reached" : undefined}>
			<Stack row wrap gap="rows">
				<Emoji symbol={emoji} size={18} />
				<AppText kind="cardHeading" style={sheet.title}>
					{title}
				</AppText>
				<Stack row style={sheet.result}>
					{isReached && <ReachedMark />}
					<AppText kind="buttonLabel" tone="accent" style={sheet.figure} testID={testID}>
						{figure}
					</AppText>
				</Stack>
			</Stack>
			<ProgressBar percent={percent} label={title} />
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	title: { flexGrow: 1 },
	result: { flexShrink: 1, gap: SPACE.hair },
	figure: { flexShrink: 1 },
});
