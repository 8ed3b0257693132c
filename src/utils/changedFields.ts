/** The fields that differ from those of the copy that they were edited `from`. */
export function changedFields<Item extends object>(fields: Partial<Item>, from: Item): Partial<Item> {
	const isChanged = ([name, value]: [string, unknown]): boolean =>
		value !== from[name as keyof Item] && JSON.stringify(value) !== JSON.stringify(from[name as keyof Item]);
	return Object.fromEntries(Object.entries(fields).filter(isChanged)) as Partial<Item>;
}

export const hasAny = (fields: object): boolean => Object.keys(fields).length > 0;
