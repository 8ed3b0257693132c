export type ProblemCode =
	| "required"
	| "unchosen"
	| "tooLong"
	| "tooMany"
	| "pasteTooLong"
	| "nameTaken"
	| "wholeNumber"
	| "decimalNumber"
	| "invalidDate"
	| "invalidTime"
	| "future"
	| "past"
	| "sleepDuration"
	| "timeNeedsDate"
	| "endBeforeStart"
	| "lastDayTooEarly"
	| "longerThanGap"
	| "overlap"
	| "noWeekday"
	| "wrongWord";

/** Why one field cannot be saved. The field words it, with its own label and these figures. */
export class Problem {
	constructor(
		readonly code: ProblemCode,
		readonly figures: Record<string, number> = {},
	) {}
}

export type Problems = Partial<Record<string, Problem>>;

export type Checked<Value> = { value: Value } | { problems: Problems };

type Clean<Fields> = { [Name in keyof Fields]: Exclude<Fields[Name], Problem> };

/** Gives the fields as one value if all were read cleanly, and otherwise every problem under its field's name. */
export function checkAll<Fields extends object>(fields: Fields): Checked<Clean<Fields>> {
	const problems = Object.entries(fields).filter(([, field]) => field instanceof Problem);
	return problems.length > 0 ? { problems: Object.fromEntries(problems) } : { value: fields as Clean<Fields> };
}

/** Goes on to a rule that spans fields, once each of them is clean. */
export function andThen<Value, Next>(checked: Checked<Value>, next: (value: Value) => Checked<Next>): Checked<Next> {
	return "value" in checked ? next(checked.value) : checked;
}

export function refuse(field: string, code: ProblemCode, figures?: Record<string, number>): { problems: Problems } {
	return { problems: { [field]: new Problem(code, figures) } };
}
