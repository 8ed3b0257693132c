import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/theme";

/** The padding of whatever scrolls. The tab bar keeps a tab clear of the home bar; a pushed screen does it here. */
export function useContentStyle(gap: keyof typeof SPACE): ViewStyle {
	const { bottom } = useSafeAreaInsets();
	const isInTab = use(BottomTabBarHeightContext) !== undefined;
	return {
		gap: SPACE[gap],
		paddingHorizontal: SPACE.normal,
		paddingTop: SPACE.tight,
		paddingBottom: SPACE.wide + (isInTab ? 0 : bottom),
	};
}
