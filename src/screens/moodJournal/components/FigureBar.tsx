import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Stack } from "@/components";
import { useMoodColors, type MoodScore } from "@/screens/modules/Mood";
import { themedSheet, useLargeText, useTextScale } from "@/theme";

/** Holds "Madrugada" on one line. */
const LABEL_WIDTH = 88;

type Props = {
	label: string;
	leading?: ReactNode;
	/** From 0 to 1. */
	share: number;
	score: MoodScore | undefined;
	figure: string;
	detail?: string;
	spoken: string;
	testID?: string;
};

/** A label, a bar in a score's colour, and its figure. At large text sizes the bar takes a line of its own. */
export default function FigureBar({ label, leading, share, score, figure, detail, spoken, testID }: Props) {
	const sheet = useSheet();
	const colors = useMoodColors();
	const isStacked = useLargeText();
	const width = LABEL_WIDTH * Math.max(useTextScale(), 1);
	const bar = (
		<View style={[sheet.track, isStacked && sheet.ownLine]}>
			{score && <View style={[sheet.fill, { width: `${share * 100}%`, backgroundColor: colors[score].bright }]} />}
		</View>
	);
	return (
		<Stack row wrap={isStacked} accessible role="img" aria-label={`${label}: ${spoken}`} testID={testID}>
			{leading}
			<AppText kind="secondary" style={isStacked ? sheet.growing : { width }}>
				{label}
			</AppText>
			{!isStacked && bar}
			<AppText kind="rowFigure" style={sheet.figure}>
				{figure}
			</AppText>
			{detail !== undefined && (
				<AppText kind="statCaption" tone="muted" style={sheet.detail}>
					{detail}
				</AppText>
			)}
			{isStacked && bar}
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	growing: { flexGrow: 1, flexShrink: 1 },
	track: { flexGrow: 1, height: 10, borderRadius: 5, backgroundColor: colors.track },
	ownLine: { width: "100%" },
	fill: { height: 10, borderRadius: 5 },
	figure: { minWidth: 30, textAlign: "right" },
	detail: { minWidth: 74 },
}));
