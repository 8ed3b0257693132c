import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { FAINT_SHADOW, RADIUS, SPACE, themedSheet } from "@/theme";
import Touchable from "./Touchable";

type Props = {
	children: ReactNode;
	onPress?: () => unknown;
	style?: StyleProp<ViewStyle>;
	testID?: string;
	/** VoiceOver reads all of it in one go. */
	accessible?: boolean;
};

export default function Card({ onPress, style, ...rest }: Props) {
	const styles = [useSheet().card, style];
	return onPress ? <Touchable onPress={onPress} style={styles} {...rest} /> : <View style={styles} {...rest} />;
}

const useSheet = themedSheet((colors) => ({
	card: {
		gap: SPACE.tight,
		padding: SPACE.normal,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: FAINT_SHADOW,
	},
}));
