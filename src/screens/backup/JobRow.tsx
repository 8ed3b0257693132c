import type { ReactNode } from "react";
import { AppText, Icon, ListRow, Stack, type IconName } from "@/components";
import { t } from "@/i18n";
import { RADIUS, SPACE, themedSheet } from "@/theme";
import JobProgress from "./JobProgress";
import { useJobs, type Outcome } from "./jobs";
import type { Job } from "./types";

type Props = {
	job: Job;
	icon: IconName;
	hint: string;
	outcome: Outcome | undefined;
	onPress: () => Promise<void>;
	testID: string;
	children?: ReactNode;
};

/** The row that starts a job, shows its progress, and has its outcome beneath. */
export default function JobRow({ job, icon, hint, outcome, children, ...touch }: Props) {
	const sheet = useSheet();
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
			{outcome?.job === job && (
				<Stack row gap="snug" role="alert" style={sheet.outcome} testID="backup-outcome">
					<Icon
						name={outcome.hasFailed ? "alert-circle" : "checkmark-circle"}
						tone={outcome.hasFailed ? "danger" : "accent"}
					/>
					<AppText kind="secondary" style={sheet.message}>
						{outcome.message}
					</AppText>
				</Stack>
			)}
		</>
	);
}

const useSheet = themedSheet((colors) => ({
	outcome: {
		alignItems: "flex-start",
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.snug,
		borderRadius: RADIUS.control,
		backgroundColor: colors.tint,
	},
	message: { flex: 1 },
}));
