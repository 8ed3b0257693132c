import { journey } from "../support/journey";
import { mood } from "../support/rows";

export const backup = [
	journey(
		"Today offers a backup after two weeks of records, and Later puts it off for 30 days",
		{ records: { moodEntries: [mood("2026-12-24", 4)] } },
		async (user) => {
			await user.sees("summary-card");
			await user.misses("backup-prompt");
			await user.returnAt("2027-01-07T09:00:00-03:00");
			await user.sees("backup-prompt", "Whoever has the file can read it");
			await user.tap("backup-prompt-later");
			await user.returnAt("2027-02-05T09:00:00-03:00");
			await user.restart();
			await user.sees("summary-card");
			await user.misses("backup-prompt");
			await user.returnAt("2027-02-06T09:00:00-03:00");
			await user.sees("backup-prompt");
		},
	),
];
