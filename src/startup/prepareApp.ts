import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { openDatabase, pin } from "@/database";
import { excludeFromBackup } from "@/database/backupExclusion";
import { readClock, showToast } from "@/hooks";
import { t } from "@/i18n";
import { clearLeftovers, loadPreferences, SETTINGS, usePreferences } from "@/settings";
import { FONT_FILES } from "@/theme";
import { startRoutine } from "./routine";

async function openStorage(): Promise<void> {
	await loadPreferences();
	const leftovers = usePreferences.getState().isWiping ? await clearLeftovers() : [];
	await openDatabase(Boolean(usePreferences.getState().isDamaged));
	for (const leftover of leftovers) showToast({ message: t(`settings.leftovers.${leftover}`) });
	await Promise.all([pin(SETTINGS), excludeFromBackup(), startRoutine()]);
}

/** All that the first screen needs. It can be run again after a failure. */
export async function prepareApp(): Promise<void> {
	readClock();
	const fonts = loadAsync({ ...FONT_FILES, ...Ionicons.font });
	// The screen that explains a failure needs the fonts too.
	await Promise.all([openStorage().finally(() => fonts), fonts]);
}
