import { journey, tapAll } from "../support/journey";
import { mood, sleep, task, TODAY } from "../support/rows";

export const week = [
	journey(
		"the week leads to its days and to earlier weeks, and follows a correction",
		{
			records: {
				moodEntries: [
					mood("2026-12-28", 2),
					mood("2026-12-29", 2),
					mood("2027-01-04", 5, "Back at work"),
					mood(TODAY, 3),
				],
				weeklyGoals: [2, 7].map((progress) => ({ title: "Run", weekStart: "2027-01-04", target: 3, progress })),
				sleepEntries: [sleep("2027-01-02", 360)],
			},
		},
		async (user) => {
			await tapAll(user, "summary-card", "open-week");
			await user.sees("week-title", "Jan 4 – Jan 10");
			await user.sees(
				"week-standout",
				"Your mood averaged 2.0 higher than the week before. Monday had the highest score, 100.",
			);
			await user.sees("week-mood", /4\.0\+2\.0Average of 2 days\s1 not logged.*Before: 2\.0/);
			await user.sees("week-sleep", /Not logged.*Nothing to compare/);
			await user.sees("week-goals", /1 of 2.*reached\s83% of the way/);
			await user.hears("week-day-2027-01-05", "Tuesday, January 5: No score");
			await user.hears("week-day-2027-01-07", "Thursday, January 7: Still to come");

			await user.tap("week-day-2027-01-04");
			await user.sees("summary-score", /^100$/);
			await user.tap("mood-row");
			await tapAll(user, "field-score-4", "save");
			await user.sees("summary-score", /^75$/);
			await user.back();
			await user.hears("week-day-2027-01-04", "Monday, January 4: Score 75 of 100");

			await user.tap("week-previous");
			await user.sees("week-standout", /^Some hard days this week\. Go easy on yourself\./);
			await user.sees("week-sleep", /6 h.*From 1 day\s6 not logged/);
			await user.tap("week-previous");
			await user.sees("week-standout", "Nothing logged in this week.");
		},
	),

	journey(
		"this week moves on with the clock, an earlier one stays, and a past day has no tasks still open",
		{ records: { tasks: [task("Pay rent", TODAY)] } },
		async (user) => {
			await user.tap("open-week");
			await user.returnAt("2027-01-11T08:00:00-03:00");
			await user.sees("week-title", "Jan 11 – Jan 17");
			await user.tap("week-previous");
			await user.returnAt("2027-01-18T08:00:00-03:00");
			await user.sees("week-title", "Jan 4 – Jan 10");
			await user.tap(`week-day-${TODAY}`);
			await user.sees("line-tasks", "You finished 0 of 1 task");
		},
	),
];
