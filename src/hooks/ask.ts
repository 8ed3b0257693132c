import { Alert } from "react-native";
import { t } from "@/i18n";
import type { Question } from "@/types/question";

/** Resolves to the chosen answer's id, or to null on Cancel. */
export function ask<Id extends string>({ title, message, answers }: Question<Id>): Promise<Id | null> {
	return new Promise((resolve) => {
		Alert.alert(title, message, [
			{ text: t("common.cancel"), style: "cancel", onPress: () => resolve(null) },
			...answers.map(({ id, label, isDestructive }) => ({
				id,
				text: label,
				style: isDestructive ? ("destructive" as const) : ("default" as const),
				onPress: () => resolve(id),
			})),
		]);
	});
}
