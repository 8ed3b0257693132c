import { AmountField, EntryFrame, PickerField, withEntry, type EntryProps } from "@/components";
import { oneADay, placeOfEntry, useForm } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { useSettings } from "@/settings";
import { checkAll } from "@/utils/problems";
import { readPastDay } from "@/utils/readMoment";
import { MASS, readAmount, WEIGHT_KG } from "@/utils/units";
import { lastWeight, weightOn, weightTable } from "../database";
import type { WeightEntry } from "../types";

function WeightEditor({ date, saved, last }: EntryProps<WeightEntry>) {
	const unit = MASS[useSettings().units];
	const show = ({ kg }: WeightEntry): string => showAmount(kg, unit);
	const putWeight = oneADay(weightTable, show);
	const start = saved ?? last;
	const form = useForm({
		initial: ({ id }) => ({
			id: saved?.id ?? id,
			date: (saved?.date ?? date) as string,
			kg: start ? showFigure(start.kg, unit) : "",
		}),
		check: (draft, now) =>
			checkAll({
				id: draft.id,
				date: readPastDay(draft.date, now, start?.date),
				kg: readAmount(draft.kg, unit, WEIGHT_KG, start?.kg),
			}),
		placeOf: (value) => placeOfEntry(value, date),
		save: (weight: WeightEntry) => putWeight(weight, saved),
	});
	return (
		<EntryFrame
			form={form}
			table={weightTable}
			query={weightOn}
			restore={putWeight}
			date={form.draft.date}
			describe={(weight) => ({ title: show(weight) })}
		>
			<AmountField {...form.field("kg")} label={t("weight.field", { unit: unit.symbol })} hasDecimals isNew={!saved} />
			<PickerField {...form.field("date")} mode="date" label={t("form.date")} />
		</EntryFrame>
	);
}

export default withEntry(weightTable, lastWeight, WeightEditor);
