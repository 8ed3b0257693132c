import { t } from "@/i18n";
import { deviceLocale } from "@/i18n/deviceLocale";
import { pickFolder } from "@/screens/backup/files";
import { runJob } from "@/screens/backup/jobs";
import { Trouble } from "@/screens/backup/utils/trouble";
import { dayOf, stampNow } from "@/utils/timestamps";
import { loadFigures } from "./figures";
import { reportPage } from "./page";
import { printPage } from "./printPage";
import { paperFor } from "./utils/paper";
import type { Range } from "./utils/range";

/** Says so if the dates have no mood, before any folder is asked for. */
export function saveReport(range: Range, withNotes: boolean, onSaved: () => void): Promise<void> {
	return runJob("report", async (onProgress) => {
		const figures = await loadFigures(range, withNotes, dayOf(stampNow()));
		if (figures.scores.length === 0) throw new Trouble("noMoodsThen");

		const saveFile = await pickFolder();
		if (!saveFile) return null;

		onProgress(0.3);
		const paper = paperFor(deviceLocale().region);
		const { bytes, extension } = await printPage(reportPage(figures, paper), paper);
		const name = await saveFile(`${t("backup.files.report")}-${range.last}`, extension, bytes);
		onSaved();
		return t("backup.report.done", { name });
	});
}
