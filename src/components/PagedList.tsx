import { useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { Pages } from "@/hooks";
import { SPACE } from "@/theme";
import ShowMore from "./ShowMore";
import Stack from "./Stack";
import { useContentStyle } from "./useContentStyle";
import { useTopOnTabPress } from "./useTopOnTabPress";

type Props<Item> = Pages<Item> & {
	draw: (item: Item) => ReactElement;
	/** What stands above an item that starts a group. */
	heading?: (item: Item, previous: Item | undefined) => ReactNode;
	header?: ReactElement;
	empty: ReactElement;
	/** Loads more by a button, for a list whose tail is rarely wanted. */
	asksForMore?: boolean;
};

/** A screen's scrolling body for a long list: it draws what is in sight and loads more near the end. */
export default function PagedList<Item extends { id: string }>(props: Props<Item>) {
	const { items, loadMore, draw, heading, header, empty, asksForMore } = props;
	const contentStyle = useContentStyle("none");
	const list = useRef<FlatList<Item>>(null);
	useTopOnTabPress(() => list.current?.scrollToOffset({ offset: 0 }));
	if (!items) return null;
	return (
		<FlatList
			ref={list}
			data={items}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			renderItem={({ item, index }) => (
				<Stack gap="rows" style={sheet.cell}>
					{heading?.(item, items[index - 1])}
					{draw(item)}
				</Stack>
			)}
			onEndReached={asksForMore ? undefined : loadMore}
			ListFooterComponent={asksForMore && loadMore ? <ShowMore onPress={loadMore} testID="more" /> : undefined}
			ListHeaderComponent={header}
			ListEmptyComponent={empty}
			windowSize={5}
			contentContainerStyle={contentStyle}
			testID="list"
		/>
	);
}

// The space is inside each cell, where the list measures it.
const sheet = StyleSheet.create({
	cell: { paddingBottom: SPACE.rows },
});
