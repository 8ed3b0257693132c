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

/** Each role of text: its font, its size, and how many times larger the system's text size may make it. */
export const TEXT_KINDS = {
	screenTitle: { font: FONT.bold, size: 34, growth: 1 },
	sheetTitle: { font: FONT.bold, size: 22, growth: 1.5 },
	statValue: { font: FONT.bold, size: 20, growth: 1.6 },
	cardHeading: { font: FONT.semibold, size: 17, growth: 2 },
	body: { font: FONT.regular, size: 17, growth: 2 },
	buttonLabel: { font: FONT.semibold, size: 15, growth: 2 },
	secondary: { font: FONT.regular, size: 15, growth: 2 },
	metaLine: { font: FONT.regular, size: 13, growth: 2 },
	statCaption: { font: FONT.regular, size: 12, growth: 2 },
	// These five stand in bars and grids of a fixed width.
	barTitle: { font: FONT.semibold, size: 17, growth: 1.25 },
	gridLabel: { font: FONT.semibold, size: 15, growth: 1.25 },
	tileLabel: { font: FONT.regular, size: 12, growth: 1.05 },
	tabName: { font: FONT.regular, size: 11, growth: 1.1 },
	axisLabel: { font: FONT.regular, size: 11, growth: 1.2 },
	// The mono font is for timers and lone figures, never for a phrase.
	timer: { font: FONT.mono, size: 40, growth: 1 },
	heroFigure: { font: FONT.mono, size: 28, growth: 1.4 },
	statFigure: { font: FONT.mono, size: 22, growth: 1.6 },
	ringScore: { font: FONT.mono, size: 20, growth: 1 },
	rowFigure: { font: FONT.mono, size: 15, growth: 2 },
} as const;

export type TextKind = keyof typeof TEXT_KINDS;
