import { journey, saveWith, tapAll } from "../support/journey";
import { weekly } from "../support/routineRows";

export const goals = [
	journey(
		"+1 on Today saves at once, counts every tap, shows a reached goal and can be undone",
		{ records: { weeklyGoals: [weekly("Run", "2027-01-04", 3, 1, { unit: "times" })] } },
		async (user) => {
			await user.misses("goal-reached");
			await user.tapTwice("goal-row-plus", 0, 100);
			await user.sees("goal-row", /3\/3 times \(100%\).*Reached/);
			await user.seesAll("toast", ["Goal reached!"]);
			await user.tap("undo");
			await user.sees("goal-row", "2/3");
			await user.restart();
			await user.sees("goal-row", "2/3");
		},
	),

	journey("each week starts at 0, past weeks keep their figures, and unseen weeks stay empty", {}, async (user) => {
		await tapAll(user, "tab-plan", "plan-goals", "new-in-plan", "goal-plus");
		await saveWith(user, { title: "Read", target: "3" });
		await user.tap("new-in-plan");
		await user.toggle("field-everyWeek");
		await saveWith(user, { title: "Just once", target: "1" });
		await user.seesAll("goal-row", ["Read", "Just once"]);
		await user.returnAt("2027-01-18T08:00:00-03:00");
		await user.seesAll("goal-row", ["Read0/3"]);
		await user.tap("goal-row");
		await saveWith(user, { target: "5" });
		await user.seesAll("goal-row", ["Read0/5"]);
		await user.tap("week-previous");
		await user.sees("empty", "No goals");
		await user.tap("week-previous");
		await user.seesAll("goal-row", ["Read1/3", "Just once"]);
		await user.tap("open-week");
		await user.sees("week-title", "Jan 4 – Jan 10");
	}),

	journey(
		"a changed week start neither loses nor doubles a goal, and one moved to another week says where",
		{ now: "2027-01-10T10:00:00-03:00", records: { weeklyGoals: [weekly("Run", "2027-01-04", 3, 2)] } },
		async (user) => {
			await tapAll(user, "open-settings", "field-weekStart-sun", "save");
			await user.seesAll("goal-row", ["0/3"]);
			await tapAll(user, "open-settings", "field-weekStart-mon", "save");
			await user.seesAll("goal-row", ["2/3"]);
			await user.returnAt("2027-01-11T10:00:00-03:00");
			await user.seesAll("goal-row", ["0/3"]);
			await tapAll(user, "goal-row", "week-next", "save");
			await user.seesAll("toast", ["Saved: Jan 18 – Jan 24"]);
			await user.misses("goal-row");
		},
	),

	journey(
		"a goal that is deleted stays away, though the week's start was changed and changed back",
		{
			now: "2027-01-10T10:00:00-03:00",
			records: { weeklyGoals: [weekly("Run", "2027-01-04", 3, 2), weekly("Read", "2027-01-04", 3, 2)] },
		},
		async (user) => {
			await tapAll(user, "open-settings", "field-weekStart-sun", "save", "goal-row-plus");
			await tapAll(user, "open-settings", "field-weekStart-mon", "save");
			await tapAll(user, "goal-row", "delete", "yes", "goal-row", "delete", "yes");
			await user.returnAt("2027-01-11T10:00:00-03:00");
			await user.seesAll("goal-row", ["Run1/3"]);
			await user.returnAt("2027-01-18T10:00:00-03:00");
			await user.misses("goal-row");
		},
	),

	journey(
		"a goal that is moved to last week, or typed again under next week, is in each week once",
		{ records: { weeklyGoals: [weekly("Run", "2026-12-28", 3, 2, { unit: "times" })] } },
		async (user) => {
			await tapAll(user, "tab-plan", "plan-goals", "goal-row", "goal-plus", "week-previous", "save");
			await user.seesAll("goal-row", ["0/3"]);
			await user.tap("week-previous");
			await user.seesAll("goal-row", ["3/3"]);
			await tapAll(user, "week-next", "week-next", "new-in-plan");
			await saveWith(user, { title: "run", target: "5" });
			await user.seesAll("goal-row", ["0/5"]);
			await user.tap("tab-today");
			for (const day of [11, 18]) {
				await user.returnAt(`2027-01-${day}T10:00:00-03:00`);
				await user.sees("subtitle", `January ${day}`);
				await user.seesAll("goal-row", ["0/5"]);
			}
		},
	),
];
