import type { ReactNode } from "react";
import { View } from "react-native";
import { LEADING_WIDTH, RADIUS, SPACE, themedSheet } from "@/theme";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
	icon: IconName;
	isMuted?: boolean;
	children: ReactNode;
	trailing?: ReactNode;
};

/** A row whose icon stands where a `CheckRow` has its checkbox, so that the two line up. */
export default function IconRow({ icon, isMuted, children, trailing, style, ...touch }: Props) {
	const sheet = useSheet();

	return (
		<Touchable style={[sheet.row, style]} {...touch}>
			<View style={sheet.icon}>
				<Icon name={icon} tone={isMuted ? "muted" : "accent"} />
			</View>
			<View style={sheet.words}>{children}</View>
			{trailing}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingRight: SPACE.normal,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	icon: { width: LEADING_WIDTH, alignItems: "center" },
	words: { flex: 1, gap: 2, paddingVertical: SPACE.rows, paddingRight: SPACE.hair },
}));
