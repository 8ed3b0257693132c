import { t } from "@/i18n";
import { deviceLocale } from "@/i18n/deviceLocale";
import { dayOf, stampNow } from "@/utils/timestamps";
import { pickFolder } from "./files";
import { runJob } from "./jobs";
import { dayRows, moodRows } from "./spreadsheets";
import { csvOf, type Cell } from "./utils/csv";

export function exportSpreadsheets(): Promise<void> {
	return runJob("export", async (onProgress) => {
		const saveFile = await pickFolder();
		if (!saveFile) return null;
		const today = dayOf(stampNow());
		const save = (file: "moods" | "days", rows: Cell[][]): Promise<string> => {
			const bytes = new TextEncoder().encode(csvOf(rows, deviceLocale().decimalMark));
			return saveFile(`${t(`backup.files.${file}`)}-${today}`, "csv", bytes);
		};
		onProgress(0);
		const [days, moods] = [await dayRows(today, (fraction) => onProgress(fraction * 0.8)), await moodRows()];
		return t("backup.export.done", { moods: await save("moods", moods), days: await save("days", days) });
	});
}
