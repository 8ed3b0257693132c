import { useWindowDimensions } from "react-native";

/** How many times larger than normal the user wants text. */
export function useTextScale(): number {
	return useWindowDimensions().fontScale;
}

/** iOS scales text by itself, up to each Text's maxFontSizeMultiplier. */
export function styledSize(size: number, _growth: number): number {
	return size;
}
