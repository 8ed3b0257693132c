import { t } from "@/i18n";
import JobRow from "./JobRow";
import { restoreOverDamage } from "./restoreBackup";
import { useOutcome } from "./useOutcome";

export default function RestoreOverDamage() {
	return (
		<JobRow
			job="restore"
			icon="time-outline"
			hint={t("backup.restore.hintIfDamaged")}
			outcome={useOutcome()}
			onPress={() => restoreOverDamage()}
			testID="restore-backup"
		/>
	);
}
