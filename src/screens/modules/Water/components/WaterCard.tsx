import { MetricCard } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { showAmount, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { VOLUME } from "@/utils/units";
import { waterOn } from "../database";
import { hydrationOf } from "../utils/hydration";

export default function WaterCard({ date }: { date: Day }) {
	const router = useRouter();
	const settings = useSettings();
	const { units } = settings;
	const { waterGoalMl } = goalsOn(settings, date);
	const entries = useQuery(waterOn(date));
	const total = hydrationOf(entries?.map(({ ml }) => ml) ?? [], waterGoalMl, VOLUME[units]).ml;
	return (
		<MetricCard
			metric="water"
			value={entries && (total > 0 ? showAmount(total, VOLUME[units]) : null)}
			detail={total > 0 ? t("water.goal", { amount: showAmount(waterGoalMl, VOLUME[units]) }) : undefined}
			onPress={() => router.navigate("WaterEditor", { date })}
		/>
	);
}
