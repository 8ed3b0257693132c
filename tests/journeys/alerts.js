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
				reminders: [reminder("Pill", "14:02")],
				tasks: [task("Pay rent", TODAY, { dueTime: "14:14", alert: 10 })],
				events: [
					event("Yoga", stamp("2026-12-31", "14:06"), stamp("2026-12-31", "15:00"), { repeat: "weekly", alert: 1440 }),
				],
				fasts: [fast(stamp("2027-01-05", "22:08"), null)],
			},
		},
		async (user) => {
			const checks = [
				() => user.holds("field-title", "Pill"),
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

	journey("the daily check-in is an ordinary reminder whose tap opens the mood form", {}, async (user) => {
		await tapAll(user, "tab-health", "open-mood-history");
		await user.tapTwice("check-in-offer");
		await user.sees("check-in", "8:00 PM · Daily");
		await user.tap("check-in");
		await saveWith(user, { time: "14:05" });
		await user.sees("check-in", "2:05 PM · Daily");
		await user.wait(5 * MINUTE);
		await user.isNotified("Health: How was your day?");
		await user.respond("open");
		await tapAll(user, "field-score-4", "save");
		await user.sees("check-in");
		await tapAll(user, "back", "tab-reminders");
		await user.seesAll("reminder-row", ["How was your day?"]);
	}),

	journey(
		"a check-in that has come due opens the mood form from Today too",
		{ records: { reminders: [reminder("How was your day?", "13:00", { isCheckIn: 1 })] } },
		async (user) => {
			await tapAll(user, "due-reminder-open", "field-score-4", "save", "tab-health");
			await user.sees("mood-average", "4.0");
		},
	),

	journey("a task's alert keeps its wall time after a flight, and copes with the task's deletion", {}, async (user) => {
		await tapAll(user, "add", "add-task", "open-alert", "field-alert-0");
		await saveWith(user, { title: "Check in", dueTime: "18:00" });
		await user.sees("task-row");
		await user.travel("Europe/Lisbon");
		await tapAll(user, "task-open", "delete");
		await user.wait(60 * MINUTE);
		await user.isNotified("Due Wed, Jan 6, 6:00 PM");
		await user.answer("confirm");
		await user.misses("task-row");
		await user.respond("open");
		await user.seesAll("toast", ["Deleted: Check in", "has been deleted"]);
	}),

	journey("an alert whose moment has passed says so at Save", {}, async (user) => {
		await tapAll(user, "add", "add-task", "open-alert", "field-alert-60");
		await saveWith(user, { title: "Call", dueTime: "14:30" });
		await user.seesAll("toast", ["Saved: Today", "alert won't ring"]);
		await user.wait(6000);
		await tapAll(user, "add", "add-event", "open-alert", "field-alert-1440");
		await saveWith(user, { title: "Dentist" });
		await user.seesAll("toast", ["Saved: Today", "alert won't ring"]);
		await user.wait(6000);
		await tapAll(user, "event-row", "open-alert", "field-alert-10", "save");
		await user.sees("event-row");
		await user.misses("toast");
	}),

	journey("an alert that a flight east jumps over rings late", {}, async (user) => {
		await tapAll(user, "add", "add-task", "open-alert", "field-alert-0", "open-repeat", "field-repeat-daily");
		await saveWith(user, { title: "Check in", dueTime: "18:00" });
		await user.sees("task-row");
		await user.wait(MINUTE);
		await user.travel("Asia/Tokyo");
		await user.sees("subtitle", "January 7");
		await user.wait(MINUTE);
		await user.isNotified("Due Wed, Jan 6, 6:00 PM");
	}),
];
