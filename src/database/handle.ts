export type SqlValue = string | number | null;

/** An open database. */
export type Handle = {
	exec: (sql: string) => Promise<void>;
	rows: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
	close: () => Promise<void>;
};

export async function inTransaction({ exec }: Handle, work: () => Promise<void>): Promise<void> {
	await exec("BEGIN");
	try {
		await work();
		await exec("COMMIT");
	} catch (error) {
		// On a full disk SQLite has rolled back already, and its complaint about that must not hide the cause.
		await Promise.allSettled([exec("ROLLBACK")]);
		throw error;
	}
}
