import { Linking } from "react-native";

export function openSystemSettings(): void {
	void Linking.openSettings();
}
