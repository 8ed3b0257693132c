/** The health log's tables. Each has an index on its `date`. */
export const ENTRY_TABLES = [
	"moodEntries",
	"sleepEntries",
	"activityEntries",
	"weightEntries",
	"waterEntries",
] as const;
