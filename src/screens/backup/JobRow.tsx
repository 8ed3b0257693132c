import type { ReactNode } from "react";
import { Icon, ListRow, type IconName } from "@/components";
import { t } from "@/i18n";
import JobOutcome from "./JobOutcome";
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
			<JobOutcome job={job} report={report} />
		</>
	);
}
