import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { useLocaleKey } from "@/i18n";
import { useShowsFasting } from "@/screens/modules/Fasting";
import { remember, usePreferences } from "@/settings";
import type { Area } from "@/theme";
import type { TabRoutes } from "@/types/routes";
import BubbleTabBar from "./BubbleTabBar";
import Scene from "./Scene";
import { TABS } from "./tabs";

// As on iOS, this takes the other tabs out of the page, where the keyboard would otherwise still reach them.
if (Platform.OS === "web") enableScreens();

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const rememberedTab = (): keyof TabRoutes =>
	TABS.find(({ name }) => name === usePreferences.getState().tab)?.name ?? "Today";

// The open tab is kept current under a pushed screen too, since going back reveals it at once.
function TabScene({ name, ...scene }: { name: string; area: Area; children: ReactNode }) {
	const isHidden = useNavigationState(({ routes, index }) => routes[index]?.name !== name);
	return <Scene isHidden={isHidden} {...scene} />;
}

export default function MainTabs() {
	const showsFasting = useShowsFasting();
	const tabs = TABS.filter(({ name }) => name !== "Fasting" || showsFasting);

	return (
		<Navigator
			key={useLocaleKey()}
			initialRouteName={tabs.find(({ name }) => name === rememberedTab())?.name}
			backBehavior="none"
			screenOptions={{ headerShown: false }}
			screenListeners={({ route: { name } }) => ({
				focus: () => void (name !== rememberedTab() && remember("tab", name)),
			})}
			tabBar={(props) => <BubbleTabBar {...props} />}
		>
			{tabs.map(({ name, area, screen }) => (
				<Screen
					key={name}
					name={name}
					getComponent={screen}
					layout={({ children }) => (
						<TabScene name={name} area={area}>
							{children}
						</TabScene>
					)}
				/>
			))}
		</Navigator>
	);
}
