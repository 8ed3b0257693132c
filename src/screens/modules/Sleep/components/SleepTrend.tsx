import { PlainTrend, type Period } from "@/components";
import { showDuration } from "@/i18n";
import { sleepTotals } from "../database";

export default function SleepTrend({ period }: { period: Period }) {
	return (
		<PlainTrend
			metric="sleep"
			period={period}
			query={sleepTotals}
			toAxis={(minutes) => minutes / 60}
			show={showDuration}
		/>
	);
}
