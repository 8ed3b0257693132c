import { Alert } from "react-native";
import { t } from "@/i18n";
import type { Question } from "@/types/question";

export function askToConfirm({ title, message, action }: Question): Promise<boolean> {
	return new Promise((resolve) => {
		Alert.alert(title, message, [
			{ text: t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
			{ text: action, style: "destructive", onPress: () => resolve(true) },
		]);
	});
}
