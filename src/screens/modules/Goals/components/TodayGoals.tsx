import { Section } from "@/components";
import { useQuery } from "@/hooks";
import { t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { weekMonday } from "@/utils/days";
import { goalsOfWeek } from "../database";
import GoalRow from "./GoalRow";

/** This week's goals. With none, it is not there at all. */
export default function TodayGoals({ today }: { today: Day }) {
	const goals = useQuery(goalsOfWeek(weekMonday(today, useSettings().weekStart)));
	return (
		<Section title={t("goals.weekly")}>
			{goals?.map((goal) => (
				<GoalRow key={goal.id} goal={goal} />
			))}
		</Section>
	);
}
