/** Adds a value to a set of choices or takes it out. The result is sorted, so equal choices compare as equal. */
export function toggled<Value extends string | number>(values: readonly Value[], value: Value): Value[] {
	return values.includes(value) ? values.filter((other) => other !== value) : [...values, value].sort();
}
