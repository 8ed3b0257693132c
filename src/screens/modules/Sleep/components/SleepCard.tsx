import { MetricCard } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { showDuration, t } from "@/i18n";
import type { Day } from "@/types/time";
import { sleepOn } from "../database";

export default function SleepCard({ date }: { date: Day }) {
	const router = useRouter();
	const entries = useQuery(sleepOn(date));
	const night = entries?.[0];
	return (
		<MetricCard
			metric="sleep"
			value={entries && (night ? showDuration(night.durationMin) : null)}
			detail={night && t("sleep.qualityOf", { quality: night.quality })}
			onPress={() => router.navigate("SleepEditor", { date })}
		/>
	);
}
