import type { TableRecords } from "@/database";
import { ACTIVITY_RECORDS } from "@/screens/modules/Activity";
import { EVENT_RECORDS } from "@/screens/modules/Events";
import { FASTING_RECORDS } from "@/screens/modules/Fasting";
import { GOAL_RECORDS } from "@/screens/modules/Goals";
import { MOOD_RECORDS } from "@/screens/modules/Mood";
import { REMINDER_RECORDS } from "@/screens/modules/Reminders";
import { SLEEP_RECORDS } from "@/screens/modules/Sleep";
import { TASK_RECORDS } from "@/screens/modules/Tasks";
import { WATER_RECORDS } from "@/screens/modules/Water";
import { WEIGHT_RECORDS } from "@/screens/modules/Weight";

/** Every module's tables. Parents stand before their children. */
export const ALL_RECORDS: TableRecords[] = [
	...MOOD_RECORDS,
	...SLEEP_RECORDS,
	...ACTIVITY_RECORDS,
	...WEIGHT_RECORDS,
	...WATER_RECORDS,
	...TASK_RECORDS,
	...EVENT_RECORDS,
	...GOAL_RECORDS,
	...FASTING_RECORDS,
	...REMINDER_RECORDS,
];
