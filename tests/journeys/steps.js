import { stepsOf } from "../support/busyMorning";
import { journey, saveWith, tapAll } from "../support/journey";
import { repeating } from "../support/routineRows";
import { stamp, task, TODAY } from "../support/rows";

const withTask = (row) => ({ records: { tasks: [row] } });

export const steps = [
	journey("a list is typed with returns, ticked in place, and counts as one task", {}, async (user) => {
		await tapAll(user, "add", "add-task");
		for (const step of ["Milk", " %{x} <b> ", "Oops"]) {
			await user.type("field-step", step);
			await user.pressReturn("field-step");
			await user.holds("field-step", "");
		}
		await user.tap("remove-step", 2);
		await saveWith(user, { title: "Shopping", step: "Typed, but not returned" });

		await user.sees("open-steps", "0/3");
		await user.tap("open-steps");
		await user.seesAll("step-checkbox", ["Milk", "%{x} <b>", "Typed, but not returned"]);
		await user.tapTwice("step-checkbox", 0);
		await user.tap("step-checkbox", 2);
		await user.sees("open-steps", "2/3");
		await user.sees("task-progress", "0/1");
		await user.restart();
		await user.tap("task-open");
		await user.isTicked("step-checkbox", [true, false, true]);
	}),

	journey(
		"a repeat's next occurrence has the edited steps, unticked",
		withTask(repeating("Pack", TODAY, "daily", { steps: stepsOf("Keys✓", "Lunch") })),
		async (user) => {
			await user.tap("task-open");
			await saveWith(user, { step: "Badge" });
			await user.sees("open-steps", "1/3");
			await user.tap("task-checkbox");
			await user.returnAt(stamp("2027-01-07", "08:00"));
			await user.sees("open-steps", "0/3");
			await tapAll(user, "tab-plan", "filter-done");
			await user.sees("open-steps", "1/3");
		},
	),

	journey(
		"steps that were ticked in an owed row go with the one that is done, and come back with Undo",
		withTask(repeating("Clean", "2026-12-28", "weekly", { steps: stepsOf("Floor", "Sink") })),
		async (user) => {
			await tapAll(user, "tab-plan", "open-steps", "step-checkbox");
			await user.sees("open-steps", "1/2");
			await tapAll(user, "task-checkbox", "settle-oldest");
			await user.sees("open-steps", "0/2");
			await user.tap("undo");
			await user.sees("open-steps", "1/2");
		},
	),

	journey(
		"a step too many or too long is refused, and stays typed",
		withTask(task("Move", TODAY, { steps: stepsOf(...Array.from({ length: 100 }, (_, index) => `Box ${index}`)) })),
		async (user) => {
			await user.tap("task-open");
			await user.type("field-step", "One more");
			await user.pressReturn("field-step");
			await user.sees("problem-steps", "up to 100 fit");
			await user.tap("save");
			await user.holds("field-step", "One more");
			await user.tap("remove-step");
			await saveWith(user, { step: "x".repeat(121) });
			await user.sees("problem-steps", "up to 120 characters");
			await saveWith(user, { step: "One more" });
			await user.sees("open-steps", "0/100");
		},
	),
];
