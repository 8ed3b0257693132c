/** Tasks repeat and alert, goals carry on to the next week, and done tasks sort as they happened. */
export const REPEATING_TASKS = `
	ALTER TABLE tasks ADD COLUMN seriesId TEXT;
	ALTER TABLE tasks ADD COLUMN anchor TEXT CHECK (anchor IS date(anchor));
	ALTER TABLE tasks ADD COLUMN repeat TEXT NOT NULL DEFAULT 'none' CHECK (
		repeat = 'none' AND seriesId IS NULL AND anchor IS NULL
		OR repeat IN ('daily', 'weekdays', 'weekly', 'monthly', 'yearly')
			AND seriesId IS NOT NULL AND anchor IS NOT NULL AND dueDate IS NOT NULL
	);
	ALTER TABLE tasks ADD COLUMN missed INTEGER NOT NULL DEFAULT 0
		CHECK (missed = 0 OR missed = 1 AND NOT done AND seriesId IS NOT NULL);
	ALTER TABLE tasks ADD COLUMN followsMiss INTEGER NOT NULL DEFAULT 0 CHECK (followsMiss IN (0, 1));
	ALTER TABLE tasks ADD COLUMN alert INTEGER CHECK (alert IS NULL OR alert IN (0, 10, 60, 1440) AND dueDate IS NOT NULL);

	DROP INDEX openTasksByDay;
	CREATE INDEX openTasksByDay ON tasks (dueDate, priorityRank, timeRank, createdRank) WHERE NOT done AND NOT missed;
	DROP INDEX openTasksByPriority;
	CREATE INDEX openTasksByPriority ON tasks (priorityRank, dueDate, timeRank, createdRank) WHERE NOT done AND NOT missed;
	DROP INDEX doneTasks;
	CREATE INDEX doneTasks ON tasks (julianday(doneAt)) WHERE done;
	CREATE INDEX tasksBySeries ON tasks (seriesId, dueDate) WHERE seriesId IS NOT NULL;
	CREATE UNIQUE INDEX oneOpenOccurrence ON tasks (seriesId) WHERE seriesId IS NOT NULL AND NOT done AND NOT missed;
	CREATE INDEX openOccurrences ON tasks (dueDate) WHERE seriesId IS NOT NULL AND NOT done AND NOT missed;
	CREATE INDEX alertingTasks ON tasks (dueDate) WHERE alert IS NOT NULL AND NOT done AND NOT missed;

	ALTER TABLE weeklyGoals ADD COLUMN seriesId TEXT;
	ALTER TABLE weeklyGoals ADD COLUMN everyWeek INTEGER NOT NULL DEFAULT 0
		CHECK (everyWeek = 0 OR everyWeek = 1 AND seriesId IS NOT NULL);
	ALTER TABLE weeklyGoals ADD COLUMN carried INTEGER NOT NULL DEFAULT 0 CHECK (carried IN (0, 1));
	CREATE INDEX weeklyGoalsBySeries ON weeklyGoals (seriesId, weekStart) WHERE seriesId IS NOT NULL;
	CREATE INDEX goalsToCarry ON weeklyGoals (weekStart) WHERE everyWeek AND NOT carried;
`;
