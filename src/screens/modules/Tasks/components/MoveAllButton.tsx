import { ActionButton } from "@/components";
import { t } from "@/i18n";
import { moveWithUndo } from "../actions";

export default function MoveAllButton() {
	return (
		<ActionButton
			look="bare"
			label={t("tasks.moveToToday")}
			accessibilityHint={t("tasks.moveAllHint")}
			onPress={() => moveWithUndo()}
			testID="move-all-to-today"
		/>
	);
}
