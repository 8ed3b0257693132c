import { useEffect, useState } from "react";
import { useClock, useQuery } from "@/hooks";
import { MINUTE } from "@/utils/timestamps";
import { fastTable } from "./database";
import type { Fast } from "./types";

const RESULT_MS = 10 * MINUTE;

/** The fast that this screen saw running, for a while after it has ended. */
export function useJustEnded(running: Fast | null | undefined): Fast | undefined {
	const [id, setId] = useState("");
	if (running && running.id !== id) setId(running.id);
	const seen = useQuery(fastTable.byId(id));
	const isEnded = Boolean(seen?.end);

	useEffect(() => {
		if (!isEnded) return;
		const shownAt = Date.now();
		return useClock.subscribe(() => Math.abs(Date.now() - shownAt) >= RESULT_MS && setId(""));
	}, [isEnded]);

	return seen?.end ? seen : undefined;
}
