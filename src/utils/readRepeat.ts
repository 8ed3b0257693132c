import { Problem } from "./problems";
import { readNumber } from "./readNumber";
import { isPlainRepeat, repeatOf, ruleOf, type PlainRepeat, type Repeat, type RepeatUnit } from "./repeats";

/** A repeat as it stands in a form. All but `choice` count only while that is "custom". */
export type RepeatDraft = { choice: PlainRepeat | "custom"; every: string; unit: RepeatUnit; weekdays: number[] };

export function repeatDraftOf(repeat: Repeat): RepeatDraft {
	if (isPlainRepeat(repeat)) return { choice: repeat, every: "1", unit: "week", weekdays: [] };
	const rule = ruleOf(repeat);
	return { choice: "custom", ...rule, every: String(rule.every) };
}

export function readRepeat({ choice, ...custom }: RepeatDraft): Repeat | Problem {
	if (choice !== "custom") return choice;
	const every = readNumber(custom.every, { min: 1, max: 99 });
	return every instanceof Problem ? every : repeatOf({ ...custom, every });
}
