import { useRef } from "react";
import { attempt } from "./writes";

/** Like `attempt`, but a second tap does nothing while the first is being written. */
export function useSingleWrite(): (write: () => Promise<void>) => Promise<void> {
	const isWriting = useRef(false);
	return async (write) => {
		if (isWriting.current) return;
		isWriting.current = true;
		await attempt(write);
		isWriting.current = false;
	};
}
