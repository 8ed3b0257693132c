import { StyleSheet } from "react-native";
import { CheckRow, RowWords, ScheduleWarning, Touchable } from "@/components";
import { useClock, useRouter, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import { SPACE } from "@/theme";
import { instantOf } from "@/utils/timestamps";
import { toggleDose } from "../actions";
import type { Dose } from "../types";
import { nextDue } from "../utils/firings";
import { showTick } from "../wording";

/** On Today, `detail` gives way to the tick. In the list of all reminders, it `isListed`. */
type Props = { dose: Dose; detail: string; isListed?: boolean; onToggle?: () => void };

export default function DoseRow({ dose, detail, isListed, onToggle }: Props) {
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
		<CheckRow
			title={title}
			isChecked={tick !== undefined}
			onToggle={() => {
				onToggle?.();
				return toggleDose(dose);
			}}
			testID={testID}
			checkboxTestID="due-reminder-checkbox"
		>
			<Touchable onPress={open} style={[sheet.body, isListed && sheet.roomy]} testID={`${testID}-open`}>
				<RowWords
					title={title}
					detail={words.filter(Boolean).join(" · ")}
					isMuted={tick !== undefined}
					isBrief={!isListed}
				/>
				{isAhead && <ScheduleWarning id={id} testID="reminder-warning" />}
			</Touchable>
		</CheckRow>
	);
}

const sheet = StyleSheet.create({
	body: {
		flex: 1,
		justifyContent: "center",
		gap: 2,
		paddingVertical: SPACE.rows,
		paddingRight: SPACE.normal + SPACE.hair,
	},
	roomy: { paddingVertical: 10 },
});
