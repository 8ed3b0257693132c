import { ScrollView, type ScrollViewProps } from "react-native";
import { useContentStyle } from "./useContentStyle";

/** A screen's scrolling body. It takes focus, so that it also scrolls by keyboard where it holds no control. */
export default function Page(props: ScrollViewProps) {
	return <ScrollView tabIndex={0} contentContainerStyle={useContentStyle("snug")} {...props} />;
}
