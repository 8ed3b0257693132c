import type { ComponentType } from "react";
import type { IconName } from "@/components";
import HealthTab from "@/screens/health/HealthTab";
import { FastingTab } from "@/screens/modules/Fasting";
import { RemindersTab } from "@/screens/modules/Reminders";
import PlanTab from "@/screens/plan/PlanTab";
import TodayTab from "@/screens/today/TodayTab";
import type { Area } from "@/theme";
import type { TabRoutes } from "@/types/routes";

/** `screen` is a function, so that a tab's code loads when it is first opened. */
type Tab = { name: keyof TabRoutes; icon: IconName; area: Area; screen: () => ComponentType };

export const TABS: readonly Tab[] = [
	{ name: "Today", icon: "sunny-outline", area: "plan", screen: () => TodayTab },
	{ name: "Plan", icon: "calendar-outline", area: "plan", screen: () => PlanTab },
	{ name: "Health", icon: "heart-outline", area: "health", screen: () => HealthTab },
	{ name: "Fasting", icon: "timer-outline", area: "fasting", screen: () => FastingTab },
	{ name: "Reminders", icon: "notifications-outline", area: "reminders", screen: () => RemindersTab },
];
