import { t } from "@/i18n";
import JobRow from "./JobRow";
import { restoreInPlace } from "./restoreBackup";
import SaveRow from "./SaveRow";
import { useJobReport } from "./useJobReport";

/** For a screen that explains a failed launch. */
export default function RescueRows({ canSave }: { canSave: boolean }) {
	const report = useJobReport();

	return (
		<>
			{canSave && <SaveRow report={report} />}
			<JobRow
				job="restore"
				icon="time-outline"
				hint={t("backup.restore.hintIfUnusable")}
				report={report}
				onPress={() => restoreInPlace()}
				testID="restore-backup"
			/>
		</>
	);
}
