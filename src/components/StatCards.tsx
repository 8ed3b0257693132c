import { StyleSheet } from "react-native";
import { SPACE, useLargeText } from "@/theme";
import AppText from "./AppText";
import Card from "./Card";
import Stack from "./Stack";

type Props = { stats: { value: string; label: string; testID: string }[] };

export default function StatCards({ stats }: Props) {
	const isStacked = useLargeText();
	return (
		<Stack style={!isStacked && sheet.columns}>
			{stats.map(({ value, label, testID }) => (
				<Card key={testID} accessible style={isStacked ? sheet.line : sheet.column} testID={testID}>
					<AppText kind={/\p{L}/u.test(value) ? "statValue" : "statFigure"} tone="accent" centered>
						{value}
					</AppText>
					<AppText kind="statCaption" tone="muted" centered={!isStacked} style={sheet.label}>
						{label}
					</AppText>
				</Card>
			))}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, paddingVertical: SPACE.tight },
	label: { flexShrink: 1 },
	columns: { flexDirection: "row" },
	column: { flex: 1, gap: SPACE.hair, paddingHorizontal: SPACE.hair, paddingVertical: SPACE.snug },
});
