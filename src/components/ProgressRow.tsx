import type { ReactNode } from "react";
import { View } from "react-native";
import { LEADING_WIDTH, RADIUS, SPACE, themedSheet, useLargeText } from "@/theme";
import Emoji from "./Emoji";
import ProgressBar from "./ProgressBar";
import ReachedMark from "./ReachedMark";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "onPress" | "testID" | "aria-label" | "accessibilityHint"> & {
	emoji: string;
	/** The words over the bar. */
	children: ReactNode;
	/** Without it there is no bar. From 100% the row has a tick. */
	percent?: number;
	label: string;
	/** They stand at the row's end, or under it with large text. */
	buttons?: ReactNode;
};

/** Something that fills up over a day or a week. */
export default function ProgressRow({ emoji, children, percent, label, buttons, ...touch }: Props) {
	const sheet = useSheet();
	const isStacked = useLargeText();
	const Body = touch.onPress ? Touchable : View;

	return (
		<View style={isStacked ? sheet.stacked : sheet.row}>
			<Body style={sheet.body} {...touch}>
				<View style={sheet.emoji}>
					<Emoji symbol={emoji} size={20} />
				</View>
				<View style={sheet.figures}>
					<View style={sheet.words}>
						{children}
						{percent !== undefined && percent >= 100 && <ReachedMark size={16} />}
					</View>
					{percent !== undefined && <ProgressBar percent={percent} label={label} />}
				</View>
			</Body>
			{buttons && <View style={sheet.buttons}>{buttons}</View>}
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	row: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.control, backgroundColor: colors.card },
	stacked: { borderRadius: RADIUS.control, backgroundColor: colors.card },
	body: {
		flexGrow: 1,
		flexShrink: 1,
		flexDirection: "row",
		alignItems: "center",
		minHeight: 52,
		paddingRight: SPACE.snug,
	},
	emoji: { width: LEADING_WIDTH, alignItems: "center" },
	figures: { flex: 1, gap: SPACE.hair, paddingVertical: SPACE.rows },
	words: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.rows },
	buttons: { flexDirection: "row", justifyContent: "flex-end", gap: SPACE.hair, padding: SPACE.hair, paddingLeft: 0 },
}));
