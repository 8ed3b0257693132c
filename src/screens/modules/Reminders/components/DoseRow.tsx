import { StyleSheet } from "react-native";
import { AppText, CheckRow, ScheduleWarning, Touchable } from "@/components";
import { useClock, useRouter, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import { AreaTheme, SPACE } from "@/theme";
import { instantOf } from "@/utils/timestamps";
import { toggleDose } from "../actions";
import type { Dose } from "../types";
import { nextDue } from "../utils/firings";
import { showTick } from "../wording";

/** `detail` stands under the title until it is ticked. In the list of all reminders, it `isListed`. */
type Props = { dose: Dose; detail: string; isListed?: boolean };

export default function DoseRow({ dose, detail, isListed }: Props) {
	const router = useRouter();
	const today = useToday();
	const { reminder, date, tick } = dose;
	const { id, title } = reminder;
	const isAhead = useClock(({ now, zone }) => reminder.enabled && nextDue(reminder, instantOf(now), zone) !== null);
	const testID = isListed ? "reminder-row" : "due-reminder";
	const words = [date !== today && showNearDay(date, today), (isListed || !tick) && detail, tick && showTick(tick)];

	const open = (): void =>
		reminder.isCheckIn && !isListed
			? router.navigate("MoodEditor", { date: today, askedAbout: date })
			: router.navigate("ReminderEditor", { id });

	return (
		<AreaTheme area="reached">
			<CheckRow
				title={title}
				isChecked={tick !== undefined}
				onToggle={() => toggleDose(dose)}
				testID={testID}
				checkboxTestID="due-reminder-checkbox"
			>
				<Touchable onPress={open} style={sheet.body} testID={`${testID}-open`}>
					<AppText tone={tick ? "muted" : "text"}>{title}</AppText>
					<AppText kind="metaLine" tone={tick ? "accent" : "muted"}>
						{words.filter(Boolean).join(" · ")}
					</AppText>
					{isAhead && <ScheduleWarning id={id} testID="reminder-warning" />}
				</Touchable>
			</CheckRow>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	body: { flex: 1, gap: SPACE.hair, paddingVertical: 10, paddingRight: SPACE.normal },
});
