import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useCallback } from "react";
import { Platform, View } from "react-native";
import { AreaTheme, TAB_BAR, themedSheet } from "@/theme";
import TabButton from "./TabButton";
import { TABS } from "./tabs";

export default function BubbleTabBar({ state, navigation, insets }: BottomTabBarProps) {
	const sheet = useSheet();

	// A tap on the open tab is an event that its list answers by scrolling to the top.
	const open = useCallback(
		(name: string) => {
			const target = navigation.getState().routes.find((route) => route.name === name)?.key;
			if (!navigation.emit({ type: "tabPress", target, canPreventDefault: true }).defaultPrevented)
				navigation.navigate(name);
		},
		[navigation],
	);

	return (
		<View
			accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
			style={[sheet.bar, { paddingBottom: insets.bottom }]}
		>
			{TABS.filter(({ name }) => state.routeNames.includes(name)).map(({ name, icon, area }, index) => (
				<AreaTheme key={name} area={area}>
					<TabButton name={name} icon={icon} isActive={state.index === index} onOpen={open} />
				</AreaTheme>
			))}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	bar: {
		flexDirection: "row",
		// The bubble rises into this margin, so it never covers content.
		marginTop: TAB_BAR.rise,
		borderTopLeftRadius: 20,
		borderTopRightRadius: 20,
		backgroundColor: colors.card,
		boxShadow: `0 -1px 0 ${colors.track}`,
	},
}));
