import { StyleSheet } from "react-native";
import { AppText, CheckRow, Stack } from "@/components";
import { useClock, useQuery } from "@/hooks";
import { showNearDay, showTime, t } from "@/i18n";
import { SPACE } from "@/theme";
import { dayOf } from "@/utils/timestamps";
import { toggleDose } from "../actions";
import { currentTicks } from "../database";
import type { Dose, Reminder } from "../types";
import { currentDoses } from "../utils/due";
import { showTick } from "../wording";

/** Heads a reminder's editor, which is where its notification leads. */
export default function CurrentDoses({ reminder }: { reminder: Reminder }) {
	const { now, zone } = useClock();
	const today = dayOf(now);
	const ticks = useQuery(currentTicks(today));
	const doses = ticks ? currentDoses([reminder], ticks, now, zone) : [];
	if (doses.length === 0) return null;

	function drawDose(dose: Dose) {
		const { date, time, tick } = dose;
		const when = `${showNearDay(date, today)}, ${showTime(time)}`;
		return (
			<CheckRow
				key={date}
				title={when}
				isChecked={tick !== undefined}
				onToggle={() => toggleDose(dose)}
				testID="due-reminder"
				checkboxTestID="due-reminder-checkbox"
			>
				<Stack fill gap="hair" style={sheet.words}>
					<AppText>{when}</AppText>
					<AppText kind="metaLine" tone={tick ? "accent" : "muted"}>
						{tick ? showTick(tick) : t("reminders.states.unticked")}
					</AppText>
				</Stack>
			</CheckRow>
		);
	}

	return <Stack gap="rows">{doses.map(drawDose)}</Stack>;
}

const sheet = StyleSheet.create({
	words: { paddingVertical: 10, paddingRight: SPACE.normal },
});
