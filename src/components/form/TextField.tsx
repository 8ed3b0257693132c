import { TextInput, type TextInputProps } from "react-native";
import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { RADIUS, SPACE, TEXT_KINDS, textStyle, themedSheet, useLook } from "@/theme";
import { typedLength } from "@/utils/readText";
import AppText from "../AppText";
import Field, { type Labelled } from "./Field";

const COUNTER_FROM = 0.9;

type Props = FieldProps<string> &
	Labelled &
	Pick<TextInputProps, "multiline" | "inputMode" | "placeholder" | "autoFocus" | "autoCapitalize" | "autoCorrect"> & {
		/** Shows a counter near this length. Typing is never cut off: saving names the excess. */
		limit?: number;
	};

export default function TextField({ name, label, optional, problem, value, onChange, limit, ...input }: Props) {
	const sheet = useSheet();
	const { colors } = useLook();
	const length = typedLength(value);
	return (
		<Field name={name} label={label} optional={optional} problem={problem}>
			<TextInput
				aria-label={label}
				value={value}
				onChangeText={onChange}
				placeholderTextColor={colors.muted}
				selectionColor={colors.strong}
				maxFontSizeMultiplier={TEXT_KINDS.body.growth}
				style={[sheet.input, input.multiline && sheet.lines, problem && sheet.refused]}
				testID={`field-${name}`}
				{...input}
			/>
			{limit !== undefined && length >= limit * COUNTER_FROM && (
				<AppText kind="detail" tone={length > limit ? "danger" : "muted"} style={sheet.counter} testID="counter">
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
	// A long note scrolls inside its field, which keeps the caret above the keyboard.
	lines: { minHeight: 120, maxHeight: 180 },
	refused: { borderColor: colors.danger },
	counter: { alignSelf: "flex-end" },
}));
