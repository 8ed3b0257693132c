import { use, useState, type ReactNode } from "react";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Stack from "../Stack";
import Touchable from "../Touchable";
import { FieldTops } from "./EditorFrame";

/** `summary` is the field's value in words. With `isHeldOpen` its controls show, as for a message among them. */
type Props = { name: string; label: string; summary: string; isHeldOpen?: boolean; children: ReactNode };

/** One row that reads as words, and opens to the controls that change it. */
export default function FoldedField({ name, label, summary, isHeldOpen, children }: Props) {
	const sheet = useSheet();
	const tops = use(FieldTops);
	const [isOpen, setIsOpen] = useState(false);
	if (isHeldOpen && !isOpen) setIsOpen(true);

	return (
		<Stack onLayout={({ nativeEvent }) => tops.set(name, nativeEvent.layout.y)}>
			<Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={sheet.row} testID={`open-${name}`}>
				<AppText style={sheet.label}>{label}</AppText>
				<AppText kind="secondary" tone="muted" style={sheet.summary}>
					{summary}
				</AppText>
				<Icon name={isOpen ? "chevron-up" : "chevron-down"} size={18} tone="muted" />
			</Touchable>
			{isOpen && children}
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.tight,
		minHeight: 52,
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	label: { flexShrink: 0 },
	summary: { flex: 1, textAlign: "right" },
}));
