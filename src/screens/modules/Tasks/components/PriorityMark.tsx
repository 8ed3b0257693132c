import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import { useLook } from "@/theme";
import type { Priority } from "../types";

/** Each has its own shape, so the colour never stands alone. */
const MARKS = {
	high: { name: "arrow-up-circle", size: 20 },
	medium: { name: "ellipse", size: 11 },
	low: { name: "arrow-down", size: 16 },
} as const;

export default function PriorityMark({ priority }: { priority: Priority }) {
	const { colors } = useLook();
	return (
		<View role="img" accessibilityLabel={t(`tasks.priorityOf.${priority}`)} style={sheet.frame} testID="task-priority">
			<Ionicons aria-hidden {...MARKS[priority]} color={colors.priority[priority]} />
		</View>
	);
}

const sheet = StyleSheet.create({
	frame: { width: 20, alignItems: "center" },
});
