/** `value` is a Day or a Time as `mode` says, or empty. */
export type PickerProps = {
	mode: "date" | "time";
	label: string;
	value: string;
	onChange: (value: string) => void;
	testID: string;
};
