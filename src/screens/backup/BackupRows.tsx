import { AppText } from "@/components";
import { useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import { usePreferences } from "@/settings";
import type { Day } from "@/types/time";
import { exportSpreadsheets } from "./exportSpreadsheets";
import JobRow from "./JobRow";
import { restoreBackup } from "./restoreBackup";
import { saveBackup } from "./saveBackup";
import { useOutcome } from "./useOutcome";

// Each job is named inside a function, so that its code loads when it is first run.
export default function BackupRows() {
	const today = useToday();
	const savedOn = usePreferences(({ backupSavedOn }) => backupSavedOn as Day | undefined);
	const outcome = useOutcome();
	return (
		<>
			<JobRow
				job="save"
				icon="shield-checkmark-outline"
				hint={`${t("backup.save.hint")} ${t("backup.readable")}`}
				outcome={outcome}
				onPress={() => saveBackup()}
				testID="save-backup"
			>
				<AppText kind="metaLine" tone="accent" testID="last-backup">
					{savedOn ? t("backup.save.last", { day: showNearDay(savedOn, today) }) : t("backup.save.never")}
				</AppText>
			</JobRow>
			<JobRow
				job="restore"
				icon="time-outline"
				hint={t("backup.restore.hint")}
				outcome={outcome}
				onPress={() => restoreBackup()}
				testID="restore-backup"
			/>
			<JobRow
				job="export"
				icon="grid-outline"
				hint={t("backup.export.hint")}
				outcome={outcome}
				onPress={() => exportSpreadsheets()}
				testID="export-csv"
			/>
		</>
	);
}
