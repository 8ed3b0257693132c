import { RADIUS, SPACE, themedSheet } from "@/theme";
import AppText from "./AppText";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

const TONES = { filled: "onFill", tinted: "text", danger: "danger", bare: "accent" } as const;

type Props = TouchableProps & {
	label: string;
	icon?: IconName;
	look?: keyof typeof TONES;
	/** Shares a row's width with its neighbours. */
	grow?: boolean;
	/** Stands beside a screen's title, where its text has little room to grow. */
	inHeader?: boolean;
};

export default function ActionButton({ label, icon, look = "tinted", grow, inHeader, ...rest }: Props) {
	const sheet = useSheet();
	return (
		<Touchable style={[sheet.button, sheet[look], grow && sheet.grow]} {...rest}>
			{icon && <Icon name={icon} size={18} tone={look === "tinted" ? "accent" : TONES[look]} />}
			<AppText
				kind={inHeader ? "gridLabel" : look === "filled" ? "cardHeading" : "buttonLabel"}
				tone={TONES[look]}
				centered
				style={sheet.label}
			>
				{label}
			</AppText>
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.tight,
		borderRadius: RADIUS.control,
	},
	label: { flexShrink: 1 },
	grow: { flexGrow: 1 },
	filled: { backgroundColor: colors.fill, minHeight: 52 },
	tinted: { backgroundColor: colors.tint },
	danger: { backgroundColor: colors.card },
	bare: { paddingHorizontal: SPACE.tight },
}));
