import { View } from "react-native";
import { useLastTap } from "@/hooks";
import { TARGET } from "@/theme";

/** Covers the spot of a tap for a moment, so that a second one cannot land on whatever has taken the button's place. */
export default function TapShield() {
	const { tap, isFresh } = useLastTap();
	if (!tap || !isFresh || tap.repeats) return null;
	const frame = { left: tap.x - TARGET / 2, top: tap.y - TARGET / 2, width: TARGET, height: TARGET };
	return <View collapsable={false} style={{ position: "absolute", ...frame }} testID="tap-shield" />;
}
