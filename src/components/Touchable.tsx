import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { TARGET } from "@/theme";

export type TouchableProps = Omit<PressableProps, "style"> & {
	style?: StyleProp<ViewStyle>;
	/** Whether it is the chosen one of a set. */
	chosen?: boolean;
};

// VoiceOver says "selected" for any role, where a browser has a different attribute for each.
function chosenState(role: PressableProps["role"], chosen: boolean): object {
	if (Platform.OS !== "web" || role === "tab") return { "aria-selected": chosen };
	return role === "radio" ? { "aria-checked": chosen } : { "aria-pressed": chosen };
}

export default function Touchable({ role = "button", chosen, disabled, style, ...rest }: TouchableProps) {
	return (
		<Pressable
			role={role}
			disabled={disabled}
			style={({ pressed }) => [sheet.target, style, pressed && sheet.pressed, disabled && sheet.disabled]}
			{...(chosen !== undefined && chosenState(role, chosen))}
			{...rest}
		/>
	);
}

const sheet = StyleSheet.create({
	target: { minHeight: TARGET, minWidth: TARGET },
	pressed: { opacity: 0.7 },
	disabled: { opacity: 0.35 },
});
