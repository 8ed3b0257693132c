/** Makes a function that runs the jobs handed to it one at a time, in order. A failure does not stop the next. */
export function createQueue(): <Result>(job: () => Promise<Result>) => Promise<Result> {
	let last: Promise<unknown> = Promise.resolve();
	return (job) => {
		const result = last.then(job);
		last = result.catch(() => undefined);
		return result;
	};
}
