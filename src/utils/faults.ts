/** Every caught error comes here. It shows as a red box in development, fails the tests, and never leaves the phone. */
export function reportFault(error: unknown): void {
	console.error(error);
}

/** For work that nothing waits for. */
export function inBackground(work: Promise<unknown>): void {
	work.catch(reportFault);
}
