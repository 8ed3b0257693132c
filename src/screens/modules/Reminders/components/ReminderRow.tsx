import { StyleSheet } from "react-native";
import { IconRow, RowWords, ScheduleWarning } from "@/components";
import { useRouter } from "@/hooks";
import { SPACE } from "@/theme";
import type { Reminder } from "../types";

/** One that `isSilent` is off or past: it needs no notification, so it gets no warning. */
type Props = { reminder: Reminder; detail: string; isSilent?: boolean; isBrief?: boolean; testID: string };

/** A reminder that has nothing to tick today. */
export default function ReminderRow({ reminder: { id, title }, detail, isSilent, isBrief, testID }: Props) {
	const router = useRouter();
	return (
		<IconRow
			icon={isSilent ? "notifications-off-outline" : "notifications-outline"}
			isMuted={isSilent}
			onPress={() => router.navigate("ReminderEditor", { id })}
			style={!isBrief && sheet.roomy}
			testID={testID}
		>
			<RowWords title={title} detail={detail} isBrief={isBrief} />
			{!isSilent && <ScheduleWarning id={id} testID="reminder-warning" />}
		</IconRow>
	);
}

const sheet = StyleSheet.create({
	roomy: { paddingVertical: SPACE.hair },
});
