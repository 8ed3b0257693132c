import { ActionButton, AppText, Card, Icon, Stack } from "@/components";
import { t } from "@/i18n";
import JobProgress from "./JobProgress";
import { saveBackup } from "./saveBackup";

export default function BackupOffer({ onLater }: { onLater: () => unknown }) {
	return (
		<Card testID="backup-prompt">
			<Stack row>
				<Icon name="shield-checkmark-outline" size={20} />
				<Stack fill>
					<AppText kind="cardHeading">{t("backup.prompt.title")}</AppText>
				</Stack>
			</Stack>
			<AppText kind="secondary" tone="muted">
				{t("backup.prompt.hint")} {t("backup.readable")}
			</AppText>
			<JobProgress job="save" />
			<Stack row wrap>
				<ActionButton grow label={t("backup.save.title")} onPress={() => saveBackup()} testID="backup-prompt-save" />
				<ActionButton look="bare" label={t("backup.prompt.later")} onPress={onLater} testID="backup-prompt-later" />
			</Stack>
		</Card>
	);
}
