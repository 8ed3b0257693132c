export class NewerFormatError extends Error {}

export class DamagedError extends Error {}

export class OrphanError extends Error {}

export type StorageFailure = "newer" | "damaged";

const DAMAGE = /image is malformed|malformed database schema|not a database/;

/** What an error says about the database file, if anything. expo-sqlite passes on only SQLite's message. */
export function storageFailureOf(error: unknown): StorageFailure | undefined {
	if (error instanceof NewerFormatError) return "newer";
	return error instanceof DamagedError || DAMAGE.test(String(error)) ? "damaged" : undefined;
}
