import { PlainTrend, type Period } from "@/components";
import { showAmount } from "@/i18n";
import { useSettings } from "@/settings";
import { inUnit, VOLUME } from "@/utils/units";
import { waterTotals } from "../database";

export default function WaterTrend({ period }: { period: Period }) {
	const unit = VOLUME[useSettings().units];
	return (
		<PlainTrend
			metric="water"
			period={period}
			query={waterTotals}
			toAxis={(ml) => inUnit(ml, unit)}
			show={(ml) => showAmount(ml, unit)}
		/>
	);
}
