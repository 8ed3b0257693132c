export type Cause = "empty" | "cutOff" | "damaged" | "foreign" | "newer" | "tooLarge" | "full" | "unverified";

/** A failure whose cause the user is told. */
export class Trouble extends Error {
	constructor(readonly reason: Cause) {
		super(reason);
	}
}

export function causeOf(error: unknown): Cause | undefined {
	if (error instanceof Trouble) return error.reason;
	return /disk is full|enough space|No space left/.test(String(error)) ? "full" : undefined;
}
