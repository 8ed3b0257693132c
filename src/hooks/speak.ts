import { AccessibilityInfo } from "react-native";

/** VoiceOver says it after whatever it is saying. Without the queue, each announcement cuts off the last. */
export function speak(message: string): void {
	AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
