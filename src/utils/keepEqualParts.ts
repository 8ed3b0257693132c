type Fields = Record<string, unknown>;

const isPlain = (value: unknown): value is Fields => (value as object | null)?.constructor === Object;

/** `after`, with each part that equals its place in `before` taken from there, so that only what changed draws again. */
export function keepEqualParts(before: unknown, after: unknown): unknown {
	if (Array.isArray(before) && Array.isArray(after)) {
		const idOf = (item: unknown, index: number): unknown => (isPlain(item) ? (item.id ?? index) : index);
		const known = new Map(before.map((item, index) => [idOf(item, index), item]));
		const items = after.map((item, index) => keepEqualParts(known.get(idOf(item, index)), item));
		return items.length === before.length && items.every((item, index) => item === before[index]) ? before : items;
	}
	if (!isPlain(before) || !isPlain(after)) return after;
	const fields = Object.entries(after).map(([name, value]) => [name, keepEqualParts(before[name], value)] as const);
	const isSame =
		fields.length === Object.keys(before).length && fields.every(([name, value]) => before[name] === value);
	return isSame ? before : Object.fromEntries(fields);
}
