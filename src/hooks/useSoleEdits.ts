import { useEffect, useEffectEvent, useState } from "react";

type Editor = { edits: object; close: () => void };

const editors = new Map<string, Editor>();

export const hasOpenEditor = (record: string): boolean => editors.has(record);

/**
 * A form's edits. A record has one editor, so a later one takes over the edits of the earlier and closes it.
 * Moving the earlier screen up the stack instead would leave iOS showing a frozen picture of the one that it passed.
 */
export function useSoleEdits<Edits extends object>(
	record: string | undefined,
	first: Edits,
	close: () => void,
): [Edits, (edits: Edits) => void] {
	const [edits, setEdits] = useState(() =>
		record === undefined ? first : ((editors.get(record)?.edits as Edits | undefined) ?? first),
	);
	const closeOwn = useEffectEvent(close);

	useEffect(() => {
		if (record === undefined) return;
		const own = { edits, close: () => closeOwn() };
		editors.get(record)?.close();
		editors.set(record, own);
		return () => void (editors.get(record) === own && editors.delete(record));
	}, [record, edits]);

	return [edits, setEdits];
}
