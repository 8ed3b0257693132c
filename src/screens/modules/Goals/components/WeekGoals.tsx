import { ActionButton, EmptyNotice, Page, Stack } from "@/components";
import { useLoaded, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import { GOAL_EMOJI } from "@/theme";
import type { Day } from "@/types/time";
import { shiftDay, weekMonday } from "@/utils/days";
import { goalsOfWeek } from "../database";
import GoalRow from "./GoalRow";
import WeekStepper from "./WeekStepper";

/** `day` is any day of the week to show. */
type Props = { day: Day; onChange: (day: Day) => void };

export default function WeekGoals({ day, onChange }: Props) {
	const router = useRouter();
	const { weekStart } = useSettings();
	const [monday, goals] = useLoaded(weekMonday(day, weekStart), goalsOfWeek);
	const isAhead = monday > weekMonday(useToday(), weekStart);
	return (
		<Page>
			<WeekStepper monday={monday} onStep={(days) => onChange(shiftDay(day, days))} />
			{goals?.length === 0 && (
				<EmptyNotice
					emoji={GOAL_EMOJI}
					title={t("goals.empty")}
					hint={t(isAhead ? "goals.laterHint" : "goals.emptyHint")}
				/>
			)}
			<Stack gap="rows">
				{goals?.map((goal) => (
					<GoalRow key={goal.id} goal={goal} />
				))}
			</Stack>
			{goals && !isAhead && (
				<ActionButton
					icon="stats-chart-outline"
					label={t("week.open")}
					onPress={() => router.navigate("Week", { date: monday })}
					testID="open-week"
				/>
			)}
		</Page>
	);
}
