import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Card, Stack } from "@/components";
import ReachedLine from "@/screens/daily/components/ReachedLine";
import { SPACE, themedSheet, useLargeText } from "@/theme";

type Props = {
	picture: ReactNode;
	title: string;
	/** Undefined when the week has nothing of this kind. */
	value: string | undefined;

	/** What the value is made of, or why there is none. */
	basis: string;
	reached: string | undefined;
	before: string;
	change?: string;
	testID: string;
};

/** One figure of the week, over the same figure of the week before. */
export default function WeekTile({ picture, title, value, basis, reached, before, change, testID }: Props) {
	const sheet = useSheet();
	const isStacked = useLargeText();
	return (
		<Card accessible style={[sheet.tile, isStacked && sheet.whole]} testID={testID}>
			<Stack row gap="rows">
				{picture}
				<AppText kind="buttonLabel" style={sheet.title}>
					{title}
				</AppText>
			</Stack>
			{value !== undefined && (
				<Stack row wrap gap="none" style={sheet.figures}>
					<AppText kind="statValue">{value}</AppText>
					{change !== undefined && <AppText kind="metaLine">{change}</AppText>}
				</Stack>
			)}
			<AppText kind="metaLine" tone="muted">
				{basis}
			</AppText>
			{reached !== undefined && <ReachedLine label={reached} />}
			<View style={sheet.rule} />
			<AppText kind="metaLine" tone="muted">
				{before}
			</AppText>
		</Card>
	);
}

const useSheet = themedSheet((colors) => ({
	tile: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch", gap: SPACE.hair, padding: SPACE.snug },
	whole: { flexBasis: "100%" },
	title: { flexShrink: 1 },
	figures: { justifyContent: "space-between", columnGap: SPACE.tight, alignItems: "baseline" },
	rule: { flexGrow: 1, minHeight: SPACE.hair, marginBottom: 2, borderBottomWidth: 1, borderColor: colors.track },
}));
