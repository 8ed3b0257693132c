import { PlainTrend, type Period } from "@/components";
import { showDuration } from "@/i18n";
import { activityTotals } from "../database";

export default function ActivityTrend({ period }: { period: Period }) {
	return (
		<PlainTrend
			metric="activity"
			period={period}
			query={activityTotals}
			toAxis={(minutes) => minutes}
			show={showDuration}
		/>
	);
}
