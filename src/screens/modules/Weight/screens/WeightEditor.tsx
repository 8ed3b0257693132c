import { EntryFrame, PickerField, TextField, withRecord, type EditorProps } from "@/components";
import { commit, replacingDay } from "@/database";
import { placeOfEntry, useForm } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Routes } from "@/types/routes";
import { checkAll } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { MASS, readAmount, WEIGHT_KG } from "@/utils/units";
import { weightOn, weightTable } from "../database";
import type { WeightEntry } from "../types";

function WeightEditor({ date, saved: entry }: EditorProps<Routes["WeightEditor"], WeightEntry>) {
	const unit = MASS[useSettings().units];
	const form = useForm({
		initial: ({ id }) => ({
			id: entry?.id ?? id,
			date: (entry?.date ?? date) as string,
			kg: entry ? showFigure(entry.kg, unit) : "",
		}),
		check: (draft, now) =>
			checkAll({
				id: draft.id,
				date: readPastDay(draft.date, now, entry?.date),
				kg: readAmount(draft.kg, unit, WEIGHT_KG, entry?.kg),
			}),
		placeOf: (value) => placeOfEntry(value, date),
		save: (weight: WeightEntry) => commit(replacingDay(weightTable, weight, entry)),
	});
	const describe = ({ kg }: WeightEntry) => ({ title: showAmount(kg, unit) });
	return (
		<EntryFrame form={form} table={weightTable} query={weightOn} date={form.draft.date} describe={describe}>
			<TextField {...form.field("kg")} label={t("weight.field", { unit: unit.symbol })} inputMode="decimal" />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withRecord(weightTable, WeightEditor);
