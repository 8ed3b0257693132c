import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import BareInput, { type BareInputProps } from "./BareInput";
import Icon, { type IconName } from "./Icon";

type Props = Omit<BareInputProps, "onFocus" | "onBlur"> & {
	icon: IconName;

	/** A button at the bar's end. */
	children?: ReactNode;
};

/** One line to type in, without a label. The bar's own border shows the focus. */
export default function InputBar({ icon, children, ...input }: Props) {
	const sheet = useSheet();

	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={[sheet.bar, isFocused && sheet.focused]}>
			<Icon name={icon} />
			<BareInput
				kind="barTitle"
				onFocus={() => setIsFocused(true)}
				onBlur={() => setIsFocused(false)}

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
		paddingLeft: 12,
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
	},
	focused: { borderColor: colors.strong },
}));
