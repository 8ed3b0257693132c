export class NewerFormatError extends Error {}

export type StorageFailure = "newer" | "damaged";

/** What an error says about the database file, if anything. expo-sqlite passes on only SQLite's message. */
export function storageFailureOf(error: unknown): StorageFailure | undefined {
	if (error instanceof NewerFormatError) return "newer";
	return /malformed|not a database/.test(String(error)) ? "damaged" : undefined;
}
