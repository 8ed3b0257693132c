import { memo, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";
import { AppText, Icon, Touchable, type IconName } from "@/components";
import { t } from "@/i18n";
import { FAINT_SHADOW, TAB_BAR, themedSheet } from "@/theme";
import type { TabRoutes } from "@/types/routes";

const BUBBLE = 54;
const SPRING = {
	damping: 16,
	stiffness: 160,
	mass: 0.8,
	restSpeedThreshold: 0.1,
	restDisplacementThreshold: 0.01,
	useNativeDriver: Platform.OS !== "web",
};

type Props = { name: keyof TabRoutes; icon: IconName; isActive: boolean; onOpen: (name: keyof TabRoutes) => void };

function TabButton({ name, icon, isActive, onOpen }: Props) {
	const label = t(`tabs.${name}`);
	const sheet = useSheet();
	const [raised] = useState(() => new Animated.Value(Number(isActive)));

	useEffect(() => {
		const toValue = Number(isActive);
		void AccessibilityInfo.isReduceMotionEnabled().then((keepsStill) =>
			keepsStill ? raised.setValue(toValue) : Animated.spring(raised, { ...SPRING, toValue }).start(),
		);
	}, [isActive, raised]);

	const translateY = raised.interpolate({ inputRange: [0, 1], outputRange: [0, 7 - TAB_BAR.rise] });
	return (
		<Touchable
			// iOS has no trait for a tab: there it is a button in a tab bar.
			role={Platform.OS === "ios" ? "button" : "tab"}
			chosen={isActive}
			aria-label={label}
			onPress={() => onOpen(name)}
			style={sheet.tab}
			testID={`tab-${name.toLowerCase()}`}
		>
			<Animated.View style={[sheet.lifted, { transform: [{ translateY }] }]}>
				<Animated.View style={[sheet.bubble, { opacity: raised, transform: [{ scale: raised }] }]} />
				<View>
					<Icon name={icon} size={25} tone={isActive ? "accent" : "muted"} />
				</View>
			</Animated.View>
			<AppText kind="tabName" tone={isActive ? "accent" : "muted"}>
				{label}
			</AppText>
		</Touchable>
	);
}

export default memo(TabButton);

const useSheet = themedSheet((colors) => ({
	tab: { flex: 1, height: TAB_BAR.height, alignItems: "center", justifyContent: "flex-end", paddingBottom: 4 },
	lifted: {
		position: "absolute",
		top: -7,
		width: BUBBLE,
		height: BUBBLE,
		alignItems: "center",
		justifyContent: "center",
	},
	bubble: {
		position: "absolute",
		width: BUBBLE,
		height: BUBBLE,
		borderRadius: BUBBLE / 2,
		borderWidth: 1,
		borderColor: colors.track,
		backgroundColor: colors.card,
		boxShadow: FAINT_SHADOW,
	},
}));
