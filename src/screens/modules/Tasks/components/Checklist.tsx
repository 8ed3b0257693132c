import { StyleSheet, View } from "react-native";
import { AppText } from "@/components";
import { attempt, feelTap } from "@/hooks";
import { LEADING_WIDTH, SPACE } from "@/theme";
import type { Task } from "../types";
import { tickStep } from "../writes";
import StepBox from "./StepBox";

/** A task's steps under its row, to be ticked in place. */
export default function Checklist({ task: { id, steps } }: { task: Task }) {
	return (
		<View style={sheet.list}>
			{steps.map((step) => (
				<StepBox
					key={step.id}
					step={step}
					onToggle={() => attempt(() => tickStep(id, step.id, !step.done).then(feelTap))}
				>
					<AppText kind="secondary" tone={step.done ? "muted" : "text"} style={[sheet.text, step.done && sheet.struck]}>
						{step.text}
					</AppText>
				</StepBox>
			))}
		</View>
	);
}

const sheet = StyleSheet.create({
	list: { paddingLeft: LEADING_WIDTH - 15 },
	text: { flexShrink: 1, paddingVertical: SPACE.hair },
	struck: { textDecorationLine: "line-through" },
});
