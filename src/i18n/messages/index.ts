import { activity, sleep, trends, water, weight } from "./health";
import { fasting } from "./fasting";
import { form, problem } from "./forms";
import { mood } from "./mood";
import { events, goals, plan, tasks } from "./plan";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { common, failure, stepper, tabs, today } from "./shell";
import { summary } from "./summary";

export const MESSAGES = {
	activity,
	common,
	events,
	failure,
	fasting,
	form,
	goals,
	mood,
	plan,
	problem,
	reminders,
	settings,
	sleep,
	stepper,
	summary,
	tabs,
	tasks,
	today,
	trends,
	water,
	weight,
};
