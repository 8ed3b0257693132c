import { useState } from "react";
import type { Day } from "@/types/time";
import { useToday } from "./clock";

/** A picked day that moves on at midnight only while it stands on today. */
export function usePickedDay(): [Day, (day: Day) => void] {
	const today = useToday();
	const [picked, setPicked] = useState<Day | null>(null);
	if (picked === today) setPicked(null);
	return [picked ?? today, setPicked];
}
