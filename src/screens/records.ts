import type { ModuleRecords, TableRecords } from "@/database";
import { settingsRecords } from "@/settings";
import { ACTIVITY_RECORDS } from "./modules/Activity/records";
import { EVENT_RECORDS } from "./modules/Events/records";
import { FASTING_RECORDS } from "./modules/Fasting/records";
import { GOAL_RECORDS } from "./modules/Goals/records";
import { MOOD_RECORDS } from "./modules/Mood/records";
import { REMINDER_RECORDS } from "./modules/Reminders/records";
import { SLEEP_RECORDS } from "./modules/Sleep/records";
import { TASK_RECORDS } from "./modules/Tasks/records";
import { WATER_RECORDS } from "./modules/Water/records";
import { WEIGHT_RECORDS } from "./modules/Weight/records";

const MODULES = [
	MOOD_RECORDS,
	SLEEP_RECORDS,
	ACTIVITY_RECORDS,
	WEIGHT_RECORDS,
	WATER_RECORDS,
	TASK_RECORDS,
	EVENT_RECORDS,
	GOAL_RECORDS,
	FASTING_RECORDS,
	REMINDER_RECORDS,
];

/** Every module's tables. Parents stand before their children. */
export const ALL_RECORDS: TableRecords[] = MODULES.flatMap(({ tables }) => tables);

/** All that a restore joins, in order. */
export const JOINED_RECORDS: ModuleRecords[] = [settingsRecords(ALL_RECORDS), ...MODULES];
