import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { SPACE, TAB_BAR } from "@/theme";
import { useKeyboardHeight } from "./useKeyboardHeight";

/** The height of the foot that is in sight, which toasts keep above. */
export const useFootHeight = create<number>(() => 0);

/** Stays at the foot of a tab, and rides on the keyboard. */
export default function TabFoot({ children }: { children: ReactNode }) {
	const [height, setHeight] = useState(0);
	const tabBar = useSafeAreaInsets().bottom + TAB_BAR.height + TAB_BAR.rise;
	const lift = Math.max(useKeyboardHeight() + SPACE.tight - tabBar, 0);

	useFocusEffect(
		useCallback(() => {
			useFootHeight.setState(height);
			return () => useFootHeight.setState(0);
		}, [height]),
	);

	return (
		<View
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height + SPACE.tight)}
			style={[sheet.foot, { marginBottom: lift }]}
			testID="foot"
		>
			{children}
		</View>
	);
}

const sheet = StyleSheet.create({
	foot: { gap: SPACE.hair, paddingTop: SPACE.tight, paddingHorizontal: SPACE.normal },
});
