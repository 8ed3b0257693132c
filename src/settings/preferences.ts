import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

/** Small choices that are kept for convenience only: losing one loses nothing that the user wrote. */
type Preferences = { tab: string | null; protocolId: string | null };

const NONE: Preferences = { tab: null, protocolId: null };

export const usePreferences = create<Preferences>(() => NONE);

export async function loadPreferences(): Promise<void> {
	const pairs = await AsyncStorage.multiGet(Object.keys(NONE)).catch(() => []);
	usePreferences.setState({ ...NONE, ...Object.fromEntries(pairs) });
}

export function remember(name: keyof Preferences, value: string): void {
	usePreferences.setState({ [name]: value });
	AsyncStorage.setItem(name, value).catch(() => undefined);
}

export async function forgetPreferences(): Promise<void> {
	usePreferences.setState(NONE);
	await AsyncStorage.multiRemove(Object.keys(NONE));
}
