import { createContext, use, useRef, type RefObject } from "react";
import type { ScrollViewInstance, ViewInstance } from "react-native";

/** Leaves room for the rows that it belongs to, and stays clear of a keyboard on the smallest phone. */
const ROOM_ABOVE = 140;

/** The scroll view that holds a screen's contents. */
export const ScreenScroller = createContext<RefObject<ScrollViewInstance | null>>({ current: null });

/** A ref for a view, and a function that scrolls that view to near the top of the screen. */
export function useInSight(): [RefObject<ViewInstance | null>, () => void] {
	const scroller = use(ScreenScroller);
	const view = useRef<ViewInstance>(null);

	function bringIntoSight(): void {
		const contents = scroller.current?.getInnerViewRef();
		if (contents) view.current?.measureLayout(contents, (_, y) => scroller.current?.scrollTo({ y: y - ROOM_ABOVE }));
	}
	return [view, bringIntoSight];
}
