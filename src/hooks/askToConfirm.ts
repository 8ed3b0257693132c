import { t } from "@/i18n";
import { ask } from "./ask";

/** `action` labels the button that goes ahead. */
type Confirmation = { title: string; message: string; action: string };

/** Asked before something that cannot be taken back. */
export async function askToConfirm({ action, ...wording }: Confirmation): Promise<boolean> {
	return (await ask({ ...wording, answers: [{ id: "confirm", label: action, isDestructive: true }] })) !== null;
}

export function askToDelete(title: string, message: string): Promise<boolean> {
	return askToConfirm({ title, message, action: t("common.delete") });
}
