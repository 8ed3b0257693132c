import { EmptyNotice, ListRow, Page, Stack } from "@/components";
import { useQuery, useRouter } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { shiftDay, weekMonday } from "@/utils/days";
import { goalsOfWeek } from "../database";
import GoalProgress from "./GoalProgress";
import WeekStepper from "./WeekStepper";

/** `day` is any day of the week to show. */
type Props = { day: Day; onChange: (day: Day) => void };

export default function WeekGoals({ day, onChange }: Props) {
	const router = useRouter();
	const monday = weekMonday(day, useSettings().weekStart);
	const goals = useQuery(goalsOfWeek(monday));
	return (
		<Page>
			<WeekStepper monday={monday} onStep={(days) => onChange(shiftDay(day, days))} />
			{goals?.length === 0 && <EmptyNotice emoji="🎯" title={t("goals.empty")} hint={t("goals.emptyHint")} />}
			<Stack gap="rows">
				{goals?.map((goal) => (
					<ListRow
						key={goal.id}
						title={goal.title}
						onPress={() => router.navigate("GoalEditor", { date: day, id: goal.id })}
						testID="goal-row"
					>
						<GoalProgress {...goal} />
					</ListRow>
				))}
			</Stack>
		</Page>
	);
}
