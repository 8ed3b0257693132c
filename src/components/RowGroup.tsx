import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, themedSheet } from "@/theme";

/** Rows on one card. With no rows it is not there at all. */
export default function RowGroup({ children }: { children: ReactNode }) {
	const sheet = useSheet();
	return Children.toArray(children).length > 0 && <View style={sheet.group}>{children}</View>;
}

const useSheet = themedSheet((colors) => ({
	group: { borderRadius: RADIUS.control, backgroundColor: colors.card },
}));
