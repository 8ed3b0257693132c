import { AppText, Icon, Stack, Touchable } from "@/components";
import { t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { showCount } from "../wording";
import MoveAllButton from "./MoveAllButton";

/** `count` is of those that are still open. */
type Props = { count: number; isExpanded: boolean; onToggle: () => void };

/** Several overdue tasks, folded into one line. */
export default function OverdueLine({ count, isExpanded, onToggle }: Props) {
	const sheet = useSheet();
	const tone = count > 0 ? "text" : "muted";
	return (
		<Stack row wrap gap="none" style={sheet.line}>
			<Touchable aria-expanded={isExpanded} onPress={onToggle} style={sheet.toggle} testID="overdue">
				<Icon name={isExpanded ? "chevron-down" : "chevron-forward"} size={18} tone="muted" />
				<AppText kind="buttonLabel" tone={tone} style={sheet.label}>
					{count > 0 ? t("tasks.overdueCount", { count, shown: showCount(count) }) : t("tasks.overdueDone")}
				</AppText>
			</Touchable>
			{count > 0 && <MoveAllButton />}
		</Stack>
	);
}

const useSheet = themedSheet((colors) => ({
	line: {
		justifyContent: "flex-end",
		paddingRight: SPACE.rows,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	toggle: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 15, paddingLeft: 15 },
	label: { flexShrink: 1 },
}));
