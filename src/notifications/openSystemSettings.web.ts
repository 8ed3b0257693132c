import { t } from "@/i18n";

export function openSystemSettings(): void {
	window.alert(t("settings.onlyOnPhone"));
}
