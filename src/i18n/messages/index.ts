import * as events from "./events";
import * as fasting from "./fasting";
import * as forms from "./forms";
import * as health from "./health";
import * as journal from "./journal";
import * as mood from "./mood";
import * as moodFiles from "./moodFiles";
import * as plan from "./plan";
import * as reminders from "./reminders";
import * as repeats from "./repeats";
import * as settings from "./settings";
import * as shell from "./shell";
import * as storage from "./storage";
import * as summary from "./summary";
import * as today from "./today";
import * as trends from "./trends";

/** Each export of these files is a group of messages, under its own name. */
export const MESSAGES = {
	...events,
	...fasting,
	...forms,
	...health,
	...journal,
	...mood,
	...moodFiles,
	...plan,
	...reminders,
	...repeats,
	...settings,
	...shell,
	...storage,
	...summary,
	...today,
	...trends,
};
