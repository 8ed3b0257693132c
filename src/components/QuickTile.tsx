import type { ReactNode } from "react";
import { FAINT_SHADOW, RADIUS, SPACE, themedSheet, useLargeText } from "@/theme";
import AppText from "./AppText";
import Emoji from "./Emoji";
import ReachedMark from "./ReachedMark";
import Touchable, { type TouchableProps } from "./Touchable";

type Props = Pick<TouchableProps, "onPress" | "testID" | "aria-label" | "accessibilityHint"> & {
	emoji: string;
	label: string;
	/** What is logged, as inline text of about eight characters. Null when nothing is, undefined while that is not known. */
	value: ReactNode;
	/** Stands in place of a null value. */
	invitation: string;
	isReached?: boolean;
};

/** One of the four tiles in Today's compact row. It fills with its area's tint once it has something to show. */
export default function QuickTile({ emoji, label, value, invitation, isReached, ...touch }: Props) {
	const sheet = useSheet();
	const isLogged = value !== null && value !== undefined;
	return (
		<Touchable style={[sheet.tile, useLargeText() && sheet.half, isLogged && sheet.logged]} {...touch}>
			<Emoji symbol={emoji} size={20} />
			<AppText kind="statCaption" tone={isLogged ? "text" : "muted"} centered>
				{label}
			</AppText>
			<AppText kind="buttonLabel" tone="accent" centered numberOfLines={1} adjustsFontSizeToFit style={sheet.value}>
				{value === null ? invitation : (value ?? " ")}
			</AppText>
			{isReached && <ReachedMark size={16} style={sheet.mark} />}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	tile: {
		flexGrow: 1,
		flexBasis: "20%",
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
		gap: 1,
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.card,
		backgroundColor: colors.card,
		boxShadow: FAINT_SHADOW,
	},
	half: { flexBasis: "40%", paddingHorizontal: SPACE.hair },
	logged: { backgroundColor: colors.tint },
	value: { fontVariant: ["tabular-nums"] },
	mark: { position: "absolute", top: SPACE.rows, right: SPACE.rows },
}));
