import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputInstance, type TextInputProps } from "react-native";
import { FONT, RADIUS, SPACE, TARGET, TEXT_KINDS, textStyle, themedSheet, useLook } from "@/theme";
import Icon, { type IconName } from "./Icon";

type Props = Omit<TextInputProps, "onFocus" | "onBlur" | "style"> & {
	icon: IconName;
	ref?: Ref<TextInputInstance>;
	/** A button at the bar's end. */
	children?: ReactNode;
};

/** One line to type in, outside a form. The bar's own border shows the focus. */
export default function InputBar({ icon, children, ...input }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[sheet.bar, isFocused && sheet.focused]}>
			<Icon name={icon} />
			<TextInput
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}
				placeholderTextColor={colors.muted}
				selectionColor={colors.strong}
				maxFontSizeMultiplier={TEXT_KINDS.barTitle.growth}
				style={sheet.input}
				{...input}
			/>
			{children}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		paddingLeft: 14,
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.strong },
	input: {
		...textStyle("barTitle"),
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
