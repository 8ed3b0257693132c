import type { Connection } from "@/database/connection";
import { relaunch, showToast } from "@/hooks";
import { t } from "@/i18n";
import { adoptChosenProtocol } from "@/screens/modules/Fasting";
import { remember } from "@/settings";
import { reportFault } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { dayOf, stampNow } from "@/utils/timestamps";
import { pickFile } from "./files";
import { runJob } from "./jobs";
import { askToRestore } from "./question";
import { addBackup, tryBackup } from "./restore/addBackup";
import { datesIn } from "./restore/contents";
import type { Choices } from "./restore/plan";
import { readBackup, type Backup } from "./restore/readBackup";
import { replaceUnusable, tryOnNew } from "./restore/replaceUnusable";
import type { OnProgress, Report, Switches } from "./types";
import { BACKUP_LIMIT } from "./utils/header";
import { describeRestored } from "./wording";

// Apart from the rest, so that the file's bytes are let go before the question.
async function pickAndRead(onProgress: OnProgress): Promise<Backup | null> {
	const bytes = await pickFile(BACKUP_LIMIT);
	if (!bytes) return null;
	onProgress(0);
	return readBackup(bytes, onProgress);
}

type Way = {
	promise: string;
	trial: (backup: Connection, choices: Choices) => Promise<Report>;
	bringIn: (backup: Connection, choices: Choices, onProgress: OnProgress) => Promise<Report>;
	/** Gives the words for the screen that started it, if that is still there. */
	finish: (message: string) => Promise<string | null> | null;
};

/** Checks a picked file, asks with what a trial run shows, and restores it if the user agrees. */
function restoreBy({ promise, trial, bringIn, finish }: Way): Promise<void> {
	return runJob("restore", async (onProgress) => {
		const backup = await pickAndRead((fraction) => onProgress(fraction * 0.4));
		if (!backup) return null;

		const { rows, unreadable } = backup;
		const inOrder = createQueue();
		const retry = (switches: Switches): Promise<Report> => inOrder(() => trial(rows, { now: stampNow(), switches }));
		try {
			const switches = await askToRestore({
				dates: await datesIn(rows),
				unreadable,
				promise,
				report: await retry({}),
				retry,
			});
			if (!switches) return null;

			const report = await inOrder(() =>
				bringIn(rows, { now: stampNow(), switches }, (fraction) => onProgress(0.5 + fraction * 0.45)),
			);
			// The owner has a backup in hand, so Today does not ask for one.
			await remember("backupPutOffOn", dayOf(stampNow()));
			return await finish(describeRestored(report, unreadable));
		} finally {
			await inOrder(rows.close);
		}
	});
}

export function restoreBackup(): Promise<void> {
	async function finish(message: string): Promise<string> {
		await adoptChosenProtocol().catch(reportFault);
		return message;
	}
	return restoreBy({ promise: t("backup.restore.promise"), trial: tryBackup, bringIn: addBackup, finish });
}

export function restoreInPlace(): Promise<void> {
	function finish(message: string): null {
		relaunch();
		showToast({ about: "backup", message });
		return null;
	}
	return restoreBy({ promise: t("backup.restore.setsAside"), trial: tryOnNew, bringIn: replaceUnusable, finish });
}
