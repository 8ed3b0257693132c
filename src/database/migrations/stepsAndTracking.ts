const TRACKED = ["Sleep", "Activity", "Weight", "Water", "Fasting", "Score"].map((name) => `tracks${name}`);

/** Tasks hold a checklist, and the owner chooses what is shown. */
export const STEPS_AND_TRACKING = `
	ALTER TABLE tasks ADD COLUMN steps TEXT NOT NULL DEFAULT '[]'
		CHECK (steps = '[]' OR json_array_length(steps) BETWEEN 1 AND 100);

	${TRACKED.map((column) => `ALTER TABLE settings ADD COLUMN ${column} INTEGER NOT NULL DEFAULT 1 CHECK (${column} IN (0, 1));`).join("")}
	-- No one has changed them yet, so the stamp of the earlier settings must not stand for them.
	INSERT INTO settingChanges (id) VALUES ${TRACKED.map((column) => `('${column}')`)};
`;
