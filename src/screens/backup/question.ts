import { create } from "zustand";
import type { DateRange, Report, Switches, Unreadable } from "./types";

export type RestoreQuestion = {
	dates: DateRange;
	unreadable: Unreadable;
	/** What becomes of the phone's own records. */
	promise: string;
	report: Report;
	/** Runs the trial again. */
	retry: (switches: Switches) => Promise<Report>;
};

export const useRestoreQuestion = create<{ open?: RestoreQuestion & { answer: (switches: Switches | null) => void } }>(
	() => ({}),
);

/** Resolves to the switches as the user saw them, or to null on Cancel. */
export function askToRestore(question: RestoreQuestion): Promise<Switches | null> {
	return new Promise((resolve) => {
		function answer(switches: Switches | null): void {
			useRestoreQuestion.setState({ open: undefined });
			resolve(switches);
		}
		useRestoreQuestion.setState({ open: { ...question, answer } });
	});
}
