import type { FieldProps } from "@/hooks";
import { t } from "@/i18n";
import { REPEATS, type Repeat } from "@/utils/repeats";
import ChoiceField from "./ChoiceField";

export default function RepeatField(field: FieldProps<Repeat>) {
	const choices = REPEATS.map((value) => ({ value, label: t(`repeats.${value}`) }));
	return <ChoiceField {...field} label={t("form.repeat")} choices={choices} />;
}
