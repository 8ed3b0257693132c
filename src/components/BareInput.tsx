import type { Ref } from "react";
import { TextInput, type TextInputInstance, type TextInputProps } from "react-native";
import { FONT, SPACE, TARGET, TEXT_KINDS, textStyle, themedSheet, useLook } from "@/theme";

export type BareInputProps = Omit<TextInputProps, "style"> & { ref?: Ref<TextInputInstance> };

/** One line of text to type, which fills what is left of its row. `kind` says how far it grows. */
export default function BareInput({ kind, ...props }: BareInputProps & { kind: "body" | "barTitle" }) {
	const { colors } = useLook();
	return (
		<TextInput
			placeholderTextColor={colors.muted}
			selectionColor={colors.strong}
			maxFontSizeMultiplier={TEXT_KINDS[kind].growth}
			style={[textStyle(kind), useSheet().input]}
			{...props}
		/>
	);
}

const useSheet = themedSheet((colors) => ({
	input: {
		fontFamily: FONT.regular,
		flex: 1,
		minWidth: 0,
		minHeight: TARGET,
		paddingHorizontal: SPACE.rows,
		color: colors.text,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
}));
