import { mood } from "./screens/mood";
import { entries } from "./screens/entries";
import { review } from "./screens/review";
import { tasks } from "./screens/tasks";
import { events } from "./screens/events";
import { reminders } from "./screens/reminders";
import { settings } from "./screens/settings";
import type { Pushed } from "./screens/pushed";

export type { PushedName } from "./screens/pushed";

export const PUSHED_SCREENS: Pushed = {
	...mood,
	...entries,
	...review,
	...tasks,
	...events,
	...reminders,
	...settings,
};
