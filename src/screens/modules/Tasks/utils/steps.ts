import { Problem } from "@/utils/problems";
import { isSameText, readOptionalText, TITLE_LIMIT } from "@/utils/readText";
import type { Step } from "../types";

const STEP_LIMIT = 100;

export const unticked = (steps: readonly Step[]): Step[] => steps.map((step) => ({ ...step, done: false }));

/** A list as another occurrence gets it: the same steps, ticked where its `own` were. */
export function withTicksOf(own: readonly Step[], steps: readonly Step[]): Step[] {
	return steps.map((step) => ({
		...step,
		done: own.some(({ id, text, done }) => done && id === step.id && text === step.text),
	}));
}

const lastIdOf = (steps: readonly Step[]): number => Math.max(0, ...steps.map(({ id }) => id));

const withStep = (steps: readonly Step[], text: string): Step[] => [
	...steps,
	{ id: lastIdOf(steps) + 1, text, done: false },
];

/**
 * The steps of a task that was typed twice: the first list, and then what only the second has. If both do not fit,
 * `ours` stay, since the file keeps the others.
 */
export function bothLists(first: readonly Step[], second: readonly Step[], ours: Step[]): Step[] {
	const missing = second.filter(({ text }) => !first.some((step) => isSameText(step.text, text)));
	const both = [...first, ...missing.map((step, index) => ({ ...step, id: lastIdOf(first) + index + 1 }))];
	return both.length > STEP_LIMIT ? ours : both;
}

/** The form's list, with the step that is still being typed. One that was emptied is taken out. */
export type StepsDraft = { list: Step[]; typed: string };

export function readSteps({ list, typed }: StepsDraft): Step[] | Problem {
	const steps: Step[] = [];
	for (const step of withStep(list, typed)) {
		const text = readOptionalText(step.text, TITLE_LIMIT);
		if (text instanceof Problem) return text;
		if (text !== null) steps.push({ ...step, text });
	}
	return steps.length > STEP_LIMIT ? new Problem("tooMany", { max: STEP_LIMIT }) : steps;
}
