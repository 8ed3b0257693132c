import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { SPACE } from "@/theme";
import AppText from "./AppText";
import Emoji from "./Emoji";
import Stack from "./Stack";

type Props = { emoji: string; title: string; hint: string; children?: ReactNode };

export default function EmptyNotice({ emoji, title, hint, children }: Props) {
	return (
		<Stack style={sheet.notice} testID="empty">
			<Emoji symbol={emoji} size={44} />
			<AppText kind="cardHeading" centered>
				{title}
			</AppText>
			<AppText kind="secondary" tone="muted" centered>
				{hint}
			</AppText>
			{children}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	notice: { alignItems: "center", padding: SPACE.normal },
});
