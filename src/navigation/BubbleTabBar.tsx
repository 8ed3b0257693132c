import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { AreaTheme, TAB_BAR, themedSheet } from "@/theme";
import TabButton from "./TabButton";
import { TABS } from "./tabs";

export default function BubbleTabBar({ state, navigation, insets }: BottomTabBarProps) {
	const sheet = useSheet();
	return (
		<View role="tablist" style={[sheet.bar, { paddingBottom: insets.bottom }]}>
			{TABS.map(({ name, icon, area }, index) => (
				<AreaTheme key={name} area={area}>
					<TabButton name={name} icon={icon} isActive={state.index === index} onOpen={navigation.navigate} />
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
