import { RADIUS, SPACE, themedSheet } from "@/theme";
import AppText from "./AppText";
import Dot from "./Dot";
import Icon, { type IconName } from "./Icon";
import Touchable, { type TouchableProps } from "./Touchable";

/** One that `fills` shares its row's width, with little room around its label. */
type Props = TouchableProps & {
	label: string;
	isOn: boolean;
	dot?: string;
	icon?: IconName;
	badge?: string;
	fills?: boolean;
};

export default function Chip({ label, isOn, dot, icon, badge, fills, role = "radio", ...rest }: Props) {
	const sheet = useSheet();
	const state = role === "checkbox" ? { "aria-checked": isOn } : { chosen: isOn };
	return (
		<Touchable role={role} style={[sheet.chip, fills && sheet.filling, isOn && sheet.on]} {...state} {...rest}>
			{dot && <Dot color={dot} size={8} />}
			{icon && <Icon name={icon} size={18} />}
			<AppText kind={isOn ? "buttonLabel" : "secondary"} style={sheet.label}>
				{badge ? `${label} ` : label}
			</AppText>
			{badge && (
				<AppText
					kind="statCaption"
					tone={isOn ? "onFill" : "text"}
					centered
					style={[sheet.badge, isOn && sheet.badgeOn]}
					testID="badge"
				>
					{badge}
				</AppText>
			)}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: SPACE.hair,
		borderRadius: SPACE.normal,
		borderWidth: 1.5,
		borderColor: colors.card,
		backgroundColor: colors.card,
	},
	filling: { flexGrow: 1, paddingHorizontal: SPACE.hair },
	on: { borderColor: colors.bright, backgroundColor: colors.tint },
	label: { flexShrink: 1 },
	badge: {
		minWidth: 20,
		marginLeft: -SPACE.hair,
		paddingHorizontal: SPACE.rows,
		paddingVertical: 2,
		overflow: "hidden",
		borderRadius: RADIUS.card,
		backgroundColor: colors.track,
	},
	badgeOn: { backgroundColor: colors.fill },
}));
