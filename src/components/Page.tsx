import { useRef } from "react";
import { ScrollView, StyleSheet, type ScrollViewInstance, type ScrollViewProps } from "react-native";
import { SPACE } from "@/theme";
import { useContentStyle } from "./useContentStyle";
import { ScreenScroller } from "./useInSight";
import { useTopOnTabPress } from "./useTopOnTabPress";

/** A screen's scrolling body. It takes focus, so that it also scrolls by keyboard where it holds no control. */
export default function Page({ isDense, ...props }: ScrollViewProps & { isDense?: boolean }) {
	const contentStyle = useContentStyle(isDense ? "tight" : "snug");
	const scroller = useRef<ScrollViewInstance>(null);
	useTopOnTabPress(() => scroller.current?.scrollTo({ y: 0 }));
	return (
		<ScreenScroller value={scroller}>
			<ScrollView
				ref={scroller}
				tabIndex={0}
				contentContainerStyle={[contentStyle, isDense && sheet.dense]}
				{...props}
			/>
		</ScreenScroller>
	);
}

const sheet = StyleSheet.create({
	dense: { paddingTop: 0, paddingBottom: SPACE.tight },
});
