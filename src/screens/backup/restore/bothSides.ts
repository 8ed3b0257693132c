import { readList, type Joining, type Scope, type Table } from "@/database";
import type { Handle, SqlValue } from "@/database/handle";
import { onBothSides, type Copies, type Stamped } from "@/utils/copies";

type Fields = { name: string; fields: string[] };

const SCHEMAS = { ours: { own: "main", other: "backup" }, theirs: { own: "backup", other: "main" } };

export const IN_LIST = "IN (SELECT value FROM json_each(?))";

/** Holds if `row` and `copy` have the same contents. */
export const isSameRow = ({ fields }: Fields): string =>
	`(${fields.map((field) => `row.${field}`)}) IS (${fields.map((field) => `copy.${field}`)})`;

const TWIN_IDS = ["main", "backup"]
	.map((schema) => `SELECT oneId FROM ${schema}.twins UNION SELECT otherId FROM ${schema}.twins`)
	.join(" UNION ");

function scopeOf(table: Fields, { own, other }: Pick<Scope, "own" | "other">): Scope {
	const { name } = table;
	const differsFrom = (schema: string): string =>
		`NOT EXISTS (SELECT 1 FROM ${schema}.${name} AS copy WHERE copy.id = row.id AND ${isSameRow(table)})`;

	function contested(place?: string): string {
		const hasRival = place
			? `OR ${place} IN (SELECT ${place} FROM ${other}.${name} AS row WHERE ${differsFrom(own)})`
			: "";
		return `((id IN (SELECT id FROM ${other}.${name}) OR id IN (${TWIN_IDS}) ${hasRival}) AND ${differsFrom(other)})`;
	}
	return { own, other, contested };
}

/** Reads from the phone, in `main`, and from the backup that is attached to it. */
export function readersOf(handle: Handle): Pick<Joining, "list" | "read"> {
	const list: Joining["list"] = async (item, from, ...params) => ({
		ours: await readList(handle, item, from(SCHEMAS.ours), params),
		theirs: await readList(handle, item, from(SCHEMAS.theirs), params),
	});

	async function read<Item>(
		table: Table<Item>,
		where: (scope: Scope) => string = () => "true",
		...params: SqlValue[]
	): Promise<Copies<Item>> {
		const { name, fields } = table;
		const ids = await list<string>(
			"id",
			(scope) => `${scope.own}.${name} AS row WHERE ${where(scopeOf(table, scope))}`,
			...params,
		);
		const found = await list<Record<string, unknown>>(
			`json_object(${[...fields, "changedAt"].map((field) => `'${field}', ${field}`)})`,
			({ own }) => `(SELECT * FROM ${own}.${name} WHERE id ${IN_LIST} ORDER BY rowid)`,
			JSON.stringify([...ids.ours, ...ids.theirs]),
		);
		return onBothSides(found, (side) => side.map((row) => table.toItem(row) as Stamped<Item>));
	}

	return { list, read };
}
