import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { JetBrainsMono_600SemiBold } from "@expo-google-fonts/jetbrains-mono/600SemiBold";

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, JetBrainsMono_600SemiBold };

export const FONT = {
	regular: "Inter_400Regular",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
	mono: "JetBrainsMono_600SemiBold",
} satisfies Record<string, keyof typeof FONT_FILES>;

/** Each kind of text: its font, its size, and how many times larger the system's text size may make it. */
export const TEXT_KINDS = {
	display: { font: FONT.bold, size: 34, growth: 1.2 },
	heading: { font: FONT.bold, size: 22, growth: 1.5 },
	strong: { font: FONT.semibold, size: 17, growth: 2 },
	body: { font: FONT.regular, size: 17, growth: 2 },
	control: { font: FONT.semibold, size: 15, growth: 2 },
	small: { font: FONT.regular, size: 15, growth: 2 },
	detail: { font: FONT.regular, size: 13, growth: 2 },
	tile: { font: FONT.regular, size: 12, growth: 2 },
	// These four stand in bars and grids of a fixed width.
	bar: { font: FONT.semibold, size: 17, growth: 1.25 },
	cell: { font: FONT.semibold, size: 15, growth: 1.25 },
	face: { font: FONT.regular, size: 12, growth: 1.15 },
	tiny: { font: FONT.regular, size: 11, growth: 1.2 },
	timer: { font: FONT.mono, size: 40, growth: 1 },
	badge: { font: FONT.mono, size: 20, growth: 1 },
	figure: { font: FONT.mono, size: 28, growth: 1.4 },
	stat: { font: FONT.mono, size: 22, growth: 1.6 },
	amount: { font: FONT.mono, size: 17, growth: 2 },
	number: { font: FONT.mono, size: 15, growth: 2 },
} as const;

export type TextKind = keyof typeof TEXT_KINDS;
