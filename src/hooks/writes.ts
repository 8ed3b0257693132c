import { commit, type Change, type Table } from "@/database";
import { t } from "@/i18n";
import { askToConfirm } from "./askToConfirm";
import { showToast, type ToastAction } from "./toasts";

/** Every write that the user asks for goes through here: a failure shows the toast and gives false. */
export async function attempt(write: () => Promise<unknown>): Promise<boolean> {
	try {
		return (await write()) !== false;
	} catch {
		showToast({ key: "failure", message: t("common.saveFailed") });
		return false;
	}
}

function offerUndo(key: string, message: string, write: () => Promise<void>, actions: ToastAction[] = []): void {
	// An Undo that fails is offered again, since it may be the only way back to a deleted record.
	const run = async (): Promise<unknown> => (await attempt(write)) || showToast({ ...toast });
	const toast = { key, message, actions: [{ label: t("common.undo"), testID: "undo", run }, ...actions] };
	showToast(toast);
}

/** Saves a record from a single tap, then offers to take it back. */
export async function addWithUndo<Item extends { id: string }>(
	table: Table<Item>,
	item: Item,
	message: string,
	...actions: ToastAction[]
): Promise<void> {
	await commit(table.put(item));
	offerUndo("added", message, () => commit(table.remove(item.id)), actions);
}

/** Deletes a record at once, then offers to restore the very same one. */
export async function removeWithUndo<Item extends { id: string }>(
	table: Table<Item>,
	item: Item,
	message: string,
	remove: () => Promise<void> = () => commit(table.remove(item.id)),
): Promise<void> {
	await remove();
	offerUndo(item.id, message, () => commit(table.put(item)));
}

/** Deletes for good, after asking. Resolves to false if the user calls it off. */
export async function removeIfConfirmed(title: string, ...changes: Change[]): Promise<void | false> {
	const isConfirmed = await askToConfirm({ title, message: t("common.noWayBack"), action: t("common.delete") });
	return isConfirmed && commit(...changes);
}
