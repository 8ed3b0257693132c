import { Dimensions, type TextStyle } from "react-native";
import { TEXT_KINDS, type TextKind } from "./fonts";
import { styledSize, useTextScale } from "./textScale";

export { AreaTheme, LOOKS, SystemTheme, themedSheet, useLook } from "./context";
export { FONT, FONT_FILES, TEXT_KINDS, type TextKind } from "./fonts";
export { FAST_EMOJI, GOAL_EMOJI, METRIC_EMOJI, type PlainMetric } from "./metrics";
export { tintOf, type Area, type Scheme } from "./palette";
export { FAINT_SHADOW, LEADING_WIDTH, RADIUS, SPACE, TAB_BAR, TARGET } from "./scale";

export { useTextScale };

export function textStyle(kind: TextKind): Pick<TextStyle, "fontFamily" | "fontSize"> {
	const { font, size, growth } = TEXT_KINDS[kind];
	return { fontFamily: font, fontSize: styledSize(size, growth) };
}

/** True when text is so large, for the phone's width, that things side by side must stack. */
export function useLargeText(): boolean {
	return useTextScale() > (Dimensions.get("window").width < 360 ? 1.05 : 1.2);
}
