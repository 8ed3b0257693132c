import * as fc from "fast-check";

fc.configureGlobal({ seed: 20270106, numRuns: 200 });

export { fc };

export const holdsFor = (...parts) => fc.assert(fc.property(...parts));

/** The value of a clean check, or each problem's code under its field. */
export const outcome = (checked) =>
	checked.value ?? Object.fromEntries(Object.entries(checked.problems).map(([field, { code }]) => [field, code]));

/** For runs of many steps on a database. Shrinking one takes minutes, so it is done only when `SHRINK` is set. */
export const longRuns = (count) => ({ numRuns: Number(process.env.RUNS ?? count), endOnFailure: !process.env.SHRINK });
