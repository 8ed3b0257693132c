import { ActionButton, Icon, ListRow, Section } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { openSystemSettings, useScheduleStatus } from "@/notifications";
import { useLargeText } from "@/theme";

/** What the phone allows, with the way to delete all that it holds. */
export default function DeviceFacts() {
	const router = useRouter();
	const isLargeText = useLargeText();
	const { permission } = useScheduleStatus();
	return (
		<Section title={t("settings.onThisPhone")}>
			<ListRow
				title={t("settings.notifications")}
				detail={t(`settings.permission.${permission}`)}
				leading={<Icon name="notifications-outline" />}
				trailing={!isLargeText && <Icon name="open-outline" size={18} tone="muted" />}
				accessibilityHint={t("settings.openSystem")}
				onPress={openSystemSettings}
				testID="permission-status"
			/>
			<ListRow
				title={t("settings.language")}
				detail={t("settings.languageFollows")}
				leading={<Icon name="language-outline" />}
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
