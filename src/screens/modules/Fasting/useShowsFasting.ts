import { useQueries } from "@/hooks";
import { useIsTracked } from "@/settings";
import { activeFast } from "./database";

/** Switched off, fasting stays in sight until a running fast is ended or discarded. */
export function useShowsFasting(): boolean {
	const isTracked = useIsTracked("fasting");
	const [running] = useQueries(isTracked ? [] : [activeFast()]);
	return isTracked || Boolean(running);
}
