import { Stepper } from "@/components";
import { useToday } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { weekMonday } from "@/utils/days";
import { showWeek } from "../wording";

type Props = { monday: Day; onStep: (days: number) => void };

export default function WeekStepper({ monday, onStep }: Props) {
	const { weekStart } = useSettings();
	const today = useToday();
	return (
		<Stepper
			unit="week"
			title={showWeek(monday, weekStart, today)}
			caption={monday === weekMonday(today, weekStart) ? t("goals.thisWeek") : undefined}
			onStep={(step) => onStep(step * 7)}
		/>
	);
}
