import { View } from "react-native";
import { FAINT_SHADOW, RADIUS, SPACE, themedSheet, useLargeText } from "@/theme";
import AppText from "./AppText";
import Emoji from "./Emoji";
import ReachedMark from "./ReachedMark";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "onPress" | "testID" | "aria-label" | "accessibilityHint"> & {
	emoji: string;
	label: string;
	/** What is logged, in about eight characters. Null when nothing is, undefined while that is not known. */
	value: string | null | undefined;
	/** Stands in place of a null value. */
	invitation: string;
	isReached?: boolean;
	/** These name all that the tile shows, and its label and value alone. */
	contentsTestID?: string;
	wordsTestID?: string;
};

/** One of the four tiles in Today's compact row: a figure in its area's accent, or an invitation shaped like a button. */
export default function QuickTile(props: Props) {
	const { emoji, label, value, invitation, isReached, contentsTestID, wordsTestID, ...touch } = props;
	const sheet = useSheet();
	const invites = value === null;
	return (
		<Touchable style={[sheet.tile, useLargeText() && sheet.half]} {...touch}>
			<View style={sheet.column} testID={contentsTestID}>
				<Emoji symbol={emoji} size={22} />
				<View style={sheet.column} testID={wordsTestID}>
					<AppText kind="statCaption" tone="muted" centered>
						{label}
					</AppText>
					<View style={[sheet.foot, invites && sheet.invitation]}>
						<AppText
							kind={invites ? "metaLine" : "buttonLabel"}
							tone="accent"
							numberOfLines={1}
							adjustsFontSizeToFit
							style={sheet.value}
						>
							{invites ? invitation : (value ?? " ")}
						</AppText>
					</View>
				</View>
			</View>
			{isReached && <ReachedMark size={16} style={sheet.mark} />}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	tile: {
		flexGrow: 1,
		flexBasis: "20%",
		alignSelf: "stretch",
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: FAINT_SHADOW,
	},
	half: { flexBasis: "40%", paddingHorizontal: SPACE.hair },
	column: { alignSelf: "stretch", alignItems: "center", gap: 2 },
	foot: { minHeight: 22, maxWidth: "100%", justifyContent: "center" },
	invitation: { paddingHorizontal: SPACE.snug, borderRadius: RADIUS.card, backgroundColor: colors.tint },
	value: { fontVariant: ["tabular-nums"] },
	mark: { position: "absolute", top: SPACE.rows, right: SPACE.rows },
}));
