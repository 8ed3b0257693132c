import { ActionButton } from "@/components";
import { t } from "@/i18n";
import { moveAllToToday } from "../actions";

export default function MoveAllButton() {
	return (
		<ActionButton
			look="bare"
			label={t("tasks.moveToToday")}
			accessibilityHint={t("tasks.moveAllHint")}
			onPress={moveAllToToday}
			testID="move-all-to-today"
		/>
	);
}
