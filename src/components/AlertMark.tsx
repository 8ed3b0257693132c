import { t } from "@/i18n";
import Icon from "./Icon";
import Stack from "./Stack";

/** The bell on a task or an event that has an alert. */
export default function AlertMark({ testID }: { testID: string }) {
	return (
		<Stack role="img" accessibilityLabel={t("alertChoice.title")} testID={testID}>
			<Icon name="notifications-outline" size={16} tone="muted" />
		</Stack>
	);
}
