import { create } from "zustand";
import { showToast, speak } from "@/hooks";
import { t } from "@/i18n";
import { reportFault } from "@/utils/faults";
import type { Job, OnProgress } from "./types";
import { causeOf, Trouble } from "./utils/trouble";

export type JobReport = { job: Job; message: string; hasFailed: boolean };

type Jobs = {
	/** `percent` is undefined while it waits for the user. */
	running?: { job: Job; percent?: number };
	/** Where the screen in front shows a report. Without one, it is a toast. */
	show?: (report: JobReport | undefined) => void;
};

export const useJobs = create<Jobs>(() => ({}));

function failureOf(job: Job, error: unknown): string {
	const cause = causeOf(error);
	if (!cause) reportFault(error);
	return `${t(`backup.${job}.failed`)} ${t(cause ? `backup.causes.${cause}` : `backup.${job}.advice`, error instanceof Trouble ? error.figures : undefined)}`;
}

/** Runs one job at a time and says how it ended. `work` gives the words for that, or null if the user called it off. */
export async function runJob(job: Job, work: (onProgress: OnProgress) => Promise<string | null>): Promise<void> {
	if (useJobs.getState().running) return;
	useJobs.getState().show?.(undefined);
	useJobs.setState({ running: { job } });
	const { message, hasFailed } = await work((fraction) =>
		useJobs.setState({ running: { job, percent: Math.floor(fraction * 100) } }),
	).then(
		(message) => ({ message, hasFailed: false }),
		(error: unknown) => ({ message: failureOf(job, error), hasFailed: true }),
	);
	useJobs.setState({ running: undefined });
	if (message === null) return;

	const { show } = useJobs.getState();
	if (!show) return showToast({ about: "backup", message });
	show({ job, message, hasFailed });
	speak(message);
}
