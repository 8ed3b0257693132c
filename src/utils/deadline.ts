const DEADLINE_MS = 4000;

/** Fails a call to the system that never answers, so that it cannot hold up what comes after it. */
export function withDeadline<Result>(work: Promise<Result>): Promise<Result> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(() => reject(new Error("The system did not answer")), DEADLINE_MS);
		work.finally(() => clearTimeout(timer)).then(resolve, reject);
	});
}
