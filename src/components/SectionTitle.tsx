import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import AppText from "./AppText";
import Stack from "./Stack";

type Props = { title: string; leading?: ReactNode; aside?: ReactNode };

export default function SectionTitle({ title, leading, aside }: Props) {
	return (
		<Stack row wrap style={sheet.line}>
			{leading}
			<AppText role="heading" kind="cardHeading" style={sheet.title}>
				{title}
			</AppText>
			{aside}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	line: { paddingTop: SPACE.hair, paddingHorizontal: SPACE.hair },
	title: { flexGrow: 1, flexShrink: 1 },
});
