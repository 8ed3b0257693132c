import { t } from "@/i18n";
import JobRow from "./JobRow";
import { restoreInPlace } from "./restoreBackup";
import { saveBackup } from "./saveBackup";
import { useJobReport } from "./useJobReport";

/** For a screen that explains a failed launch. */
export default function RescueRows({ canSave }: { canSave: boolean }) {
	const report = useJobReport();

	return (
		<>
			{canSave && (
				<JobRow
					job="save"
					icon="shield-checkmark-outline"
					hint={`${t("backup.save.hint")} ${t("backup.readable")}`}
					report={report}
					onPress={() => saveBackup()}
					testID="save-backup"
				/>
			)}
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
