import { AppText } from "@/components";
import { useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { usePreferences } from "@/settings";
import type { Day } from "@/types/time";
import { exportSpreadsheets } from "./exportSpreadsheets";
import JobRow from "./JobRow";
import type { JobReport } from "./jobs";
import { restoreBackup } from "./restoreBackup";
import SaveRow from "./SaveRow";

// Each job is named inside a function, so that its code loads when it is first run.
export default function BackupRows({ report }: { report: JobReport | undefined }) {
	const today = useToday();
	const savedOn = usePreferences(({ backupSavedOn }) => backupSavedOn as Day | undefined);

	return (
		<>
			<SaveRow report={report}>
				<AppText kind="metaLine" tone="accent" testID="last-backup">
					{savedOn ? t("backup.save.last", { day: showNearDay(savedOn, today) }) : t("backup.save.never")}
				</AppText>
			</SaveRow>
			<JobRow
				job="restore"
				icon="time-outline"
				hint={t("backup.restore.hint")}
				report={report}
				onPress={() => restoreBackup()}
				testID="restore-backup"
			/>
			<JobRow
				job="export"
				icon="grid-outline"
				hint={t("backup.export.hint")}
				report={report}
				onPress={() => exportSpreadsheets()}
				testID="export-csv"
			/>
		</>
	);
}
