import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { useScheduleStatus } from "@/notifications";
import AppText from "./AppText";
import Icon from "./Icon";
import Stack from "./Stack";

type Props = { id: string; testID?: string };

/** Why a record that wants a notification will not get it. While all is well it draws nothing. */
export default function ScheduleWarning({ id, testID = "schedule-warning" }: Props) {
	const trouble = useScheduleStatus(({ permission, troubles }) =>
		permission === "denied" ? permission : troubles[id],
	);
	if (!trouble) return null;
	return (
		<Stack row gap="rows" testID={testID}>
			<Icon name="warning" size={16} tone="danger" />
			<AppText kind="metaLine" tone="danger" style={sheet.reason}>
				{t(`notifications.troubles.${trouble}`)}
			</AppText>
		</Stack>
	);
}

const sheet = StyleSheet.create({
	reason: { flexShrink: 1 },
});
