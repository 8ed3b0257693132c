import { use, useCallback, useEffectEvent, useLayoutEffect, useState, useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";
import { follow, useQueryResults, type Query } from "@/database";
import { ScreenGate } from "./redrawGate";

type QueryResults = ReturnType<typeof useQueryResults.getState>;

/** Each query's own current result, or undefined until it has loaded. A failed read raises the app's notice. */
export function useQueries<Result>(queries: Query<Result>[]): (Result | undefined)[] {
	const keys = queries.map(({ key }) => key).join("\n");
	const followAll = useEffectEvent(() => queries.map(follow));
	useLayoutEffect(() => {
		const stops = followAll();
		return () => stops.forEach((stop) => stop());
	}, [keys]);

	const gate = use(ScreenGate);
	const subscribe = useCallback((redraw: () => void) => useQueryResults.subscribe(() => gate.pass(redraw)), [gate]);
	const pick = useShallow((all: QueryResults) => queries.map(({ key }) => all[key]?.value as Result | undefined));
	return useSyncExternalStore(subscribe, () => pick(useQueryResults.getState()));
}

/** One query's result. It is never that of other arguments: until its own has loaded, it is undefined. */
export function useQuery<Result>(query: Query<Result>): Result | undefined {
	return useQueries([query])[0];
}

/**
 * For stepping from one subject to the next without a blank frame: the last subject whose result has loaded, with that
 * result. The heading is drawn from the subject given back, so the two always belong together.
 */
export function useLoaded<Subject extends string | number, Result>(
	wanted: Subject,
	queryOf: (subject: Subject) => Query<Result>,
): [Subject, Result | undefined] {
	const [shown, setShown] = useState(wanted);
	const [next, held] = useQueries([queryOf(wanted), queryOf(shown)]);
	if (next !== undefined && shown !== wanted) setShown(wanted);
	return next === undefined && held !== undefined ? [shown, held] : [wanted, next];
}
