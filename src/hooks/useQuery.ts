import { useEffectEvent, useLayoutEffect, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import type { Query } from "@/database";
import { follow, useOutcomes } from "./queryCache";

/** Each query's current result, or undefined until it has loaded. A failed read goes to the error boundary. */
export function useQueries<Result>(queries: Query<Result>[]): (Result | undefined)[] {
	const keys = queries.map(({ key }) => key).join("\n");
	const followAll = useEffectEvent(() => queries.map(follow));
	useLayoutEffect(() => {
		const stops = followAll();
		return () => stops.forEach((stop) => stop());
	}, [keys]);

	const outcomes = useOutcomes(useShallow((all) => queries.map(({ key }) => all[key])));
	return outcomes.map((outcome) => {
		if (outcome && "error" in outcome) throw outcome.error;
		return outcome?.value as Result | undefined;
	});
}

/** One query's result. When the query changes, the last result stays until the next is in, so nothing flickers. */
export function useQuery<Result>(query: Query<Result>): Result | undefined {
	const [result] = useQueries([query]);
	const [last, setLast] = useState(result);
	if (result !== undefined && result !== last) setLast(result);
	return result === undefined ? last : result;
}
