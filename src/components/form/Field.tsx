import { use, useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { speak } from "@/hooks";
import { t } from "@/i18n";
import { SPACE } from "@/theme";
import type { Problem } from "@/utils/problems";
import AppText from "../AppText";
import Stack from "../Stack";
import { FieldTops } from "./EditorFrame";

export type Labelled = { label: string; optional?: boolean };

type Props = Labelled & { name: string; problem?: Problem; children: ReactNode };

/** A label over a control, with the reason beneath when it cannot be saved. */
export default function Field({ name, label, optional, problem, children }: Props) {
	const tops = use(FieldTops);
	const message = problem && t(`problem.${problem.code}`, { field: label, ...problem.figures });

	useEffect(() => {
		if (message) speak(message);
	}, [message]);

	return (
		<Stack gap="rows" onLayout={({ nativeEvent }) => tops.set(name, nativeEvent.layout.y)}>
			<AppText kind="metaLine" tone="muted" style={sheet.label}>
				{optional ? t("form.optional", { field: label }) : label}
			</AppText>
			{children}
			{message && (
				<AppText role="alert" kind="secondary" tone="danger" style={sheet.problem} testID={`problem-${name}`}>
					{message}
				</AppText>
			)}
		</Stack>
	);
}

const sheet = StyleSheet.create({
	label: { paddingHorizontal: SPACE.hair, textTransform: "uppercase", letterSpacing: 0.3 },
	problem: { paddingHorizontal: SPACE.hair },
});
