import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createDraftKeeper, type DraftKeeper } from "./draftKeeper";

/** A form's draft keeper, which writes at once when the form is left or the app goes to the background. */
export function useDraftKeeper(id: string): DraftKeeper {
	const [keeper] = useState(() => createDraftKeeper(id));

	useEffect(() => {
		const release = keeper.hold();
		// "inactive" counts too: it is all that an app gets before it is closed from the app switcher.
		const leaving = AppState.addEventListener("change", (state) => void (state !== "active" && keeper.flush()));
		return () => {
			leaving.remove();
			release();
		};
	}, [keeper]);

	return keeper;
}
