import { Text } from "react-native";
import { FONT, themedSheet } from "@/theme";
import { excerptOf } from "@/utils/excerpt";
import AppText from "./AppText";

/** The start of a text, or the part around what was searched for, with that marked. */
export default function Excerpt({ text, search }: { text: string; search: string }) {
	const sheet = useSheet();
	const { before, match, after } = excerptOf(text, search);

	return (
		<AppText kind="secondary" tone="muted">
			{before}
			{match !== "" && (
				<Text style={sheet.match} testID="match">
					{match}
				</Text>
			)}
			{after}
		</AppText>
	);
}

const useSheet = themedSheet((colors) => ({
	match: { fontFamily: FONT.semibold, color: colors.strong, backgroundColor: colors.tint },
}));
