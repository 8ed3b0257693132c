import { useNavigationState, useRoute } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { feelReached } from "@/hooks";
import { useSettings, type Settings } from "@/settings";
import type { Day } from "@/types/time";
import { READINGS } from "../readings";
import { useDaySummary } from "../useDaySummary";
import type { DayFacts } from "../utils/facts";

/**
 * Lets the user feel an entry reach a goal, while its tab is the open one, also from under a form. Opening the tab,
 * stepping to another day or lowering a goal reaches nothing.
 */
export default function ReachedHaptic({ date }: { date: Day }): null {
	const settings = useSettings();
	const facts = useDaySummary(date)?.facts;
	const tab = useRoute().key;
	const isOpen = useNavigationState(({ routes, index }) => routes[index]?.key === tab);
	const seen = useRef<{ facts: DayFacts; settings: Settings }>(undefined);

	useEffect(() => {
		const before = seen.current;
		seen.current = isOpen && facts ? { facts, settings } : undefined;
		if (!isOpen || !facts || before?.facts.date !== facts.date || before.settings !== settings) return;
		const reachesNow = Object.values(READINGS).some(
			(read) => read(facts, settings).isReached && !read(before.facts, settings).isReached,
		);
		if (reachesNow) feelReached();
	}, [facts, settings, isOpen]);
	return null;
}
