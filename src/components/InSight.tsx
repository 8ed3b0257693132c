import { createContext, use, useRef, type ReactNode, type RefObject } from "react";
import { View, type ScrollViewInstance, type ViewInstance } from "react-native";
/** Leaves room for the row that it belongs to. */
const ROOM_ABOVE = 120;

/** The scroll view that holds a screen's contents. */
export const ScreenScroller = createContext<RefObject<ScrollViewInstance | null>>({ current: null });

/** Scrolls to what it holds when that appears. */
export default function InSight({ children }: { children: ReactNode }) {
	const scroller = use(ScreenScroller);
	const own = useRef<ViewInstance>(null);
	const hasScrolled = useRef(false);

	function scrollHere(): void {
		const contents = !hasScrolled.current && scroller.current?.getInnerViewRef();
		hasScrolled.current = true;
		if (contents) own.current?.measureLayout(contents, (_, y) => scroller.current?.scrollTo({ y: y - ROOM_ABOVE }));
	}

	return (
		<View ref={own} onLayout={scrollHere}>
			{children}
		</View>
	);
}
