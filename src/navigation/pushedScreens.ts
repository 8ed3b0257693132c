import type { ComponentType } from "react";
import type { MessageKey } from "@/i18n";
import { ActivityEditor } from "@/screens/modules/Activity";
import { EventEditor } from "@/screens/modules/Events";
import { FastEditor, FastHistory, ProtocolEditor } from "@/screens/modules/Fasting";
import { GoalEditor } from "@/screens/modules/Goals";
import { MoodEditor, MoodTagEditor, MoodTags } from "@/screens/modules/Mood";
import { Categories, CategoryEditor, ReminderEditor } from "@/screens/modules/Reminders";
import { SleepEditor } from "@/screens/modules/Sleep";
import { TaskEditor } from "@/screens/modules/Tasks";
import { WaterEditor } from "@/screens/modules/Water";
import { WeightEditor } from "@/screens/modules/Weight";
import ImportScreen from "@/screens/moodImport/ImportScreen";
import MoodJournal from "@/screens/moodJournal/MoodJournal";
import PlanSearch from "@/screens/plan/PlanSearch";
import ReportScreen from "@/screens/report/ReportScreen";
import DeleteAllScreen from "@/screens/settings/DeleteAllScreen";
import SettingsScreen from "@/screens/settings/SettingsScreen";
import SummaryScreen from "@/screens/summary/SummaryScreen";
import TrendsScreen from "@/screens/trends/TrendsScreen";
import WeekScreen from "@/screens/week/WeekScreen";
import type { Area } from "@/theme";
import type { Routes, ScreenProps } from "@/types/routes";

export type PushedName = Exclude<keyof Routes, "Tabs">;

/** `screen` is a function, so that a screen's code loads when it is first opened. */
type Pushed = {
	[Name in PushedName]: { title: MessageKey; area: Area; screen: () => ComponentType<ScreenProps<Name>> };
};

export const PUSHED_SCREENS: Pushed = {
	MoodEditor: { title: "mood.title", area: "health", screen: () => MoodEditor },
	MoodHistory: { title: "mood.history", area: "health", screen: () => MoodJournal },
	MoodImport: { title: "backup.import.title", area: "health", screen: () => ImportScreen },
	Report: { title: "report.title", area: "health", screen: () => ReportScreen },
	MoodTags: { title: "moodTags.title", area: "health", screen: () => MoodTags },
	MoodTagEditor: { title: "moodTags.one", area: "health", screen: () => MoodTagEditor },
	SleepEditor: { title: "sleep.title", area: "sleep", screen: () => SleepEditor },
	ActivityEditor: { title: "activity.title", area: "activity", screen: () => ActivityEditor },
	WeightEditor: { title: "weight.title", area: "weight", screen: () => WeightEditor },
	WaterEditor: { title: "water.title", area: "water", screen: () => WaterEditor },
	Trends: { title: "trends.title", area: "health", screen: () => TrendsScreen },
	Summary: { title: "summary.title", area: "plan", screen: () => SummaryScreen },
	Week: { title: "week.title", area: "plan", screen: () => WeekScreen },
	Search: { title: "plan.search", area: "plan", screen: () => PlanSearch },
	TaskEditor: { title: "tasks.one", area: "plan", screen: () => TaskEditor },
	GoalEditor: { title: "goals.one", area: "plan", screen: () => GoalEditor },
	EventEditor: { title: "events.one", area: "plan", screen: () => EventEditor },
	FastHistory: { title: "fasting.history", area: "fasting", screen: () => FastHistory },
	FastEditor: { title: "fasting.one", area: "fasting", screen: () => FastEditor },
	ProtocolEditor: { title: "fasting.protocol", area: "fasting", screen: () => ProtocolEditor },
	ReminderEditor: { title: "reminders.one", area: "reminders", screen: () => ReminderEditor },
	Categories: { title: "categories.title", area: "reminders", screen: () => Categories },
	CategoryEditor: { title: "reminders.category", area: "reminders", screen: () => CategoryEditor },
	Settings: { title: "settings.title", area: "plan", screen: () => SettingsScreen },
	DeleteAll: { title: "settings.deleteAll", area: "plan", screen: () => DeleteAllScreen },
};
