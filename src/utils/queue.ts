type Job<Result> = () => Promise<Result>;

type Queue = {
	<Result>(job: Job<Result>): Promise<Result>;
	/** Waits for the ordinary jobs before it and holds up those after it, but runs beside its neighbours of this kind. */
	sharing: <Result>(job: Job<Result>) => Promise<Result>;
};

const ignore = (): void => {};

/** Makes a function that runs the jobs handed to it one at a time, in order. A failure does not stop the next. */
export function createQueue(): Queue {
	let everything = Promise.resolve();
	let lastAlone = everything;

	function alone<Result>(job: Job<Result>): Promise<Result> {
		const result = everything.then(job);
		everything = lastAlone = result.then(ignore, ignore);
		return result;
	}

	function sharing<Result>(job: Job<Result>): Promise<Result> {
		const result = lastAlone.then(job);
		everything = Promise.allSettled([everything, result]).then(ignore);
		return result;
	}

	return Object.assign(alone, { sharing });
}
