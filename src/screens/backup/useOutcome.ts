import { useEffect, useState } from "react";
import { useJobs, type Outcome } from "./jobs";

/** How the last job ended, for a screen that shows it in place of the toast for as long as it is open. */
export function useOutcome(): Outcome | undefined {
	const [outcome, setOutcome] = useState<Outcome>();
	useEffect(() => {
		useJobs.setState({ show: setOutcome });
		return () => useJobs.setState({ show: undefined });
	}, []);
	return outcome;
}
