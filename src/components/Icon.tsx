import { memo } from "react";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useLook } from "@/theme";
import type { Tone } from "./AppText";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; tone?: Tone | "card"; testID?: string };

function Icon({ name, size = 22, tone = "accent", testID }: Props) {
	const { colors } = useLook();
	const color = colors[tone === "accent" ? "bright" : tone];
	return <Ionicons aria-hidden name={name} size={size} color={color} testID={testID} />;
}

export default memo(Icon);
