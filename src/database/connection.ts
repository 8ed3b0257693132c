import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from "expo-sqlite";
import { createQueue } from "@/utils/queue";
import { storageFailureOf } from "./failures";
import { prepareSchema, type Handle } from "./schema";

export type SqlValue = string | number | null;

type Connection = Omit<Handle, "rows"> & {
	rows: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
	close: () => Promise<void>;
};

export const DATABASE_FOLDER: string = defaultDatabaseDirectory;

// Everything takes turns on one connection, so no statement can land inside another's transaction.
const inTurn = createQueue();
let connection: Connection | undefined;
let refusal: unknown = new Error("The database is not open");

function connect(database: SQLiteDatabase): Connection {
	const statements = new Map<string, SQLiteStatement>();
	return {
		exec: (sql) => database.execAsync(sql),
		transaction: (work) => database.withTransactionAsync(work),
		// Closing also finalizes the statements.
		close: () => database.closeAsync(),
		async rows<Row>(sql: string, params: SqlValue[] = []) {
			const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
			statements.set(sql, statement);
			return (await statement.executeAsync<Row>(params)).getAllAsync();
		},
	};
}

/** Opens and migrates the database, after closing it if this is a retry. */
export function openDatabase(): Promise<void> {
	return inTurn(async () => {
		const previous = connection;
		connection = undefined;
		await previous?.close();
		connection = connect(await openDatabaseAsync("organizer.db"));
		try {
			await prepareSchema(connection);
			refusal = undefined;
		} catch (error) {
			refusal = error;
			throw error;
		}
	});
}

export function withConnection<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
	return inTurn(async () => {
		if (refusal || !connection) throw refusal;
		try {
			return await work(connection);
		} catch (error) {
			// Once damage shows, nothing more is written to the file.
			if (storageFailureOf(error)) refusal = error;
			throw error;
		}
	});
}
