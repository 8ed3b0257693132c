import { commit, type Change, type Table } from "@/database";
import { t } from "@/i18n";
import { reportFault } from "@/utils/faults";
import { askToDelete } from "./askToConfirm";
import { showToast, type Toast } from "./toasts";

/** Every write that the user asks for goes through here: a failure shows the toast and gives false. */
export async function attempt(write: () => Promise<unknown>): Promise<boolean> {
	try {
		return (await write()) !== false;
	} catch (error) {
		reportFault(error);
		showToast({ about: "failure", message: t("common.saveFailed") });
		return false;
	}
}

/** Shows a toast with Undo before its other actions. */
export function offerUndo(toast: Toast, undo: () => Promise<unknown>): void {
	// An Undo that fails is offered again, since it may be the only way back to a deleted record.
	const run = async (): Promise<unknown> => (await attempt(undo)) || offerUndo(toast, undo);
	showToast({ ...toast, actions: [{ label: t("common.undo"), testID: "undo", run }, ...(toast.actions ?? [])] });
}

/** Saves a record from a single tap, then offers to take it back. */
export async function addWithUndo<Item extends { id: string }>(
	table: Table<Item>,
	item: Item,
	toast: Toast,
): Promise<void> {
	await commit(table.put(item));
	offerUndo({ about: item.id, ...toast }, () => commit(table.remove(item.id)));
}

/** Deletes a record at once, then offers to restore it as it was stored at that moment. */
export async function removeWithUndo<Item extends { id: string }>(
	table: Table<Item>,
	id: string,
	message: string,
	restore: (item: Item) => Promise<void> = (item) => commit(table.put(item)),
): Promise<void> {
	const removed = await commit(async () => ({ result: await table.byId(id).load(), changes: table.remove(id) }));
	if (removed) offerUndo({ about: id, message }, () => restore(removed));
}

/** Deletes for good, after asking. Resolves to false if the user calls it off. */
export async function removeIfConfirmed(title: string, changes: Change | Change[]): Promise<void | false> {
	const isConfirmed = await askToDelete(title, t("common.noWayBack"));
	return isConfirmed && commit(changes);
}

/** Says which day, week or list a record went to. */
export function tellPlace(place: string): void {
	showToast({ about: "place", message: t("form.savedIn", { place }) });
}

export function tellOfPassedAlert(): void {
	showToast({ about: "passedAlert", message: t("alertChoice.passed") });
}
