import { tintOf, useLook, type Scheme } from "@/theme";
import type { MoodScore } from "./types";

/** As an area's accent: `bright` for discs, bars and points, `strong` for text and outlines, `tint` behind text. */
export type MoodColors = Record<MoodScore, { bright: string; strong: string; tint: string }>;

function shades(scheme: Scheme, bright: string, strong = bright): MoodColors[MoodScore] {
	return { bright, strong, tint: tintOf(scheme, bright) };
}

/** From dusk to sunshine. Each is lighter than the one before, so the order holds without seeing any hue. */
export const MOOD_COLORS: Record<Scheme, MoodColors> = {
	light: {
		1: shades("light", "#5F3A9E"),
		2: shades("light", "#3F7DE8", "#255BBD"),
		3: shades("light", "#35B0B0", "#0B6F70"),
		4: shades("light", "#8CCB66", "#387019"),
		5: shades("light", "#FFD93B", "#7D6100"),
	},
	dark: {
		1: shades("dark", "#9159C9", "#C9A3F2"),
		2: shades("dark", "#4F94FF", "#8AB8FF"),
		3: shades("dark", "#45BDB8"),
		4: shades("dark", "#96D46E"),
		5: shades("dark", "#FFE24D"),
	},
};

export function useMoodColors(): MoodColors {
	return MOOD_COLORS[useLook().scheme];
}
