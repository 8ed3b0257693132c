import { AppText, Icon, Touchable } from "@/components";
import { showDayHeading, showTime, t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import { timeOf } from "@/utils/timestamps";
import type { Dose } from "../types";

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
	const [number, time] = [Number(date.slice(8)), tick && showTime(timeOf(tick.at))];
	const words = [`${showDayHeading(date, "weekdayFull")} ${number}`, time, t(`reminders.states.${state}`)];
	return (
		<Touchable
			aria-label={words.filter(Boolean).join(", ")}
			chosen={isPicked}
			onPress={onPress}
			style={[sheet.cell, isPicked && sheet.picked]}
			testID={tick ? "tick-day" : "blank-day"}
		>
			<AppText kind="axisLabel" tone={isPicked ? "text" : "muted"}>
				{number}
			</AppText>
			<Icon {...DAY_MARKS[state]} size={28} />
			{time && (
				<AppText kind="axisLabel" tone={isPicked ? "text" : "accent"} centered>
					{time.replace(/\s/g, "\n")}
				</AppText>
			)}
		</Touchable>
	);
}

const useSheet = themedSheet((colors) => ({
	cell: { flex: 1, minWidth: 0, alignItems: "center", paddingVertical: SPACE.hair, borderRadius: RADIUS.control },
	picked: { backgroundColor: colors.tint },
}));
