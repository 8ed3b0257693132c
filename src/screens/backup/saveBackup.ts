import { t } from "@/i18n";
import { remember } from "@/settings";
import { dayOf, stampNow } from "@/utils/timestamps";
import { pickFolder } from "./files";
import { runJob } from "./jobs";
import { snapshot } from "./snapshot";

export function saveBackup(): Promise<void> {
	return runJob("save", async (onProgress) => {
		const saveFile = await pickFolder();
		if (!saveFile) return null;
		onProgress(0.1);
		const bytes = await snapshot();
		onProgress(0.6);
		const today = dayOf(stampNow());
		const name = await saveFile(`routine-backup-${today}`, "sqlite", bytes);
		await remember("backupSavedOn", today);
		return t("backup.save.done", { name });
	});
}
