import { Linking } from "react-native";
import { inBackground } from "@/utils/faults";

export function openSystemSettings(): void {
	inBackground(Linking.openSettings());
}
