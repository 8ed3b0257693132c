import { StyleSheet } from "react-native";
import { AppText, Icon, Stack } from "@/components";
import { AreaTheme } from "@/theme";

/** Says that a goal was met, by a check mark and words as well as by colour. */
export default function ReachedLine({ label }: { label: string }) {
	return (
		<AreaTheme area="reached">
			<Stack row gap="hair" style={sheet.shrinks} testID="reached">
				<Icon name="checkmark-circle" size={16} />
				<AppText kind="metaLine" tone="accent" style={sheet.shrinks}>
					{label}
				</AppText>
			</Stack>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	shrinks: { flexShrink: 1 },
});
