import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { openDatabase } from "@/database";
import { excludeFromBackup } from "@/database/backupExclusion";
import { readClock } from "@/hooks";
import { loadPreferences, loadSettings } from "@/settings";
import { FONT_FILES } from "@/theme";

async function openStorage(): Promise<void> {
	await openDatabase();
	await Promise.all([loadSettings(), excludeFromBackup()]);
}

/** All that the first screen needs. It can be run again after a failure. */
export async function prepareApp(): Promise<void> {
	const fonts = loadAsync({ ...FONT_FILES, ...Ionicons.font });
	// The screen that explains a failure needs the fonts too.
	await Promise.all([openStorage().finally(() => fonts), loadPreferences(), fonts]);
	readClock();
}
