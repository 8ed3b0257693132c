import { MetricCard } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { showAmount } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { MASS } from "@/utils/units";
import { weightOn } from "../database";

export default function WeightCard({ date }: { date: Day }) {
	const router = useRouter();
	const unit = MASS[useSettings().units];
	const entries = useQuery(weightOn(date));
	return (
		<MetricCard
			metric="weight"
			value={entries && (entries[0] ? showAmount(entries[0].kg, unit) : null)}
			onPress={() => router.navigate("WeightEditor", { date })}
		/>
	);
}
