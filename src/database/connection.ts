import {
	defaultDatabaseDirectory,
	deleteDatabaseAsync,
	openDatabaseAsync,
	type SQLiteDatabase,
	type SQLiteStatement,
} from "expo-sqlite";
import { create } from "zustand";
import { createQueue } from "@/utils/queue";
import { storageFailureOf } from "./failures";
import type { Handle, SqlValue } from "./handle";
import { prepareSchema } from "./schema";

const FILE = "organizer.db";

export const DATABASE_FOLDER: string = defaultDatabaseDirectory;

/** The error that showed the file to be damaged. It stands until the whole file has passed a check. */
export const useDamage = create<{ damage?: unknown }>(() => ({}));

// Everything takes turns on one connection, so no statement can land inside another's transaction.
const inTurn = createQueue();
let connection: Handle | undefined;
const CLOSED = new Error("The database is not open");
let refusal: unknown = CLOSED;

function connect(database: SQLiteDatabase): Handle {
	const statements = new Map<string, SQLiteStatement>();
	return {
		exec: (sql) => database.execAsync(sql),
		// Closing also finalizes the statements.
		close: () => database.closeAsync(),
		async rows<Row>(sql: string, params: SqlValue[] = []) {
			const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
			statements.set(sql, statement);
			return (await statement.executeAsync<Row>(params)).getAllAsync();
		},
	};
}

function refuse(error: unknown): void {
	refusal = error;
	if (storageFailureOf(error) === "damaged") useDamage.setState({ damage: error });
}

async function close(): Promise<void> {
	await connection?.close();
	connection = undefined;
}

async function open(isSuspect: boolean): Promise<void> {
	try {
		connection = connect(await openDatabaseAsync(FILE));
		await prepareSchema(connection, isSuspect);
	} catch (error) {
		refuse(error);
		throw error;
	}
	refusal = undefined;
	if (isSuspect || useDamage.getState().damage) useDamage.setState({ damage: undefined });
}

/** Opens and migrates the database, after closing it if this is a retry. A suspect file is checked whole first. */
export function openDatabase(isSuspect = false): Promise<void> {
	return inTurn(async () => {
		await close();
		await open(isSuspect || useDamage.getState().damage !== undefined);
	});
}

/**
 * Deletes the file with its log, and leaves the database closed. Unlike dropping tables, that takes one step, needs no free
 * space, leaves no old page behind and works on a damaged file.
 */
export function eraseDatabase(): Promise<void> {
	return inTurn(async () => {
		await close();
		try {
			await deleteDatabaseAsync(FILE);
		} catch (error) {
			await open(true);
			throw error;
		}
		refusal = CLOSED;
		useDamage.setState({ damage: undefined });
	});
}

export function withConnection<Result>(work: (connection: Handle) => Promise<Result>): Promise<Result> {
	return inTurn(async () => {
		if (refusal || !connection) throw refusal;
		try {
			return await work(connection);
		} catch (error) {
			// Once damage shows, nothing more is written to the file.
			if (storageFailureOf(error)) refuse(error);
			throw error;
		}
	});
}
