export type Cause =
	| "empty"
	| "cutOff"
	| "damaged"
	| "foreign"
	| "newer"
	| "tooLarge"
	| "full"
	| "unverified"
	| "notUtf8"
	| "noMoods"
	| "noMoodsThen"
	| "tooManyMoods";

/** A failure whose cause the user is told. */
export class Trouble extends Error {
	constructor(
		readonly reason: Cause,
		readonly figures?: Record<string, number>,
	) {
		super(reason);
	}
}

export function causeOf(error: unknown): Cause | undefined {
	if (error instanceof Trouble) return error.reason;
	return /disk is full|enough space|No space left/.test(String(error)) ? "full" : undefined;
}

export type SizeLimit = { megabytes: number; cause: Cause };

export function refuseSize(size: number, { megabytes, cause }: SizeLimit): void {
	if (size === 0) throw new Trouble("empty");
	if (size > megabytes * 1e6) throw new Trouble(cause, { megabytes });
}
