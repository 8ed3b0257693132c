import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Touchable } from "@/components";
import { SPACE } from "@/theme";
import type { Step } from "../types";

type Props = { step: Step; onToggle: () => unknown; children?: ReactNode };

/** A step's square checkbox. With `children`, they are part of its target. */
export default function StepBox({ step: { text, done }, onToggle, children }: Props) {
	return (
		<Touchable
			role="checkbox"
			aria-checked={done}
			aria-label={text}
			onPress={onToggle}
			style={sheet.step}
			testID="step-checkbox"
		>
			<Icon name={done ? "checkbox" : "square-outline"} tone={done ? "accent" : "muted"} />
			{children}
		</Touchable>
	);
}

const sheet = StyleSheet.create({
	step: { flexDirection: "row", alignItems: "center", gap: SPACE.snug, paddingHorizontal: 13 },
});
