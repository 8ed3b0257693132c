import { activity, CATEGORIES, dayFrom, event, fast, mood, reminder, sleep, stamp, task, water } from "./rows";

const NOTES = [
	"Slept well, long walk at lunch.",
	"Too many meetings, and no time to think between them.",
	"Cooked for friends. The house smelled of garlic all evening.",
	"Slow start, better after a swim.",
];
const TASKS = ["Pay rent", "Book the dentist", "Water the plants", "Send the invoice", "Buy oat milk", "Call the bank"];

/** Made-up records of every kind for `dayCount` days up to `today`, the same for the same seed. */
export function sampleLife(today, dayCount, seed = 1) {
	let state = seed;
	const below = (limit) => (state = (state * 48271) % 2147483647) % limit;
	const pick = (choices) => choices[below(choices.length)];
	const life = {
		moodEntries: [],
		sleepEntries: [],
		activityEntries: [],
		weightEntries: [],
		waterEntries: [],
		tasks: [],
		events: [],
		weeklyGoals: [],
		fasts: [],
		reminders: [],
	};

	for (let ago = 0; ago < dayCount; ago++) {
		const day = dayFrom(today, -ago);
		const level = 1 + below(4);
		for (const time of ["07:10", "08:40", "09:30", "11:15", "11:50"].slice(0, below(8) === 0 ? 5 : 4)) {
			life.moodEntries.push(mood(day, level + below(2), below(3) === 0 ? pick(NOTES) : null, time));
		}
		life.sleepEntries.push(sleep(day, 330 + 15 * below(14)));
		life.activityEntries.push(activity(day, 10 + 5 * below(10), 2000 + below(9000)));
		life.weightEntries.push({ date: day, kg: (715 + below(14)) / 10 });
		for (const time of ["07:30", "09:00", "10:30", "11:45"]) life.waterEntries.push(water(day, pick([250, 500]), time));
		for (let count = 0; count < 3; count++) {
			const doneAt = ago > 0 ? stamp(day, "17:00") : null;
			const title = TASKS[(ago + count) % TASKS.length];
			life.tasks.push(task(title, day, { priority: pick(["high", "medium", "low"]), doneAt }));
		}
		if (ago % 2 === 0)
			life.events.push(event(pick(["Dentist", "Team lunch"]), stamp(day, "15:00"), stamp(day, "16:00")));
		if (new Date(day).getUTCDay() === 1) {
			life.weeklyGoals.push({ title: "Run", weekStart: day, target: 3, progress: 2, unit: "times" });
			life.reminders.push(reminder("Renew the prescription", "10:00", { repeat: "once", date: day }));
		}
		if (ago > 0) life.fasts.push(fast(stamp(dayFrom(day, -1), "20:00"), stamp(day, "12:05")));
	}

	const first = dayFrom(today, 1 - dayCount);
	life.events.push(event("Yoga", stamp(first, "18:30"), stamp(first, "19:30"), { repeat: "weekly" }));
	life.reminders.push(
		reminder("Vitamin D", "08:00"),
		reminder("Stretch", "16:00", { categoryId: CATEGORIES[1], repeat: "weekdays", weekdays: "[1,2,3,4,5]" }),
		reminder("Wind down", "22:00", { categoryId: CATEGORIES[3] }),
	);
	return life;
}
