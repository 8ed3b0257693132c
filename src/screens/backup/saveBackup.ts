import { commit, newId } from "@/database";
import { t } from "@/i18n";
import { remember } from "@/settings";
import { dayOf, stampNow } from "@/utils/timestamps";
import { pickFolder } from "./files";
import { runJob } from "./jobs";
import { markTable } from "./restore/restoredTables";
import { snapshot } from "./snapshot";

export function saveBackup(): Promise<void> {
	return runJob("save", async (onProgress) => {
		const saveFile = await pickFolder();
		if (!saveFile) return null;
		onProgress(0.1);
		// A full disk or a failed launch must not stop a backup, which is whole without its mark.
		await Promise.allSettled([commit(markTable.touch(newId()), { quiet: true })]);
		const bytes = await snapshot();
		onProgress(0.6);
		const today = dayOf(stampNow());
		const name = await saveFile(`routine-backup-${today}`, "sqlite", bytes);
		await remember("backupSavedOn", today);
		return t("backup.save.done", { name });
	});
}
