import { useCallback, useState } from "react";
import { newId } from "@/database";
import type { Day, Timestamp } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";
import { useToday } from "./clock";

/** What a new record starts from. `day` is the one that the form was opened from, which moves on if that was today. */
export type Opening = { now: Timestamp; id: string; day: Day };

type Following = {
	opening: Opening;
	/** The day that the screen behind shows by now. */
	dayBehind: Day;
	/** Takes the opening to the present. */
	moveOn: () => void;
};

export function useOpening(openedOn: Day | undefined): Following {
	const today = useToday();
	const [{ id, pickedDay }] = useState(() => ({ id: newId(), pickedDay: openedOn === today ? undefined : openedOn }));
	const [now, setNow] = useState(stampNow);
	const moveOn = useCallback(() => setNow(stampNow()), []);

	return { opening: { now, id, day: pickedDay ?? dayOf(now) }, dayBehind: pickedDay ?? today, moveOn };
}
