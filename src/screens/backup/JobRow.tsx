import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText, Icon, ListRow, useInSight, type IconName } from "@/components";
import { t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import JobProgress from "./JobProgress";
import { useJobs, type JobReport } from "./jobs";
import type { Job } from "./types";

type Props = {
	job: Job;
	icon: IconName;
	hint: string;
	report: JobReport | undefined;
	onPress: () => Promise<void>;
	testID: string;
	children?: ReactNode;
};

/** The row that starts a job, shows its progress, and has its report beneath. */
export default function JobRow({ job, icon, hint, report, children, ...touch }: Props) {
	const sheet = useSheet();
	const [outcome, bringIntoSight] = useInSight();
	const running = useJobs((jobs) => jobs.running?.job);
	return (
		<>
			<ListRow
				title={t(`backup.${job}.title`)}
				detail={hint}
				leading={<Icon name={icon} />}
				aria-busy={running === job}
				disabled={running !== undefined && running !== job}
				{...touch}
			>
				{children}
				<JobProgress job={job} />
			</ListRow>
			{report?.job === job && (
				<View ref={outcome} onLayout={bringIntoSight} role="alert" style={sheet.report} testID="backup-outcome">
					<Icon
						name={report.hasFailed ? "alert-circle" : "checkmark-circle"}
						tone={report.hasFailed ? "danger" : "accent"}
					/>
					<AppText kind="secondary" style={sheet.message}>
						{report.message}
					</AppText>
				</View>
			)}
		</>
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
