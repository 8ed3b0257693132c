import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, themedSheet } from "@/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

type Props = {
	title: string;
	isChecked: boolean;
	onToggle: () => unknown;
	testID: string;
	checkboxTestID: string;
	children: ReactNode;
};

/** A row that starts with a round checkbox, which VoiceOver names by `title`. */
export default function CheckRow({ title, isChecked, onToggle, testID, checkboxTestID, children }: Props) {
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
					size={28}
					tone={isChecked ? "accent" : "muted"}
				/>
			</Touchable>
			{children}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	row: { flexDirection: "row", borderRadius: RADIUS.control, backgroundColor: colors.card },
	checkbox: { width: 52, alignItems: "center", justifyContent: "center" },
}));
