import { showAmount, showDuration, t } from "@/i18n";
import { showMean } from "@/screens/modules/Mood";
import type { Settings } from "@/settings";
import { METRIC_EMOJI } from "@/theme";
import { inSteps, MASS, VOLUME } from "@/utils/units";
import { scaleOf } from "./scales";
import type { Note } from "./utils/notes";

export const NOTE_EMOJI: Record<Note["kind"], string> = {
	"low-sleep": "🌙",
	hydration: METRIC_EMOJI.water,
	active: "🌟",
	weight: METRIC_EMOJI.weight,
};

export function noteText(note: Note, isToday: boolean): string {
	if (note.kind === "weight") return t(note.kg > note.averageKg ? "summary.weightUp" : "summary.weightDown");
	return t(`summary.notes.${note.kind}.${isToday ? "today" : "past"}`);
}

/** The figures that raised a note. */
export function noteReason(note: Note, { units }: Settings): string {
	switch (note.kind) {
		case "low-sleep":
			return t("summary.notes.low-sleep.reason", { sleep: showDuration(note.sleepMin), mood: showMean(note.mood) });
		case "hydration":
			return t("summary.notes.hydration.reason", {
				water: showAmount(note.waterMl, VOLUME[units]),
				goal: showAmount(note.goalMl, VOLUME[units]),
			});
		case "active":
			return t("summary.notes.active.reason", { activity: showDuration(note.activityMin), mood: showMean(note.mood) });
		case "weight": {
			// It names the difference of the figures shown. Rounded, they may not bear out the rule's "more than 1 kg".
			const [weight, average] = [inSteps(note.kg, MASS[units]), inSteps(note.averageKg, MASS[units])];
			const { show } = scaleOf("weight", units);
			const figures = { weight: show(weight), average: show(average), gap: show(Math.abs(weight - average)) };
			return t(weight > average ? "summary.weightAbove" : "summary.weightBelow", figures);
		}
	}
}
