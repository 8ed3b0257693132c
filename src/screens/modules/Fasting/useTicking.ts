import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useClock } from "@/hooks";
import type { Instant } from "@/types/time";

/** The time, read anew each second while this screen is the one in sight. */
export function useTicking(): Instant {
	const [now, setNow] = useState(Date.now);
	useFocusEffect(
		useCallback(() => {
			const tick = (): void => setNow(Date.now());
			tick();
			const timer = setInterval(tick, 1000);
			// iOS stops timers in the background, so a return to the foreground ticks at once.
			const stopFollowing = useClock.subscribe(tick);
			return () => {
				clearInterval(timer);
				stopFollowing();
			};
		}, []),
	);
	return now;
}
