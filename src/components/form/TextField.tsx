import { useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { RADIUS, SPACE, TEXT_KINDS, textStyle, themedSheet, useLook } from "@/theme";
import { Problem } from "@/utils/problems";
import { typedLength } from "@/utils/readText";
import AppText from "../AppText";
import Field, { type Labelled } from "./Field";

const COUNTER_FROM = 0.9;

/** A little too much can be shortened in place. Text this long, or three times a longer limit, would make every key slow, so it is not taken at all. */
const PASTE_LIMIT = 12_000;
const PASTE_REFUSED = new Problem("pasteTooLong");

type Props = FieldProps<string> &
	Labelled &
	Pick<
		TextInputProps,
		| "multiline"
		| "inputMode"
		| "placeholder"
		| "autoFocus"
		| "autoCapitalize"
		| "autoCorrect"
		| "selection"
		| "selectTextOnFocus"
		| "onPressIn"
	> & {
		/** Shows a counter near this length. Typing is never cut off: saving names the excess. */
		limit?: number;
	};

export default function TextField({ name, label, optional, problem, value, onChange, limit, ...input }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const [isPasteRefused, setIsPasteRefused] = useState(false);
	const length = typedLength(value);

	function change(text: string): void {
		const isTooLong = text.length > Math.max(PASTE_LIMIT, 3 * (limit ?? 0), value.length);
		setIsPasteRefused(isTooLong);
		if (!isTooLong) onChange(text);
	}

	return (
		<Field name={name} label={label} optional={optional} problem={isPasteRefused ? PASTE_REFUSED : problem}>
			<TextInput
				aria-label={label}
				value={value}
				onChangeText={change}
				// The form follows the caret only in a field that grows without limit and never scrolls itself.
				scrollEnabled={!input.multiline}
				placeholderTextColor={colors.muted}
				selectionColor={colors.strong}
				maxFontSizeMultiplier={TEXT_KINDS.body.growth}
				style={[sheet.input, input.multiline && sheet.lines, problem && sheet.refused]}
				testID={`field-${name}`}
				{...input}
			/>
			{limit !== undefined && length >= limit * COUNTER_FROM && (
				<AppText kind="metaLine" tone={length > limit ? "danger" : "muted"} style={sheet.counter} testID="counter">
					{t("form.counter", { length, limit })}
				</AppText>
			)}
		</Field>
	);
}

const useSheet = themedSheet((colors) => ({
	input: {
		...textStyle("body"),
		minHeight: 48,
		paddingHorizontal: SPACE.normal,
		paddingTop: SPACE.snug,
		paddingBottom: SPACE.snug,
		borderRadius: RADIUS.control,
		borderWidth: 1,
		borderColor: colors.hairline,
		backgroundColor: colors.card,
		color: colors.text,
	},
	lines: { minHeight: 120 },
	refused: { borderColor: colors.danger },
	counter: { alignSelf: "flex-end" },
}));
