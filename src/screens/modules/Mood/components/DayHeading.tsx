import { SectionTitle } from "@/components";
import { useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import type { Day } from "@/types/time";
import { useMoodAverage } from "../useMoodAverage";
import AverageLine from "./AverageLine";

/** A day with the average of all its moods, however few of them are listed under it. */
export default function DayHeading({ date }: { date: Day }) {
	const average = useMoodAverage(date);
	return (
		<SectionTitle
			title={showNearDay(date, useToday())}
			aside={average && <AverageLine average={average} testID="history-average" />}
		/>
	);
}
