import { AppText, Icon, Touchable } from "@/components";
import { showDay, showTime, t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { timeOf } from "@/utils/timestamps";
import type { Dose } from "../types";
import { showTick } from "../wording";

/** Each has a shape of its own, so that none is told by colour alone. */
export const DAY_MARKS = {
	ticked: { name: "checkmark-circle", tone: "accent" },
	unticked: { name: "ellipse-outline", tone: "muted" },
	notDue: { name: "remove", tone: "muted" },
} as const;

type Props = { dose: Dose; isDue: boolean; isPicked: boolean; onPress: () => unknown };

export default function TickDay({ dose: { date, tick }, isDue, isPicked, onPress }: Props) {
	const sheet = useSheet();
	const state = tick ? "ticked" : isDue ? "unticked" : "notDue";
	return (
		<Touchable
			aria-label={`${showDay(date, "full")}, ${tick ? showTick(tick) : t(`reminders.states.${state}`)}`}
			chosen={isPicked}
			onPress={onPress}
			style={[sheet.cell, isPicked && sheet.picked]}
			testID={tick ? "tick-day" : "blank-day"}
		>
			<AppText kind="axisLabel" tone="muted">
				{Number(date.slice(8))}
			</AppText>
			<Icon {...DAY_MARKS[state]} size={28} />
			{tick && (
				<AppText kind="axisLabel" tone={isPicked ? "text" : "accent"} centered>
					{showTime(timeOf(tick.at)).replace(/\s/g, "\n")}
				</AppText>
			)}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	cell: { flex: 1, minWidth: 0, alignItems: "center", paddingVertical: SPACE.hair, borderRadius: RADIUS.control },
	picked: { backgroundColor: colors.tint },
}));
