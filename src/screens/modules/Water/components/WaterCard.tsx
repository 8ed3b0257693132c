import { MetricCard } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { showAmount, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { sum } from "@/utils/sum";
import { VOLUME } from "@/utils/units";
import { waterOn } from "../database";

export default function WaterCard({ date }: { date: Day }) {
	const router = useRouter();
	const { waterGoalMl, units } = useSettings();
	const entries = useQuery(waterOn(date));
	const total = sum(entries?.map(({ ml }) => ml) ?? []);
	return (
		<MetricCard
			metric="water"
			value={entries && (total > 0 ? showAmount(total, VOLUME[units]) : null)}
			detail={total > 0 ? t("water.goal", { amount: showAmount(waterGoalMl, VOLUME[units]) }) : undefined}
			onPress={() => router.navigate("WaterEditor", { date })}
		/>
	);
}
