import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useLocaleKey } from "@/i18n";
import { remember, usePreferences } from "@/settings";
import { AreaTheme } from "@/theme";
import type { TabRoutes } from "@/types/routes";
import BubbleTabBar from "./BubbleTabBar";
import { TABS } from "./tabs";

// As on iOS, this takes the other tabs out of the page, where the keyboard would otherwise still reach them.
if (Platform.OS === "web") enableScreens();

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const rememberedTab = (): keyof TabRoutes =>
	TABS.find(({ name }) => name === usePreferences.getState().tab)?.name ?? "Today";

export default function MainTabs() {
	return (
		<Navigator
			key={useLocaleKey()}
			initialRouteName={rememberedTab()}
			backBehavior="none"
			screenOptions={{ headerShown: false }}
			screenListeners={({ route: { name } }) => ({
				focus: () => void (name !== rememberedTab() && remember("tab", name)),
			})}
			tabBar={(props) => <BubbleTabBar {...props} />}
		>
			{TABS.map(({ name, area, screen }) => (
				<Screen
					key={name}
					name={name}
					getComponent={screen}
					layout={({ children }) => <AreaTheme area={area}>{children}</AreaTheme>}
				/>
			))}
		</Navigator>
	);
}
