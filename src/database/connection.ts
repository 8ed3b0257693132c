import {
	backupDatabaseAsync,
	defaultDatabaseDirectory,
	deleteDatabaseAsync,
	deserializeDatabaseAsync,
	openDatabaseAsync,
	type SQLiteDatabase,
	type SQLiteStatement,
} from "expo-sqlite";
import { create } from "zustand";
import { reportFault } from "@/utils/faults";
import { createQueue } from "@/utils/queue";
import { storageFailureOf } from "./failures";
import type { Handle, SqlValue } from "./handle";
import { liveFile } from "./liveFile";
import { lockFile, prepareSchema } from "./schema";

/** Once a call `hasFailed`, SQLite may be stuck halfway through it, and then accepts later writes without committing them. */
export type Connection = Handle & { database: SQLiteDatabase; hasFailed: () => boolean };

export const DATABASE_FOLDER: string = defaultDatabaseDirectory;

/** The error that showed the file to be damaged. It stands until the whole file has passed a check. */
export const useDamage = create<{ damage?: unknown }>(() => ({}));

// Everything takes turns on one connection, so no statement can land inside another's transaction.
const inTurn = createQueue();
let connection: Connection | undefined;
const CLOSED = new Error("The database is not open");
let refusal: unknown = CLOSED;

function connect(database: SQLiteDatabase): Connection {
	// A statement has one cursor, so two reads with the same SQL take turns on it.
	const statements = new Map<string, { inOrder: ReturnType<typeof createQueue>; prepared?: SQLiteStatement }>();
	let isOpen = true;
	let hasFailed = false;

	function fail(error: unknown): never {
		hasFailed = true;
		throw error;
	}
	return {
		database,
		hasFailed: () => hasFailed,
		exec: (sql) => database.execAsync(sql).catch(fail),
		// Closing also finalizes the statements.
		async close() {
			if (isOpen) await database.closeAsync();
			isOpen = false;
		},
		rows<Row>(sql: string, params: SqlValue[] = []) {
			const statement = statements.get(sql) ?? { inOrder: createQueue() };
			statements.set(sql, statement);
			return statement
				.inOrder(async () => {
					statement.prepared ??= await database.prepareAsync(sql);
					return (await statement.prepared.executeAsync<Row>(params)).getAllAsync();
				})
				.catch(fail);
		},
	};
}

function refuse(error: unknown): void {
	refusal = error;
	if (storageFailureOf(error) === "damaged") useDamage.setState({ damage: error });
}

function startAfresh(): void {
	refusal = CLOSED;
	useDamage.setState({ damage: undefined });
}

async function close(): Promise<void> {
	const closing = connection;
	connection = undefined;
	// Closing writes too, so it fails on a full disk. What was committed is in the log, where the next connection finds it.
	await closing?.close().catch(reportFault);
}

async function connectAnew(): Promise<Connection> {
	await close();
	return (connection = await openApart(liveFile()));
}

async function open(isSuspect: boolean): Promise<void> {
	try {
		await prepareSchema(await connectAnew(), isSuspect);
	} catch (error) {
		refuse(error);
		throw error;
	}
	refusal = undefined;
	if (isSuspect || useDamage.getState().damage) useDamage.setState({ damage: undefined });
}

/** Opens and migrates the database, after closing it if this is a retry. A suspect file is checked whole first. */
export function openDatabase(isSuspect = false): Promise<void> {
	return inTurn(() => open(isSuspect || useDamage.getState().damage !== undefined));
}

export const eraseFile = (name: string): Promise<void> => deleteDatabaseAsync(name);

/**
 * Deletes the file with its log, and leaves the database closed. Unlike dropping tables, that takes one step, needs no free
 * space, leaves no old page behind and works on a damaged file.
 */
export function eraseDatabase(): Promise<void> {
	return inTurn(async () => {
		await close();
		try {
			await eraseFile(liveFile());
		} catch (error) {
			await open(true);
			throw error;
		}
		startAfresh();
	});
}

/** Closes the database for `swapFiles` to put another in its place, and leaves it closed. */
export function replaceDatabase(swapFiles: () => void): Promise<void> {
	return inTurn(async () => {
		await close();
		swapFiles();
		startAfresh();
	});
}

type Work<Result> = (connection: Connection) => Promise<Result>;

// Reads that share a turn must not each make a connection.
const oneAtATime = createQueue();

function cleanConnection(): Promise<Connection> {
	return oneAtATime(async () => {
		if (connection && !connection.hasFailed()) return connection;
		const clean = await connectAnew();
		await prepareSchema(clean, false);
		return clean;
	});
}

async function run<Result>(work: Work<Result>): Promise<Result> {
	if (refusal) throw refusal;
	try {
		return await work(await cleanConnection());
	} catch (error) {
		// Once damage shows, nothing more is written to the file.
		if (storageFailureOf(error)) refuse(error);
		throw error;
	}
}

export function withConnection<Result>(work: Work<Result>): Promise<Result> {
	return inTurn(() => run(work));
}

/** As `withConnection`, but a file that the app could not take into use is given too, just as it is. */
export function withLiveFile<Result>(work: Work<Result>): Promise<Result> {
	return inTurn(async () => {
		if (!refusal) return run(work);
		const unprepared = await connectAnew();
		await lockFile(unprepared);
		return work(unprepared);
	});
}

/** Reads share a turn, so a screen waits for its slowest read and not for their sum. */
export function withReader<Result>(work: Work<Result>): Promise<Result> {
	return inTurn.sharing(() => run(work));
}

/** Resolves once a read would start at once: the database has opened, and the writes asked for so far are done. */
export function untilReadable(): Promise<void> {
	return inTurn.sharing(async () => {});
}

/** A connection outside the queue, so its damage is never taken for the live file's. It is in memory unless it has a name. */
export async function openApart(source: string | Uint8Array = ":memory:"): Promise<Connection> {
	const options = { useNewConnection: true };
	return connect(
		await (typeof source === "string" ? openDatabaseAsync(source, options) : deserializeDatabaseAsync(source, options)),
	);
}

/** Copies a database page by page into memory, as `schema` of `target`, so that SQL can read both. */
export async function attach(source: Connection, target: Connection, schema: string): Promise<void> {
	await target.exec(`ATTACH ':memory:' AS ${schema}`);
	await backupDatabaseAsync({
		sourceDatabase: source.database,
		destDatabase: target.database,
		destDatabaseName: schema,
	});
}
