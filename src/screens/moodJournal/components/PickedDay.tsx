import { ActionButton, Stack } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { DayHeading, MoodRows, useListedMoodDay, useMoodAverage } from "@/screens/modules/Mood";
import type { Day } from "@/types/time";

export default function PickedDay({ date: wanted }: { date: Day }) {
	const router = useRouter();
	const today = useToday();
	const date = useListedMoodDay(wanted);
	// Asking for the wanted day's average too has it ready when that day's rows are.
	useMoodAverage(wanted);
	const average = useMoodAverage(date);
	return (
		<Stack gap="rows">
			<DayHeading date={date} />
			<MoodRows date={date} />
			{date <= today && average !== undefined && (
				<ActionButton
					look={average ? "bare" : "tinted"}
					icon="add"
					label={t(average ? "journal.logAnother" : "journal.logDay")}
					onPress={() => router.navigate("MoodEditor", { date })}
					testID="log-day"
				/>
			)}
		</Stack>
	);
}
