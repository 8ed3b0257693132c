import { RADIUS, SPACE, textStyle, useLook } from "@/theme";
import type { PickerProps } from "./pickerProps";

export default function WallPicker({ mode, label, value, onChange, testID }: PickerProps) {
	const { colors } = useLook();
	return (
		<input
			type={mode}
			aria-label={label}
			value={value}
			onChange={({ target }) => onChange(target.value)}
			data-testid={testID}
			style={{
				...textStyle("body"),
				boxSizing: "border-box",
				maxWidth: "100%",
				minHeight: 48,
				padding: `0 ${SPACE.snug}px`,
				border: `1px solid ${colors.hairline}`,
				borderRadius: RADIUS.control,
				background: colors.card,
				color: colors.text,
			}}
		/>
	);
}
