import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import Chip from "./Chip";
import Stack from "./Stack";

export type Choice<Value> = { value: Value; label: string; dot?: string; badge?: string };

export type ChoiceProps<Value> = {
	label: string;
	choices: readonly Choice<Value>[];
	value: Value | null;
	onChange: (value: Value) => unknown;
	/** Each choice's test id is this and its value. */
	testID: string;
};

type Props<Value> = ChoiceProps<Value> & {
	/** One line that scrolls to the screen's edges, in place of wrapping. */
	scrolls?: boolean;
};

export default function ChipGroup<Value extends string | number>(props: Props<Value>) {
	const { label, choices, value, onChange, testID, scrolls } = props;
	const group = (
		<Stack row gap="rows" wrap={!scrolls} role="radiogroup" aria-label={label}>
			{choices.map((choice) => (
				<Chip
					key={choice.value}
					label={choice.label}
					dot={choice.dot}
					badge={choice.badge}
					isOn={choice.value === value}
					onPress={() => onChange(choice.value)}
					testID={`${testID}-${choice.value}`}
				/>
			))}
		</Stack>
	);
	if (!scrolls) return group;
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={sheet.line}
			contentContainerStyle={sheet.inset}
		>
			{group}
		</ScrollView>
	);
}

const sheet = StyleSheet.create({
	line: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.normal },
	inset: { paddingHorizontal: SPACE.normal },
});
