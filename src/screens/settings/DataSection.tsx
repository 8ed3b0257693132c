import { StyleSheet } from "react-native";
import { AppText, Section } from "@/components";
import { useBackupExcluded } from "@/database/backupExclusion";
import { t } from "@/i18n";
import BackupRows from "@/screens/backup/BackupRows";
import { SPACE } from "@/theme";

/** Where the data is, with the ways to keep it and to take it out. */
export default function DataSection() {
	const isExcluded = useBackupExcluded();
	return (
		<Section title={t("settings.privacy")}>
			<AppText kind="metaLine" tone="muted" style={sheet.status} testID="backup-status">
				{t(isExcluded ? "settings.backupExcluded" : "settings.backupNotExcluded")}
			</AppText>
			<BackupRows />
		</Section>
	);
}

const sheet = StyleSheet.create({
	status: { paddingHorizontal: SPACE.hair, paddingBottom: SPACE.hair },
});
