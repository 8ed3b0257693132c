import { Stepper } from "@/components";
import { useToday } from "@/hooks";
import { showDayRange, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { shiftDay, weekFirstDay, weekMonday } from "@/utils/days";

type Props = { monday: Day; onStep: (days: number) => void };

export default function WeekStepper({ monday, onStep }: Props) {
	const { weekStart } = useSettings();
	const today = useToday();
	const first = weekFirstDay(monday, weekStart);
	return (
		<Stepper
			unit="week"
			title={showDayRange(first, shiftDay(first, 6), today)}
			caption={monday === weekMonday(today, weekStart) ? t("goals.thisWeek") : undefined}
			onStep={(step) => onStep(step * 7)}
		/>
	);
}
