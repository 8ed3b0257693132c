import { useEffect } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { hasAny } from "@/utils/changedFields";
import { useRouter } from "./useRouter";

/** The rows that the user has ticked or unticked on Today, each with the list that it then stood in. They stay there. */
export const useHeldRows = create<Partial<Record<string, string>>>(() => ({}));

export const holdInPlace = (id: string, list: string): void => useHeldRows.setState({ [id]: list });

function release(): void {
	if (hasAny(useHeldRows.getState())) useHeldRows.setState({}, true);
}

/** Lets the rows go to their own places once no finger can be over them. */
export function useReleaseOnLeaving(): void {
	const router = useRouter();
	useEffect(() => {
		const leaving = AppState.addEventListener("change", (state) => state === "background" && release());
		const stopListening = router.addListener("blur", release);
		return () => {
			leaving.remove();
			stopListening();
			release();
		};
	}, [router]);
}
