import type { Connection } from "@/database/connection";
import { ask, relaunch, showToast } from "@/hooks";
import { t } from "@/i18n";
import { loadMoodTags } from "@/screens/modules/Mood";
import { categoryLabel } from "@/screens/modules/Reminders";
import { changedSettings } from "@/settings";
import { dayOf, stampNow } from "@/utils/timestamps";
import { pickFile } from "./files";
import { runJob } from "./jobs";
import { addBackup } from "./restore/addBackup";
import { contentsOf } from "./restore/contents";
import { readBackup } from "./restore/readBackup";
import { replaceUnusable } from "./restore/replaceUnusable";
import type { OnProgress } from "./types";
import { describeContents, describeRestored } from "./wording";

// Apart from the rest, so that the file's bytes are let go before the question.
async function pickAndRead(onProgress: OnProgress): Promise<Connection | null> {
	const bytes = await pickFile();
	if (!bytes) return null;
	onProgress(0);
	return readBackup(bytes, onProgress);
}

/** Checks a picked file, shows what it holds with `promise`, and has `bringIn` restore it if the user agrees. */
function restoreBy(promise: string, bringIn: (backup: Connection, onProgress: OnProgress) => Promise<string | null>) {
	return runJob("restore", async (onProgress) => {
		const backup = await pickAndRead((fraction) => onProgress(fraction / 2));
		if (!backup) return null;
		try {
			const answer = await ask({
				title: t("backup.restore.question"),
				message: `${describeContents(await contentsOf(backup))}\n\n${promise}`,
				answers: [{ id: "confirm", label: t("backup.restore.action") }],
			});
			return answer && (await bringIn(backup, (fraction) => onProgress(0.5 + fraction * 0.45)));
		} finally {
			await backup.close();
		}
	});
}

export function restoreBackup(): Promise<void> {
	return restoreBy(t("backup.restore.onlyAdds"), async (backup, onProgress) => {
		const phone = {
			today: dayOf(stampNow()),
			changedSettings: changedSettings(),
			tags: await loadMoodTags(),
			categoryLabel,
		};
		return describeRestored(await addBackup(backup, phone, onProgress));
	});
}

export function restoreInPlace(): Promise<void> {
	return restoreBy(t("backup.restore.setsAside"), async (backup, onProgress) => {
		const restored = await replaceUnusable(backup, dayOf(stampNow()), onProgress);
		relaunch();
		showToast({ about: "backup", message: describeRestored(restored) });
		return null;
	});
}
