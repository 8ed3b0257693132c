import { CHANGE_STAMPS } from "./changeStamps";
import { DOSE_HISTORY } from "./doseHistory";
import { EVENT_WALL_TIMES } from "./eventWallTimes";
import { FIRST_RELEASE } from "./firstRelease";
import { KEPT_HISTORY } from "./keptHistory";
import { MOOD_IMPORTS } from "./moodImports";
import { MOOD_TAGS } from "./moodTags";
import { OWED_TASKS } from "./owedTasks";
import { REMINDER_TICKS } from "./reminderTicks";
import { REPEATING_EVENTS } from "./repeatingEvents";
import { REPEATING_TASKS } from "./repeatingTasks";
import { STEPS_AND_TRACKING } from "./stepsAndTracking";
import { TRUE_FIGURES } from "./trueFigures";

/**
 * Step N takes the database from format version N − 1 to N. A released step is never edited: add another.
 * Columns are named as the records' fields are. Steps run with foreign keys off, so one may rebuild a table.
 */
export const MIGRATIONS: readonly string[] = [
	...FIRST_RELEASE,
	KEPT_HISTORY,
	MOOD_TAGS,
	REPEATING_TASKS,
	REPEATING_EVENTS,
	REMINDER_TICKS,
	TRUE_FIGURES,
	OWED_TASKS,
	EVENT_WALL_TIMES,
	DOSE_HISTORY,
	CHANGE_STAMPS,
	STEPS_AND_TRACKING,
	MOOD_IMPORTS,
];
