import { t } from "@/i18n";
import JobRow from "./JobRow";
import { restoreOverDamage } from "./restoreBackup";
import { useJobReport } from "./useJobReport";

export default function RestoreOverDamage() {
	return (
		<JobRow
			job="restore"
			icon="time-outline"
			hint={t("backup.restore.hintIfDamaged")}
			report={useJobReport()}
			onPress={() => restoreOverDamage()}
			testID="restore-backup"
		/>
	);
}
