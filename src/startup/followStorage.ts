import { onCommit, reloadChanged, useDamage } from "@/database";
import { remember } from "@/settings";
import { followCheckIn } from "./followCheckIn";
import { followRoutine } from "./routine";

/** Keeps the screens' reads in step with the database, until the returned function is called. */
export function followStorage(): () => void {
	const stops = [
		onCommit(reloadChanged),
		followRoutine(),
		followCheckIn(),
		// The next launch must not write to a file that was found damaged either.
		useDamage.subscribe(({ damage }) => void remember("isDamaged", damage ? "yes" : null)),
	];
	return () => stops.forEach((stop) => stop());
}
