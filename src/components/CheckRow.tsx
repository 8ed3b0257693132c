import type { ReactNode } from "react";
import { View } from "react-native";
import { LEADING_WIDTH, RADIUS, themedSheet } from "@/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = {
	title: string;
	isChecked: boolean;
	onToggle: () => unknown;
	testID: string;
	checkboxTestID: string;
	children: ReactNode;
	/** Stands under the whole row, on its card. */
	below?: ReactNode;
};

/** A row that starts with a round checkbox, which VoiceOver names by `title`. */
export default function CheckRow({ title, isChecked, onToggle, testID, checkboxTestID, children, below }: Props) {
	const sheet = useSheet();
	return (
		<View style={sheet.row} testID={testID}>
			<Touchable
				role="checkbox"
				aria-checked={isChecked}
				aria-label={title}
				onPress={onToggle}
				style={sheet.checkbox}
				testID={checkboxTestID}
			>
				<Icon
					name={isChecked ? "checkmark-circle" : "ellipse-outline"}
					size={26}
					tone={isChecked ? "accent" : "muted"}
				/>
			</Touchable>
			{children}
			{below && <View style={sheet.below}>{below}</View>}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	below: { width: "100%" },
	row: { flexDirection: "row", flexWrap: "wrap", borderRadius: RADIUS.control, backgroundColor: colors.card },
	checkbox: { width: LEADING_WIDTH, alignItems: "center", justifyContent: "center" },
}));
