import { journey } from "../support/journey";

export const today = [
	journey("acceptance 1: a fresh install shows the empty state and no error", {}, async (user) => {
		await user.sees("empty", /Nothing planned today.*Add a task.*Log water/);
		await user.sees("summary-card", "Log something to see your summary.");
		await user.sees("quick-mood-3");
		await user.sees("water-total", "0/2000");
		await user.misses("toast");
		await user.tap("empty-log-water");
		await user.sees("field-ml");
	}),

	journey("the selected tab is remembered", {}, async (user) => {
		await user.tap("tab-plan");
		await user.restart();
		await user.sees("plan-tasks");
	}),
];
