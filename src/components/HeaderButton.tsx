import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import AppText from "./AppText";
import Touchable, { type TouchableProps } from "./Touchable";

/** The header is drawn outside the screen's theme, so it hands over its `color`. */
type Props = Pick<TouchableProps, "onPress" | "testID"> & { label: string; color: string | undefined };

export default function HeaderButton({ label, color, ...touch }: Props) {
	return (
		<Touchable style={sheet.button} {...touch}>
			<AppText kind="barTitle" style={{ color }}>
				{label}
			</AppText>
		</Touchable>
	);
}

const sheet = StyleSheet.create({
	button: { justifyContent: "center", paddingHorizontal: SPACE.normal },
});
