import { useEffect, useEffectEvent, useState } from "react";
import { reportFault } from "@/utils/faults";
import type { Checked, Problem, Problems } from "@/utils/problems";

const NONE: Problems = {};

type Refusal<Draft> = {
	/** From the last refused save, under the fields' names. */
	refused: Problems;
	refuse: (problems: Problems) => void;
	problemOf: (name: keyof Draft & string) => Problem | undefined;
};

/** A refused save's messages. Each goes once its field is changed, or another field has cured it. */
export function useRefusal<Draft extends object>(
	draft: Draft,
	check: () => Checked<unknown> | Promise<Checked<unknown>>,
): Refusal<Draft> {
	const [refusal, setRefusal] = useState<{ draft: Draft; problems: Problems }>();
	const [standing, setStanding] = useState<Problems>({});

	const checkAgain = useEffectEvent(async () => check());
	const contents = refusal && JSON.stringify(draft);
	useEffect(() => {
		if (contents === undefined) return;
		let isCurrent = true;
		checkAgain().then(
			(checked) => isCurrent && setStanding("problems" in checked ? checked.problems : {}),
			reportFault,
		);
		return () => void (isCurrent = false);
	}, [contents]);

	return {
		refused: refusal?.problems ?? NONE,
		refuse(problems) {
			setRefusal({ draft, problems });
			setStanding(problems);
		},
		problemOf: (name) =>
			refusal?.problems[name] && JSON.stringify(draft[name]) === JSON.stringify(refusal.draft[name])
				? standing[name]
				: undefined,
	};
}
