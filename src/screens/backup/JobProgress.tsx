import { ProgressBar, Stack } from "@/components";
import { t } from "@/i18n";
import { useJobs } from "./jobs";
import type { Job } from "./types";

export default function JobProgress({ job }: { job: Job }) {
	const percent = useJobs(({ running }) => (running?.job === job ? running.percent : undefined));
	if (percent === undefined) return null;
	return (
		<Stack testID="backup-progress">
			<ProgressBar percent={percent} label={t(`backup.${job}.title`)} />
		</Stack>
	);
}
