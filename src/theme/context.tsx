import { createContext, use, type ReactNode } from "react";
import { StyleSheet, useColorScheme, type TextStyle } from "react-native";
import { AREAS, paletteFor, type Area, type Palette, type Scheme } from "./palette";

type Look = { scheme: Scheme; colors: Palette };

function looksFor(scheme: Scheme): Record<Area, Look> {
	const looks = AREAS.map((area) => [area, { scheme, colors: paletteFor(scheme, area) }]);
	return Object.fromEntries(looks) as Record<Area, Look>;
}

export const LOOKS = { light: looksFor("light"), dark: looksFor("dark") };

const LookContext = createContext(LOOKS.light.plan);

export function useLook(): Look {
	return use(LookContext);
}

export function SystemTheme({ children }: { children: ReactNode }) {
	const scheme = useColorScheme() === "dark" ? "dark" : "light";
	return <LookContext value={LOOKS[scheme].plan}>{children}</LookContext>;
}

/** Gives all inside it an area's accent. Without an area it changes nothing. */
export function AreaTheme({ area, children }: { area: Area | undefined; children: ReactNode }) {
	const look = useLook();
	return <LookContext value={area ? LOOKS[look.scheme][area] : look}>{children}</LookContext>;
}

/** Makes a hook for a style sheet that is built once for each palette. */
export function themedSheet<Sheet extends Record<string, TextStyle>>(build: (colors: Palette) => Sheet) {
	const sheets = new Map<Palette, Sheet>();
	return function useSheet(): Sheet {
		const { colors } = useLook();
		const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
		sheets.set(colors, sheet);
		return sheet;
	};
}
