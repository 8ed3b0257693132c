import { EntryFrame, PickerField, TextField } from "@/components";
import { commit, newId, replacingDay } from "@/database";
import { useForm } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { ScreenProps } from "@/types/routes";
import { checkAll } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { MASS, readAmount, WEIGHT_KG } from "@/utils/units";
import { weightOn, weightTable } from "../database";
import type { WeightEntry } from "../types";

export default function WeightEditor({ route: { params } }: ScreenProps<"WeightEditor">) {
	const { date, entry } = params;
	const unit = MASS[useSettings().units];
	const form = useForm({
		initial: () => ({ id: entry?.id ?? newId(), date, kg: entry ? showFigure(entry.kg, unit) : "" }),
		check: (draft, now) =>
			checkAll({
				id: draft.id,
				date: readPastDay(draft.date, now, entry?.date),
				kg: readAmount(draft.kg, unit, WEIGHT_KG, entry?.kg),
			}),
		save: (weight: WeightEntry) => commit(...replacingDay(weightTable, weight)),
	});
	const describe = ({ kg }: WeightEntry) => ({ title: showAmount(kg, unit) });
	return (
		<EntryFrame form={form} table={weightTable} query={weightOn} date={form.draft.date} describe={describe}>
			<TextField {...form.field("kg")} label={t("weight.field", { unit: unit.symbol })} inputMode="decimal" />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}
