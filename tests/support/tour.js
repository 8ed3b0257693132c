import { tapAll } from "./journey";
import { fast, mood, sleep, stamp, task, TODAY } from "./rows";
import { sampleLife } from "./sampleLife";

/** A fortnight with gaps, a running fast and a day that raises notes. */
export function tourRecords() {
	const life = sampleLife(TODAY, 14, 7);
	const kept = ({ date }) => !["2027-01-03", "2026-12-28", "2026-12-27", TODAY].includes(date);
	return {
		...life,
		moodEntries: [
			...life.moodEntries.filter(kept),
			mood(TODAY, 3, null, "07:20"),
			mood(TODAY, 5, "Slept well, long walk at lunch.", "12:40"),
			mood(TODAY, 5, null, "13:30"),
		],
		sleepEntries: [...life.sleepEntries.filter(kept), sleep(TODAY, 450)],
		weightEntries: life.weightEntries.filter(kept),
		tasks: [...life.tasks, task("Return the library books", "2027-01-04", { dueTime: "17:00" })],
		fasts: [...life.fasts, fast(stamp(TODAY, "03:00"), null)],
	};
}

/** Every screen, as the taps that lead to it from the one before. */
const STOPS = {
	today: [],
	"quick-mood": ["quick-mood-4"],
	add: ["undo", "add"],
	"add-health": ["add-health"],
	"mood-form": ["add-mood"],
	"mood-refused": ["save"],
	summary: ["back", "summary-card"],
	settings: ["back", "open-settings"],
	"delete-all": ["delete-all", "confirm"],
	health: ["back", "back", "tab-health"],
	"mood-entry": ["mood-row"],
	"mood-history": ["back", "open-mood-history"],
	sleep: ["back", "card-sleep"],
	activity: ["back", "card-activity", "save"],
	weight: ["back", "card-weight"],
	water: ["back", "card-water"],
	"trend-week": ["back", "open-trends"],
	"trend-month": ["range-30"],
	"trend-weight": ["metric-weight"],
	"trend-water": ["range-7", "metric-water"],
	"trend-empty": ["metric-mood", "range-30", "period-previous"],
	tasks: ["back", "tab-plan"],
	task: ["task-open"],
	confirmation: ["delete"],
	calendar: ["no", "back", "plan-calendar"],
	event: ["event-row"],
	goals: ["back", "plan-goals"],
	goal: ["goal-row"],
	fasting: ["back", "tab-fasting"],
	"fast-history": ["open-history"],
	fast: ["fast-row"],
	protocols: ["back", "back", "open-protocols"],
	"fasting-idle": ["back", "fast-toggle", "yes"],
	reminders: ["tab-reminders"],
	reminder: ["reminder-row", "field-repeat-custom"],
};

export async function tour(user, atStop) {
	for (const [name, steps] of Object.entries(STOPS)) {
		await tapAll(user, ...steps);
		await atStop(name);
	}
}
