export type SqlValue = string | number | null;

/** An open database. */
export type Handle = {
	exec: (sql: string) => Promise<void>;
	rows: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
	close: () => Promise<void>;
};

export async function inTransaction<Result>({ exec }: Handle, work: () => Promise<Result>): Promise<Result> {
	await exec("BEGIN");
	try {
		const result = await work();
		await exec("COMMIT");
		return result;
	} catch (error) {
		// On a full disk SQLite has rolled back already, and its complaint about that must not hide the cause.
		await Promise.allSettled([exec("ROLLBACK")]);
		throw error;
	}
}
