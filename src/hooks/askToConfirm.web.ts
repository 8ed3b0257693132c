import { t } from "@/i18n";
import type { Question } from "@/types/question";

// Alert does nothing in a browser. public/index.html styles this dialog.
export function askToConfirm({ title, message, action }: Question): Promise<boolean> {
	const dialog = document.body.appendChild(document.createElement("dialog"));
	const add = (tag: string, textContent: string): HTMLElement =>
		dialog.appendChild(Object.assign(document.createElement(tag), { textContent }));
	dialog.ariaLabel = add("h2", title).textContent;
	add("p", message);
	for (const [answer, label] of Object.entries({ cancel: t("common.cancel"), confirm: action })) {
		const button = add("button", label);
		button.dataset.testid = answer;
		button.onclick = () => dialog.close(answer);
	}
	dialog.showModal();
	return new Promise((resolve) => {
		dialog.onclose = () => {
			dialog.remove();
			resolve(dialog.returnValue === "confirm");
		};
	});
}
