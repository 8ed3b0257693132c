import { t } from "@/i18n";
import type { Question } from "@/types/question";

// Alert does nothing in a browser. public/index.html styles this dialog.
export function ask<Id extends string>({ title, message = "", answers }: Question<Id>): Promise<Id | null> {
	const dialog = document.body.appendChild(document.createElement("dialog"));
	const add = (tag: string, textContent: string): HTMLElement =>
		dialog.appendChild(Object.assign(document.createElement(tag), { textContent }));
	dialog.ariaLabel = add("h2", title).textContent;
	add("p", message);
	for (const { id, label } of [...answers, { id: "cancel", label: t("common.cancel") }]) {
		const button = add("button", label);
		button.dataset.testid = id;
		button.onclick = () => dialog.close(id);
	}
	dialog.showModal();
	return new Promise((resolve) => {
		dialog.onclose = () => {
			dialog.remove();
			resolve(answers.find(({ id }) => id === dialog.returnValue)?.id ?? null);
		};
	});
}
