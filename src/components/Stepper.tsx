import { StyleSheet, View } from "react-native";
import { t } from "@/i18n";
import AppText from "./AppText";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Stack from "./Stack";
import Touchable from "./Touchable";

type Props = {
	/** What one step is. It names the arrows and starts their test ids. */
	unit: "day" | "week" | "month" | "year" | "period";
	title: string;
	caption?: string;
	onStep: (step: -1 | 1) => void;
	isFirst?: boolean;
	isLast?: boolean;
	/** Makes the title a button, for a picker that `isOpen` or not. */
	onOpen?: () => void;
	isOpen?: boolean;
};

export default function Stepper({ unit, title, caption, onStep, isFirst, isLast, onOpen, isOpen }: Props) {
	const heading = (
		<>
			<Stack row centered gap="hair">
				<AppText kind="barTitle" centered style={sheet.title}>
					{title}
				</AppText>
				{onOpen && <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={14} />}
			</Stack>
			{caption !== undefined && (
				<AppText kind="tileLabel" tone="accent" centered>
					{caption}
				</AppText>
			)}
		</>
	);
	return (
		<Stack row>
			<IconButton
				repeats
				icon="chevron-back"
				label={t(`stepper.${unit}.previous`)}
				onPress={() => onStep(-1)}
				disabled={isFirst}
				testID={`${unit}-previous`}
			/>
			{onOpen ? (
				<Touchable aria-expanded={isOpen} onPress={onOpen} style={sheet.middle} testID={`${unit}-title`}>
					{heading}
				</Touchable>
			) : (
				<View accessible style={sheet.middle} testID={`${unit}-title`}>
					{heading}
				</View>
			)}
			<IconButton
				repeats
				icon="chevron-forward"
				label={t(`stepper.${unit}.next`)}
				onPress={() => onStep(1)}
				disabled={isLast}
				testID={`${unit}-next`}
			/>
		</Stack>
	);
}

const sheet = StyleSheet.create({
	middle: { flex: 1, justifyContent: "center" },
	title: { flexShrink: 1 },
});
