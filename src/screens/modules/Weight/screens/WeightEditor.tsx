import { AmountField, EntryFrame, PickerField, withEntry, type EntryProps } from "@/components";
import { placeOfEntry, useForm } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { useSettings } from "@/settings";
import { checkAll } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { MASS, readAmount, WEIGHT_KG } from "@/utils/units";
import { lastWeight, weightOn, weightTable } from "../database";
import type { WeightEntry } from "../types";
import { saveWeight } from "../writes";

function WeightEditor({ date, saved, recent: [last] }: EntryProps<WeightEntry>) {
	const { units } = useSettings();
	const unit = MASS[units];
	const start = saved ?? last;
	const form = useForm({
		openedOn: date,
		initial: ({ id, day }) => ({
			id: saved?.id ?? id,
			date: (saved?.date ?? day) as string,
			kg: start ? showFigure(start.kg, unit) : "",
		}),
		check: (draft, now) =>
			checkAll({
				id: draft.id,
				date: readPastDay(draft.date, now, start?.date),
				kg: readAmount(draft.kg, unit, WEIGHT_KG, start?.kg),
			}),
		placeOf: placeOfEntry,
		save: (weight: Omit<WeightEntry, "units">) =>
			saveWeight(units, { ...weight, units: saved?.kg === weight.kg ? saved.units : units }, saved),
	});
	return (
		<EntryFrame
			form={form}
			table={weightTable}
			query={weightOn}
			restore={(weight) => saveWeight(units, weight)}
			date={form.draft.date}
			describe={({ kg }) => ({ title: showAmount(kg, unit) })}
		>
			<AmountField {...form.field("kg")} label={t("weight.field", { unit: unit.symbol })} hasDecimals isNew={!saved} />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withEntry(weightTable, lastWeight, WeightEditor);
