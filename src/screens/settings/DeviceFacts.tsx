import { ActionButton, Icon, ListRow, Section } from "@/components";
import { useBackupExcluded } from "@/database/backupExclusion";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { openSystemSettings, useScheduleStatus } from "@/notifications";

/** What the phone allows and where the data is, with the way to delete it all. */
export default function DeviceFacts() {
	const router = useRouter();
	const { permission } = useScheduleStatus();
	const isExcluded = useBackupExcluded();
	return (
		<Section title={t("settings.onThisPhone")}>
			<ListRow
				title={t("settings.notifications")}
				detail={t(`settings.permission.${permission}`)}
				leading={<Icon name="notifications-outline" />}
				trailing={<Icon name="open-outline" size={18} tone="muted" />}
				accessibilityHint={t("settings.openSystem")}
				onPress={openSystemSettings}
				testID="permission-status"
			/>
			<ListRow
				title={t("settings.language")}
				detail={t("settings.languageFollows")}
				leading={<Icon name="language-outline" />}
			/>
			<ListRow
				title={t("settings.privacy")}
				detail={t(isExcluded ? "settings.backupExcluded" : "settings.backupNotExcluded")}
				leading={<Icon name="lock-closed-outline" />}
				testID="backup-status"
			/>
			<ActionButton
				look="danger"
				icon="trash-outline"
				label={t("settings.deleteAll")}
				onPress={() => router.navigate("DeleteAll")}
				testID="delete-all"
			/>
		</Section>
	);
}
