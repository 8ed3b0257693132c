import { Platform, Switch } from "react-native";
import type { FieldProps } from "@/hooks";
import { RADIUS, SPACE, themedSheet, useLook } from "@/theme";
import AppText from "../AppText";
import Stack from "../Stack";

type Props = FieldProps<boolean> & { label: string; detail?: string };

export default function SwitchField({ name, label, detail, value, onChange }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	return (
		<Stack row style={sheet.row}>
			<Stack aria-hidden fill gap="none" style={sheet.words}>
				<AppText>{label}</AppText>
				{detail !== undefined && (
					<AppText kind="metaLine" tone="muted">
						{detail}
					</AppText>
				)}
			</Stack>
			<Switch
				accessibilityLabel={detail === undefined ? label : `${label}, ${detail}`}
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
	row: { minHeight: 48, paddingHorizontal: SPACE.normal, borderRadius: RADIUS.control, backgroundColor: colors.card },
	words: { paddingVertical: SPACE.tight },
	control: { alignSelf: "center" },
}));
