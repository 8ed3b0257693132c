import { StyleSheet } from "react-native";
import { AppText, Section } from "@/components";
import { useBackupExcluded } from "@/database/backupExclusion";
import { t } from "@/i18n";
import BackupRows from "@/screens/backup/BackupRows";
import { useJobReport } from "@/screens/backup/useJobReport";
import ImportRows from "@/screens/moodImport/ImportRows";
import { SPACE } from "@/theme";

/** Where the data is, with the ways to keep it, take it out and bring more in. */
export default function DataSection() {
	const report = useJobReport();
	const isExcluded = useBackupExcluded();
	return (
		<Section title={t("settings.privacy")}>
			<AppText kind="metaLine" tone="muted" style={sheet.status} testID="backup-status">
				{t(isExcluded ? "settings.backupExcluded" : "settings.backupNotExcluded")}
			</AppText>
			<BackupRows report={report} />
			<ImportRows report={report} />
		</Section>
	);
}

const sheet = StyleSheet.create({
	status: { paddingHorizontal: SPACE.hair, paddingBottom: SPACE.hair },
});
