import { StyleSheet } from "react-native";
import { ActionButton, AppText, Card, Stack } from "@/components";
import { t } from "@/i18n";
import { SPACE } from "@/theme";
import JobProgress from "./JobProgress";
import { saveBackup } from "./saveBackup";

export default function BackupOffer({ onLater }: { onLater: () => unknown }) {
	return (
		<Card style={sheet.card} testID="backup-prompt">
			<AppText kind="metaLine">
				{t("backup.prompt.hint")} {t("backup.readable")}
			</AppText>
			<JobProgress job="save" />
			<Stack row wrap>
				<ActionButton
					grow
					icon="shield-checkmark-outline"
					label={t("backup.save.title")}
					onPress={() => saveBackup()}
					testID="backup-prompt-save"
				/>
				<ActionButton look="bare" label={t("backup.prompt.later")} onPress={onLater} testID="backup-prompt-later" />
			</Stack>
		</Card>
	);
}

const sheet = StyleSheet.create({
	card: { padding: SPACE.snug },
});
