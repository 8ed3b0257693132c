import { useQuery } from "@/hooks";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { weekMonday } from "@/utils/days";
import { goalsOfWeek } from "../database";
import GoalRow from "./GoalRow";

export default function TodayGoals({ today }: { today: Day }) {
	const goals = useQuery(goalsOfWeek(weekMonday(today, useSettings().weekStart)));
	return goals?.map((goal) => <GoalRow key={goal.id} goal={goal} />);
}
