import { PlainTrend, type Period } from "@/components";
import { showAmount } from "@/i18n";
import { useSettings } from "@/settings";
import { inUnit, MASS } from "@/utils/units";
import { weightsBetween } from "../database";

export default function WeightTrend({ period }: { period: Period }) {
	const unit = MASS[useSettings().units];
	return (
		<PlainTrend
			metric="weight"
			period={period}
			query={weightsBetween}
			toAxis={(kg) => inUnit(kg, unit)}
			show={(kg) => showAmount(kg, unit)}
			isContinuous
		/>
	);
}
