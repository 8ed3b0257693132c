/** SQL that holds if the app can read a column's value, which is not null. It never fails, whatever the value is. */
export type Shape = (column: string) => string;

const DIGITS = "[0-9][0-9]";

export const DAY: Shape = (column) =>
	`(${column} BETWEEN '1899' AND '4000' AND ${column} IS date(${column}, '+0 days'))`;

export const TIME: Shape = (column) => `(${column} GLOB '[0-2][0-9]:[0-5][0-9]' AND ${column} < '24')`;

export const TIMESTAMP: Shape = (column) =>
	`(${DAY(`substr(${column}, 1, 10)`)} AND ${column} GLOB '??????????T${DIGITS}:${DIGITS}*[0-9Z]'
		AND substr(${column}, 12, 2) < '24' AND ${column} NOT GLOB '*[^-0-9T:.+Z]*' AND julianday(${column}) NOTNULL)`;

/** `isWhole` is asked only of well-formed JSON. */
export const json =
	(isWhole: Shape): Shape =>
	(column) =>
		`CASE WHEN json_valid(${column}) THEN ${isWhole(column)} END`;

function holding(container: "array" | "object", type: "text" | "integer" | "object", isItem: Shape): Shape {
	// Without its schema, the name could be taken by a view in the file that is being read.
	const items = (column: string): string => `main.json_each(${column})`;
	return json(
		(column) => `json_type(${column}) = '${container}'
			AND NOT EXISTS (SELECT 1 FROM ${items(column)} AS item WHERE CASE WHEN item.type = '${type}' THEN ${isItem("item.value")} END IS NOT 1)`,
	);
}

export const objectList = (isItem: Shape): Shape => holding("array", "object", isItem);

export const TEXT_LIST = holding("array", "text", () => "1");
export const DAY_LIST = holding("array", "text", DAY);
export const WEEKDAY_LIST = holding("array", "integer", (item) => `${item} BETWEEN 1 AND 7`);
export const TIMES_BY_DAY = holding("object", "text", TIME);
