import { stepsOf } from "./busyMorning";
import { tapAll } from "./journey";
import { repeating, weekly } from "./routineRows";
import { event, fast, mood, sleep, stamp, task, TODAY } from "./rows";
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

/** The tour's records with all that can be added to them: tags, a pattern, repeats, alerts and a backlog. */
export function fullTourRecords() {
	const life = sampleLife(TODAY, 45, 7);
	const records = tourRecords();
	const isEarly = ({ date }) => date < "2026-12-24";
	const nights = [...life.sleepEntries.filter(isEarly), ...records.sleepEntries];
	const isShort = (day) => nights.some(({ date, durationMin }) => date === day && durationMin <= 420);
	const moods = [...life.moodEntries.filter(isEarly), ...records.moodEntries].map((entry, index) => ({
		...entry,
		score: entry.date === TODAY ? entry.score : (isShort(entry.date) ? 1 : 3) + (index % 7 < 3 ? 2 : index % 2),
		tagIds: JSON.stringify([["work"], [], ["family", "outdoors"], []][index % 4]),
	}));
	const gym = { repeat: "weekdays", alert: 10, lastDay: "2027-03-31" };
	return {
		...records,
		sleepEntries: nights,
		moodEntries: moods,
		tasks: [
			...records.tasks,
			task("Renew the passport", "2026-12-30", { priority: "high", steps: stepsOf("Photos✓", "Form", "Appointment") }),
			repeating("Pay the cleaner", "2026-12-21", "weekly"),
			repeating("Take the bins out", TODAY, "weekly", { dueTime: "19:00", alert: 10, priority: "high" }),
		],
		events: [event("Stand-up", stamp("2027-01-04", "09:30"), stamp("2027-01-04", "09:45"), gym), ...records.events],
		weeklyGoals: [...records.weeklyGoals, weekly("Read before bed", "2027-01-04", 2, 2, { unit: "nights" })],
	};
}

/** Every screen, as the steps that lead to it from the one before. A pair is a field and what is typed into it. */
const STOPS = {
	today: [],
	"quick-mood": ["quick-mood-4"],
	overdue: ["undo", "overdue"],
	add: ["add"],
	"add-health": ["add-health"],
	"mood-form": ["add-mood"],
	"mood-refused": ["save"],
	tags: ["edit-tags"],
	tag: ["tag-row"],
	summary: ["back", "back", "back", "summary-card"],
	scoring: ["how-scored"],
	week: ["back", "open-week"],
	"week-before": ["week-previous"],
	settings: ["back", "open-settings"],
	"delete-all": ["delete-all", "confirm"],
	health: ["back", "back", "tab-health"],
	"mood-entry": ["mood-row"],
	"mood-calendar": ["back", "open-mood-history"],
	"mood-year": ["open-year"],
	"mood-notes": ["mood-view-notes"],
	"mood-search": [["mood-search", "garlic"]],
	patterns: ["mood-view-patterns"],
	report: ["open-report", "field-range-custom"],
	sleep: ["back", "back", "card-sleep"],
	activity: ["back", "card-activity"],
	weight: ["back", "card-weight"],
	water: ["back", "card-water"],
	"trend-week": ["back", "open-trends"],
	"trend-month": ["range-30"],
	"trend-weight": ["metric-weight"],
	"trend-water": ["range-7", "metric-water"],
	"trend-empty": ["range-30", "period-previous"],
	"day-picker": ["back", "day-title"],
	tasks: ["tab-plan", "open-steps"],
	search: ["open-plan-search"],
	found: [
		["plan-search", "ro"],
		["plan-search", "nt"],
	],
	task: ["back", "task-open"],
	"task-repeat": ["open-repeat", "field-repeat-custom", "field-weekdays-2", "open-alert"],
	confirmation: ["delete"],
	calendar: ["no", "back", "yes", "plan-calendar"],
	"calendar-day": ["calendar-2027-01-03"],
	event: ["back-to-today", "event-row"],
	scope: ["delete"],
	goals: ["no", "back", "plan-goals"],
	goal: ["goal-row"],
	fasting: ["back", "tab-fasting"],
	"fast-history": ["open-history"],
	fast: ["fast-row"],
	protocols: ["back", "back", "open-protocols"],
	"fast-result": ["back", "fast-toggle", "yes"],
	reminders: ["tab-reminders"],
	categories: ["open-categories"],
	category: ["category-row"],
	reminder: ["back", "back", "reminder-row", "field-repeat-custom"],
	"dose-history": ["blank-day", ["field-doneAt", "08:20"]],
};

export async function tour(user, atStop) {
	for (const [name, steps] of Object.entries(STOPS)) {
		for (const step of steps) await (Array.isArray(step) ? user.type(...step) : tapAll(user, step));
		await atStop(name);
	}
}
