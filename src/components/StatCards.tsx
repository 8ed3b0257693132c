import { StyleSheet } from "react-native";
import { SPACE, useLargeText, type TextKind } from "@/theme";
import AppText from "./AppText";
import Card from "./Card";
import Stack from "./Stack";

type Props = { stats: { value: string; label: string; testID: string }[] };

/** The most characters that a third of a small phone holds in the larger type. */
const SHORT_VALUE = 8;

/** The cards of a row share one kind of text, which is mono only where all are lone figures. */
function kindFor(values: string[]): TextKind {
	if (!values.some((value) => /\p{L}/u.test(value))) return "statFigure";
	return values.every((value) => value.length <= SHORT_VALUE) ? "statValue" : "cardHeading";
}

export default function StatCards({ stats }: Props) {
	const isStacked = useLargeText();
	const kind = kindFor(stats.map(({ value }) => value));
	return (
		<Stack style={!isStacked && sheet.columns}>
			{stats.map(({ value, label, testID }) => (
				<Card key={testID} accessible style={isStacked ? sheet.line : sheet.column} testID={testID}>
					<AppText kind={kind} centered style={sheet.value}>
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
	value: { flexShrink: 0 },
	label: { flexShrink: 1 },
	columns: { flexDirection: "row" },
	column: { flex: 1, gap: SPACE.hair, paddingHorizontal: SPACE.hair, paddingVertical: SPACE.snug },
});
