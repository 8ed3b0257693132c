import { commit, type Dated, type Table } from "@/database";
import { t } from "@/i18n";
import { offerUndo } from "./writes";

type Save<Entry> = (entry: Entry, from?: Entry) => Promise<void>;

/**
 * Saves to a table that holds one entry a day. An entry that has to make way is named by `show` in a toast with Undo,
 * also when it is an Undo that pushes it out.
 */
export function oneADay<Entry extends Dated>(table: Table<Entry>, show: (entry: Entry) => string): Save<Entry> {
	async function place(arriving: Entry[], leaving: Entry[], from?: Entry): Promise<void> {
		const before = new Map<string, Entry>();
		await commit(async () => {
			const found = await Promise.all([
				...arriving.map(({ id, date }) => table.select("WHERE id = ? OR date = ?", id, date)),
				...leaving.map(({ id }) => table.select("WHERE id = ?", id)),
			]);
			for (const entry of found.flat()) before.set(entry.id, entry);
			const cleared = [...before.keys()].filter((id) => id !== from?.id);
			return [...cleared.map(table.remove), ...arriving.map((entry) => table.put(entry, from))];
		});

		const replaced = [...before.values()].filter(({ id }) => ![...arriving, ...leaving].some((own) => own.id === id));
		const [successor] = arriving.filter(({ date }) => replaced.some((entry) => entry.date === date));
		if (!successor) return;
		const message = t("entries.replaced", { before: replaced.map(show).join(", "), after: show(successor) });
		offerUndo({ about: successor.id, message }, () => place([...before.values()], arriving));
	}

	return (entry, from) => place([entry], [], from);
}
