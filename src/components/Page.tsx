import { useRef } from "react";
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from "react-native";
import { useContentStyle } from "./useContentStyle";
import { useTopOnTabPress } from "./useTopOnTabPress";

/** A screen's scrolling body. It takes focus, so that it also scrolls by keyboard where it holds no control. */
export default function Page(props: ScrollViewProps) {
	const scroller = useRef<ScrollViewInstance>(null);
	useTopOnTabPress(() => scroller.current?.scrollTo({ y: 0 }));
	return <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={useContentStyle("snug")} {...props} />;
}
