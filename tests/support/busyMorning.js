import { repeating, weekly } from "./routineRows";
import { CATEGORIES, dayFrom, event, fast, mood, reminder, sleep, stamp, task, TODAY, water } from "./rows";

export const MORNING = stamp(TODAY, "08:10");

export const stepsOf = (...texts) =>
	JSON.stringify(
		texts.map((text, index) => ({ id: index + 1, text: text.replace("✓", ""), done: text.includes("✓") })),
	);

/** A dozen tasks, three of them overdue, a few events, a pill that is due and a running fast. */
export function busyMorning() {
	const meeting = (title, from, to) => event(title, stamp(TODAY, from), stamp(TODAY, to));
	return {
		tasks: [
			...["Renew the passport", "Return the library books", "Reply to the landlord"].map((title, index) =>
				task(title, dayFrom(TODAY, -1 - index)),
			),
			task("Pay rent", TODAY, { priority: "high" }),
			task("Send the invoice", TODAY, { priority: "high", dueTime: "11:00" }),
			task("Groceries", TODAY, {
				dueTime: "18:00",
				steps: stepsOf("Oat milk✓", "Eggs✓", "Rice", "Tomatoes", "Coffee"),
			}),
			repeating("Water the plants", TODAY, "daily"),
			...["Book the dentist", "Call the bank", "Print the tickets", "Fix the bike light"].map((title) =>
				task(title, TODAY),
			),
			task("Sort the photos", TODAY, { priority: "low" }),
		],
		events: [
			meeting("Team meeting", "09:00", "10:00"),
			meeting("Lunch", "12:30", "13:30"),
			meeting("Yoga", "18:30", "19:30"),
		],
		reminders: [
			reminder("Vitamin D", "08:00"),
			reminder("Stretch", "16:00", { categoryId: CATEGORIES[1] }),
			reminder("Wind down", "22:00", { categoryId: CATEGORIES[3] }),
			reminder("Bins", "07:00", { categoryId: CATEGORIES[3], repeat: "custom", weekdays: "[4]" }),
		],
		weeklyGoals: [weekly("Run", "2027-01-04", 3, 1, { unit: "times" }), weekly("Read", "2027-01-04", 5, 2)],
		fasts: [fast(stamp(dayFrom(TODAY, -1), "20:00"), null)],
		moodEntries: [mood(TODAY, 4, null, "07:20")],
		sleepEntries: [sleep(TODAY, 450)],
		waterEntries: [water(TODAY, 250, "07:30")],
	};
}
