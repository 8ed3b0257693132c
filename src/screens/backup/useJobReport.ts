import { useEffect, useState } from "react";
import { useJobs, type JobReport } from "./jobs";

/** How the last job ended, for a screen that shows it in place of the toast for as long as it is open. */
export function useJobReport(): JobReport | undefined {
	const [report, setReport] = useState<JobReport>();
	useEffect(() => {
		useJobs.setState({ show: setReport });
		return () => useJobs.setState({ show: undefined });
	}, []);
	return report;
}
