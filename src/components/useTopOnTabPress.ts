import { NavigationContext } from "@react-navigation/native";
import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { use, useEffect, useEffectEvent } from "react";
import type { TabRoutes } from "@/types/routes";

/** Calls `scrollToTop` when the tab that is already open is tapped. Outside a tab it does nothing. */
export function useTopOnTabPress(scrollToTop: () => void): void {
	const navigation = use(NavigationContext) as BottomTabNavigationProp<TabRoutes> | undefined;
	const scroll = useEffectEvent(scrollToTop);
	useEffect(() => navigation?.addListener("tabPress", () => navigation.isFocused() && scroll()), [navigation]);
}
