import { ActionButton } from "@/components";
import { useRouter, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { EDITORS, type Metric } from "@/screens/daily/metrics";
import type { Day } from "@/types/time";

export default function LogDayButton({ metric, date }: { metric: Metric; date: Day }) {
	const router = useRouter();
	const today = useToday();
	return (
		<ActionButton
			icon="add"
			label={t("trends.log", { metric: t(`${metric}.title`).toLowerCase(), day: showNearDay(date, today) })}
			onPress={() => router.navigate(EDITORS[metric], { date })}
			testID="log-day"
		/>
	);
}
