import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "@/theme";

type Props = ViewProps & {
	/** Side by side, in place of one under the other. */
	row?: boolean;
	wrap?: boolean;
	centered?: boolean;
	/** Takes the space that its neighbours leave. */
	fill?: boolean;
	gap?: keyof typeof SPACE;
};

export default function Stack({ row, wrap, centered, fill, gap = "tight", style, ...rest }: Props) {
	return (
		<View
			style={[gaps[gap], row && sheet.row, wrap && sheet.wrap, centered && sheet.centered, fill && sheet.fill, style]}
			{...rest}
		/>
	);
}

const sheet = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	centered: { justifyContent: "center" },
	fill: { flex: 1 },
});

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])));
