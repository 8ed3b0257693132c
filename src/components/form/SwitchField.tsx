import { Platform, Switch } from "react-native";
import type { FieldProps } from "@/hooks";
import { RADIUS, SPACE, themedSheet, useLook } from "@/theme";
import AppText from "../AppText";
import Stack from "../Stack";

type Props = FieldProps<boolean> & { label: string };

export default function SwitchField({ name, label, value, onChange }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	return (
		<Stack row style={sheet.row}>
			<AppText aria-hidden style={sheet.label}>
				{label}
			</AppText>
			<Switch
				accessibilityLabel={label}
				value={value}
				onValueChange={onChange}
				trackColor={{ true: colors.bright, false: colors.hairline }}
				// A browser would otherwise give the thumb a colour of its own.
				{...(Platform.OS === "web" && { activeThumbColor: "white" })}
				style={sheet.control}
				testID={`field-${name}`}
			/>
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	row: { minHeight: 52, paddingHorizontal: SPACE.normal, borderRadius: RADIUS.control, backgroundColor: colors.card },
	label: { flex: 1 },
	control: { alignSelf: "center" },
}));
