import { MetricCard } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { showDuration, t } from "@/i18n";
import type { Day } from "@/types/time";
import { sum } from "@/utils/sum";
import { activityOn } from "../database";

export default function ActivityCard({ date }: { date: Day }) {
	const router = useRouter();
	const entries = useQuery(activityOn(date));
	const steps = sum(entries?.map((entry) => entry.steps ?? 0) ?? []);
	return (
		<MetricCard
			metric="activity"
			value={entries && (entries.length > 0 ? showDuration(sum(entries.map(({ minutes }) => minutes))) : null)}
			detail={steps > 0 ? t("activity.stepCount", { count: steps }) : undefined}
			onPress={() => router.navigate("ActivityEditor", { date })}
		/>
	);
}
