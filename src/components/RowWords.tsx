import { StyleSheet, View } from "react-native";
import { SPACE } from "@/theme";
import AppText from "./AppText";

type Props = {
	title: string;
	detail: string;
	/** It is done, or over. */
	isMuted?: boolean;
	/** The detail stands beside the title, where both fit on one line. */
	isBrief?: boolean;
};

export default function RowWords({ title, detail, isMuted, isBrief }: Props) {
	return (
		<View style={isBrief ? sheet.line : sheet.lines}>
			<AppText tone={isMuted ? "muted" : "text"} style={sheet.title}>
				{title}
			</AppText>
			<AppText kind="metaLine" tone="muted" style={sheet.detail}>
				{detail}
			</AppText>
		</View>
	);
}

const sheet = StyleSheet.create({
	line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.tight },
	lines: { gap: 2 },
	title: { flexGrow: 1, flexShrink: 1 },
	detail: { flexShrink: 1 },
});
