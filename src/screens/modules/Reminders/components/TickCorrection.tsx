import { useState } from "react";
import { ActionButton, Field, Stack, WallPicker } from "@/components";
import { attempt, useToday } from "@/hooks";
import { nameNearDay, showDayHeading, t } from "@/i18n";
import { Problem } from "@/utils/problems";
import { stampNow, timeOf } from "@/utils/timestamps";
import { toggleDose } from "../actions";
import type { Dose, ReminderTick } from "../types";
import { readTickTime } from "../utils/due";
import { replaceTick } from "../writes";

/** The picked day of the history. Like a tick, a corrected time is saved at once. */
export default function TickCorrection({ dose, tick }: { dose: Dose; tick: ReminderTick }) {
	const today = useToday();
	const [typed, setTyped] = useState<{ time: string; problem?: Problem }>();
	const label = t("reminders.doneOn", { day: nameNearDay(dose.date, today) ?? showDayHeading(dose.date, "medium") });

	async function correct(time: string): Promise<void> {
		const at = readTickTime(dose, time, stampNow());
		if (at instanceof Problem) return setTyped({ time, problem: at });
		setTyped({ time });
		if (!(await attempt(() => replaceTick({ ...tick, at })))) setTyped(undefined);
	}

	return (
		<Field name="doneAt" label={label} problem={typed?.problem}>
			<Stack row wrap>
				<WallPicker
					mode="time"
					label={label}
					value={typed?.time ?? timeOf(tick.at)}
					onChange={(time) => void correct(time)}
					testID="field-doneAt"
				/>
				<ActionButton label={t("reminders.untick")} onPress={() => toggleDose(dose)} testID="untick" />
			</Stack>
		</Field>
	);
}
