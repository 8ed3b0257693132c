import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import AppText from "./AppText";
import Stack from "./Stack";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children" | "style"> & {
	title: string;
	detail?: string;
	leading?: ReactNode;
	trailing?: ReactNode;
	/** Stands under the detail. */
	children?: ReactNode;
};

export default function ListRow({ title, detail, leading, trailing, children, ...touch }: Props) {
	const sheet = useSheet();
	const contents = (
		<>
			{leading}
			<Stack fill gap="hair">
				<AppText>{title}</AppText>
				{detail !== undefined && (
					<AppText kind="metaLine" tone="muted">
						{detail}
					</AppText>
				)}
				{children}
			</Stack>
			{trailing}
		</>
	);
	return touch.onPress ? (
		<Touchable style={sheet.row} {...touch}>
			{contents}
		</Touchable>
	) : (
		<View accessible style={sheet.row} testID={touch.testID}>
			{contents}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.snug,
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.snug,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
}));
