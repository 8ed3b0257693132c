import TrendsScreen from "@/screens/trends/TrendsScreen";
import SummaryScreen from "@/screens/summary/SummaryScreen";
import WeekScreen from "@/screens/week/WeekScreen";
import type { Pushed } from "./pushed";

export const review = {
	Trends: { title: "trends.title", area: "health", screen: () => TrendsScreen },
	Summary: { title: "summary.title", area: "plan", screen: () => SummaryScreen },
	Week: { title: "week.title", area: "plan", screen: () => WeekScreen },
} satisfies Partial<Pushed>;
