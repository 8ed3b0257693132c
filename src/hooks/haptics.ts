import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { inBackground } from "@/utils/faults";

/** For a tick or a face. */
export function feelTap(): void {
	inBackground(impactAsync(ImpactFeedbackStyle.Light));
}

/** For the moment that a goal or a target is reached. */
export function feelReached(): void {
	inBackground(notificationAsync(NotificationFeedbackType.Success));
}
