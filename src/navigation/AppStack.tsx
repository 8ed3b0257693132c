import { PortalProvider } from "@gorhom/portal";
import { DefaultTheme, NavigationContainer, useNavigationContainerRef, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { t } from "@/i18n";
import { chooseNotifier } from "@/startup/chooseNotifier";
import { followResponses } from "@/startup/followResponses";
import { FONT, LOOKS, useLook } from "@/theme";
import type { StackRoutes } from "@/types/routes";
import { BACK_CONTROL } from "./backControl";
import MainTabs from "./MainTabs";
import { PUSHED_SCREENS, type PushedName } from "./pushedScreens";
import Scene from "./Scene";

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

export default function AppStack() {
	const navigation = useNavigationContainerRef<StackRoutes>();
	useEffect(() => followResponses(chooseNotifier(), navigation), [navigation]);

	const { scheme, colors } = useLook();
	const theme: Theme = {
		...DefaultTheme,
		dark: scheme === "dark",
		colors: { ...DefaultTheme.colors, background: colors.ground, card: colors.ground, text: colors.text },
	};

	function drawScreen<Name extends PushedName>(name: Name) {
		const { title, area, screen } = PUSHED_SCREENS[name];
		return (
			<Screen
				key={name}
				name={name}
				getComponent={screen}
				layout={({ children }) => <Scene area={area}>{children}</Scene>}
				options={{ title: t(title), headerTintColor: LOOKS[scheme][area].colors.strong }}
			/>
		);
	}

	return (
		<NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
			<PortalProvider>
				<Navigator
					screenOptions={{
						headerTitleAlign: "center",
						headerTitleStyle: { fontFamily: FONT.semibold, fontWeight: "normal", fontSize: 17, color: colors.text },
						headerShadowVisible: false,
						headerBackTitle: t("common.back"),
						...BACK_CONTROL,
					}}
				>
					<Screen name="Tabs" component={MainTabs} options={{ headerShown: false }} />
					{(Object.keys(PUSHED_SCREENS) as PushedName[]).map(drawScreen)}
				</Navigator>
			</PortalProvider>
		</NavigationContainer>
	);
}
