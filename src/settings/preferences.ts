import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { reportFault } from "@/utils/faults";

/**
 * `isDamaged` and `isWiping` are set while the next launch has something to check or finish.
 * `changedSettings` names those that were changed before format 13, which did not stamp them.
 */
const NAMES = [
	"tab",
	"protocolId",
	"isDamaged",
	"isWiping",
	"changedSettings",
	"backupSavedOn",
	"backupPutOffOn",
] as const;

type Name = (typeof NAMES)[number];

/** Small things kept outside the database: losing one loses nothing that the user wrote. */
export const usePreferences = create<Partial<Record<Name, string | null>>>(() => ({}));

export async function loadPreferences(): Promise<void> {
	const pairs = await AsyncStorage.multiGet(NAMES).catch(reportFault);
	usePreferences.setState(Object.fromEntries(pairs ?? []), true);
}

/** Takes effect at once, and never fails. Null forgets it. */
export function remember(name: Name, value: string | null): Promise<void> {
	usePreferences.setState({ [name]: value });
	return (value === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, value)).catch(reportFault);
}

export async function forgetChoices(): Promise<void> {
	usePreferences.setState(({ isWiping }) => ({ isWiping }), true);
	await AsyncStorage.multiRemove(NAMES.filter((name) => name !== "isWiping"));
}
