import { View } from "react-native";
import { AppText, Icon, useInSight } from "@/components";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import type { JobReport } from "./jobs";
import type { Job } from "./types";

/** How a job ended, if that was this one. It scrolls itself into sight. */
export default function JobOutcome({ job, report }: { job: Job; report: JobReport | undefined }) {
	const sheet = useSheet();
	const [outcome, bringIntoSight] = useInSight();
	if (report?.job !== job) return null;

	const { message, hasFailed } = report;
	return (
		<View ref={outcome} onLayout={bringIntoSight} role="alert" style={sheet.report} testID="backup-outcome">
			<Icon name={hasFailed ? "alert-circle" : "checkmark-circle"} tone={hasFailed ? "danger" : "accent"} />
			<AppText kind="secondary" style={sheet.message}>
				{message}
			</AppText>
		</View>
	);
}

const useSheet = themedSheet((colors) => ({
	report: {
		flexDirection: "row",
		gap: SPACE.snug,
		alignItems: "flex-start",
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.snug,
		borderRadius: RADIUS.control,
		backgroundColor: colors.tint,
	},
	message: { flex: 1 },
}));
