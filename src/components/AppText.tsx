import { memo } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";
import { TEXT_KINDS, textStyle, themedSheet, type TextKind } from "@/theme";

export type Tone = "text" | "muted" | "accent" | "danger" | "onFill";

type Props = TextProps & { kind?: TextKind; tone?: Tone; centered?: boolean };

function AppText({ kind = "body", tone = "text", centered, style, ...rest }: Props) {
	const sheet = useSheet();
	return (
		<Text
			maxFontSizeMultiplier={TEXT_KINDS[kind].growth}
			style={[kinds[kind], sheet[tone], centered && sheet.centered, style]}
			{...rest}
		/>
	);
}

export default memo(AppText);

const kinds = StyleSheet.create(
	Object.fromEntries((Object.keys(TEXT_KINDS) as TextKind[]).map((kind) => [kind, textStyle(kind)])),
);

const useSheet = themedSheet((colors) => ({
	text: { color: colors.text },
	muted: { color: colors.muted },
	accent: { color: colors.strong },
	danger: { color: colors.danger },
	onFill: { color: colors.onFill },
	centered: { textAlign: "center" },
}));
