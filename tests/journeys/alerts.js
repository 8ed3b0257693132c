import { journey, saveWith, tapAll } from "../support/journey";
import { event, fast, reminder, stamp, task, TODAY } from "../support/rows";

const MINUTE = 60_000;

export const alerts = [
	journey(
		"a reminder's notification snoozes, rings again after a restart, and is ticked by Done",
		{ records: { reminders: [reminder("Pill", "14:02")] } },
		async (user) => {
			await user.wait(2 * MINUTE);
			await user.respond("snooze");
			await user.sees("due-reminder", "Snoozed until 2:12 PM");
			await user.restart();
			await user.wait(10 * MINUTE);
			await user.respond("done");
			await user.sees("due-reminder", "Done 2:12 PM");
		},
	),

	journey(
		"each notification opens what it is about",
		{
			records: {
				reminders: [reminder("Pill", "14:02"), reminder("How was your day?", "14:04", { isCheckIn: 1 })],
				tasks: [task("Pay rent", TODAY, { dueTime: "14:16", alert: 10 })],
				events: [
					event("Yoga", stamp("2026-12-31", "14:08"), stamp("2026-12-31", "15:00"), { repeat: "weekly", alert: 1440 }),
				],
				fasts: [fast(stamp("2027-01-05", "22:10"), null)],
			},
		},
		async (user) => {
			const checks = [
				() => user.holds("field-title", "Pill"),
				() => user.sees("field-score-4"),
				() => user.holds("field-title", "Pay rent"),
				() => user.holds("field-start-date", "2027-01-07"),
				() => user.sees("fast-toggle", "End fast"),
			];
			for (const check of checks) {
				await user.wait(2 * MINUTE);
				await user.respond("open");
				await check();
			}
		},
	),

	journey("a task's alert keeps its wall time after a flight, and copes with the task's deletion", {}, async (user) => {
		await tapAll(user, "add", "add-task", "field-alert-0");
		await saveWith(user, { title: "Check in", dueTime: "18:00" });
		await user.sees("task-row");
		await user.travel("Europe/Lisbon");
		await tapAll(user, "task-open", "delete");
		await user.wait(60 * MINUTE);
		await user.isNotified("Due Wed, Jan 6, 6:00 PM");
		await user.answer("confirm");
		await user.misses("task-row");
		await user.respond("open");
		await user.sees("toast", "has been deleted");
	}),
];
