import { useState } from "react";
import type { FieldProps } from "@/hooks";
import TextField from "./TextField";

type Props = FieldProps<string> & { label: string; hasDecimals?: boolean; isNew: boolean };

/** A form's main number. For a new entry it opens with the keypad up and its suggestion selected, so typing replaces it. */
export default function AmountField({ hasDecimals, isNew, onChange, ...field }: Props) {
	const [isSuggestion, setIsSuggestion] = useState(isNew);

	function type(text: string): void {
		setIsSuggestion(false);
		onChange(text);
	}

	return (
		<TextField
			{...field}
			onChange={type}
			inputMode={hasDecimals ? "decimal" : "numeric"}
			autoFocus={isNew}
			// On iOS, selectTextOnFocus does nothing beside autoFocus.
			selection={isSuggestion ? { start: 0, end: field.value.length } : undefined}
			onPressIn={() => setIsSuggestion(false)}
		/>
	);
}
