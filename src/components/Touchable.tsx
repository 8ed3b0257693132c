import { useRef } from "react";
import {
	Platform,
	Pressable,
	StyleSheet,
	type GestureResponderEvent,
	type PressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { isEchoOf, noteTap, type Tap } from "@/hooks";
import { TARGET } from "@/theme";
import { reportFault } from "@/utils/faults";

export type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
	/** While a promise that it returns is pending, further taps do nothing. */
	onPress?: () => unknown;
	/** Every tap counts, however quick: for +1, the water buttons and arrows. */
	repeats?: boolean;
	style?: StyleProp<ViewStyle>;
	/** Whether it is the chosen one of a set. */
	chosen?: boolean;
};

// VoiceOver says "selected" for any role, where a browser has a different attribute for each.
function chosenState(role: PressableProps["role"], chosen: boolean): object {
	if (Platform.OS !== "web" || role === "tab") return { "aria-selected": chosen };
	return role === "radio" ? { "aria-checked": chosen } : { "aria-pressed": chosen };
}

/** All that can be tapped. A double tap acts once: here on the button itself, and by `TapShield` on its successor. */
export default function Touchable(props: TouchableProps) {
	const { role = "button", chosen, disabled, style, onPress, repeats = false, ...rest } = props;
	const own = useRef<{ tap?: Tap; isPending: boolean }>({ isPending: false });

	function answer({ nativeEvent: { pageX: x, pageY: y }, timeStamp }: GestureResponderEvent): void {
		// VoiceOver and a keyboard press without touching a spot.
		const isTouch = x > 0 || y > 0;
		const tap = { x, y, at: timeStamp, repeats };
		if (!repeats && (own.current.isPending || (isTouch && isEchoOf(own.current.tap, tap)))) return;
		if (isTouch) noteTap(tap);

		const press = { tap, isPending: true };
		own.current = press;
		void (async () => onPress?.())()
			.catch(reportFault)
			.finally(() => (press.isPending = false));
	}

	return (
		<Pressable
			role={role}
			disabled={disabled}
			onPress={answer}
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
