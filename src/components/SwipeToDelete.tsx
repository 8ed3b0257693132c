import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import ReanimatedSwipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import Icon from "./Icon";

/** `onDelete` resolves to whether it worked. */
type Props = { onDelete: () => Promise<boolean>; children: ReactNode };

export default function SwipeToDelete({ onDelete, children }: Props) {
	const sheet = useSheet();
	const swipeable = useRef<SwipeableMethods>(null);

	async function deleteOrSlideBack(): Promise<void> {
		if (!(await onDelete())) swipeable.current?.close();
	}

	return (
		<ReanimatedSwipeable
			ref={swipeable}
			rightThreshold={80}
			onSwipeableWillOpen={() => void deleteOrSlideBack()}
			renderRightActions={() => (
				<View style={sheet.behind}>
					<Icon name="trash-outline" tone="card" />
				</View>
			)}
		>
			{children}
		</ReanimatedSwipeable>
	);
}

const useSheet = themedSheet((colors) => ({
	behind: {
		flex: 1,
		// Keeps its colour from showing around the row's corners.
		margin: 1,
		alignItems: "flex-end",
		justifyContent: "center",
		paddingRight: SPACE.wide,
		borderRadius: RADIUS.control,
		backgroundColor: colors.danger,
	},
}));
