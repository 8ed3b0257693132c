import type { Trackable, TrackingField } from "./types";

export const TRACKING: Record<Trackable, TrackingField> = {
	sleep: "tracksSleep",
	activity: "tracksActivity",
	weight: "tracksWeight",
	water: "tracksWater",
	fasting: "tracksFasting",
	score: "tracksScore",
};

/** Whether the owner wants it shown. Mood, tasks and all else that has no switch always are. */
export function isTracked(settings: Record<TrackingField, boolean>, name: string): boolean {
	return !(name in TRACKING) || settings[TRACKING[name as Trackable]];
}
