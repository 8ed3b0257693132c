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
	const opening = openDatabase(Boolean(usePreferences.getState().isDamaged));
	// Asked for now, the settings are read in one round with the first screen's records.
	await Promise.all([pin(SETTINGS), opening.then(() => Promise.all([excludeFromBackup(), startRoutine()]))]);
}

/**
 * All that the first screen needs. `onDrawable` is called while the database is still opening: the screens can be
 * built meanwhile, out of sight.
 */
export async function prepareApp(onDrawable: () => void): Promise<void> {
	readClock();
	const fonts = loadAsync({ ...FONT_FILES, ...Ionicons.font });
	await loadPreferences();
	const leftovers = usePreferences.getState().isWiping ? await clearLeftovers() : [];
	// The screen that explains a failure needs the fonts too.
	await Promise.all([openStorage().finally(() => fonts), fonts.then(onDrawable)]);
	for (const leftover of leftovers) showToast({ message: t(`settings.leftovers.${leftover}`) });
}
