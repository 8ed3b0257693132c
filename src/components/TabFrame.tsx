import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/theme";
import AppText from "./AppText";
import Stack from "./Stack";

type Props = {
	title: string;
	subtitle?: string;
	actions: ReactNode;
	/** Stays put under the title. */
	controls?: ReactNode;
	children: ReactNode;
};

export default function TabFrame({ title, subtitle, actions, controls, children }: Props) {
	const { top } = useSafeAreaInsets();
	return (
		<View style={[sheet.screen, { paddingTop: top }]}>
			<Stack style={sheet.header}>
				<Stack row>
					<Stack fill gap="none">
						<AppText role="heading" kind="screenTitle">
							{title}
						</AppText>
						{subtitle !== undefined && (
							<AppText kind="gridLabel" tone="muted" testID="subtitle">
								{subtitle}
							</AppText>
						)}
					</Stack>
					{actions}
				</Stack>
				{controls}
			</Stack>
			{children}
		</View>
	);
}

const sheet = StyleSheet.create({
	screen: { flex: 1 },
	header: { paddingHorizontal: SPACE.normal, paddingTop: SPACE.snug, paddingBottom: SPACE.hair },
});
