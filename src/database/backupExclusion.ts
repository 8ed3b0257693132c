import { requireOptionalNativeModule } from "expo";
import { create } from "zustand";
import { reportFault } from "@/utils/faults";
import { DATABASE_FOLDER } from "./connection";

type BackupExclusion = { excludeFolder: (path: string) => Promise<boolean> };

/** Whether iOS confirmed that it leaves the database's folder out of backups. */
export const useBackupExcluded = create<boolean>(() => false);

/** The native module is in modules/backup-exclusion. Expo Go and the browser lack it, and Settings then says so. */
export async function excludeFromBackup(): Promise<void> {
	const native = requireOptionalNativeModule<BackupExclusion>("BackupExclusion");
	const isExcluded = await native?.excludeFolder(DATABASE_FOLDER).catch(reportFault);
	useBackupExcluded.setState(isExcluded === true);
}
