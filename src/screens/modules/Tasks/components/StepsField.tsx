import { memo, useCallback, useLayoutEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { BareInput, Field, Icon, InputBar, RowGroup, Stack, Touchable, useInSight } from "@/components";
import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { Problem } from "@/utils/problems";
import { isBlank } from "@/utils/readNumber";
import { NOTE_LIMIT } from "@/utils/readText";
import type { Step } from "../types";
import { readSteps, type StepsDraft } from "../utils/steps";
import StepBox from "./StepBox";

/** Null takes the step out. */
type Edit = (id: number, fields: Partial<Step> | null) => void;

const StepLine = memo(function StepLine({ step, onEdit }: { step: Step; onEdit: Edit }) {
	const { id, text, done } = step;

	return (
		<Stack row gap="none" testID="step-row">
			<StepBox step={step} onToggle={() => onEdit(id, { done: !done })} />
			<BareInput
				kind="body"

				aria-label={t("tasks.step")}
				value={text}
				onChangeText={(typed) => onEdit(id, { text: typed })}
				maxLength={NOTE_LIMIT}
				enterKeyHint="done"
				testID="step-text"
			/>
			<Touchable
				aria-label={t("tasks.removeStep", { text })}
				onPress={() => onEdit(id, null)}
				style={sheet.remove}
				testID="remove-step"
			>
				<Icon name="close" size={20} tone="muted" />
			</Touchable>
		</Stack>
	);
});

/** Return adds what is typed as a step, and the keyboard stays for the next. */
export default function StepsField({ name, value, onChange, problem }: FieldProps<StepsDraft>) {
	const [refused, setRefused] = useState<{ typed: string; problem: Problem }>();
	const [entry, bringIntoSight] = useInSight();
	const isAdding = useRef(false);

	// The lines keep one handler, so that a key redraws only its own. A return can also come before its last key is drawn.
	const latest = useRef({ value, onChange });
	useLayoutEffect(() => {
		latest.current = { value, onChange };
	});
	const change = useCallback((part: Partial<StepsDraft>) => {
		latest.current.value = { ...latest.current.value, ...part };
		latest.current.onChange(latest.current.value);
	}, []);
	const edit = useCallback<Edit>(
		(id, fields) =>
			change({
				list: latest.current.value.list.flatMap((step) =>
					step.id !== id ? step : fields ? { ...step, ...fields } : [],
				),
			}),
		[change],
	);

	function add(): void {
		const draft = latest.current.value;
		if (isBlank(draft.typed)) return Keyboard.dismiss();

		const list = readSteps(draft);
		if (list instanceof Problem) return setRefused({ typed: draft.typed, problem: list });
		isAdding.current = true;
		change({ list, typed: "" });
	}

	// The form follows the caret only as the keyboard opens, and each new line pushes it down.
	function followCaret(): void {
		if (isAdding.current) bringIntoSight();
		isAdding.current = false;
	}

	return (
		<Field
			name={name}
			label={t("tasks.steps")}
			optional
			problem={refused?.typed === value.typed ? refused.problem : problem}
		>
			<View onLayout={followCaret}>
				<RowGroup>
					{value.list.map((step) => (
						<StepLine key={step.id} step={step} onEdit={edit} />
					))}
					<View ref={entry} collapsable={false}>
						<InputBar
							icon="add"
							aria-label={t("tasks.addStep")}
							placeholder={t("tasks.addStep")}
							value={value.typed}
							onChangeText={(typed) => change({ typed })}
							onSubmitEditing={add}
							maxLength={NOTE_LIMIT}
							blurOnSubmit={false}
							enterKeyHint="next"
							testID="field-step"
						/>
					</View>
				</RowGroup>
			</View>
		</Field>
	);
}

const sheet = StyleSheet.create({
	remove: { alignItems: "center", justifyContent: "center" },
});
