import { EntryFrame, MomentField, TextField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { placeOfEntry, useForm, useToday } from "@/hooks";
import { showAmount, showFigure, showTime, t } from "@/i18n";
import { useSettings } from "@/settings";
import type { Routes } from "@/types/routes";
import { isDay } from "@/utils/days";
import { momentOf } from "@/utils/readMoment";
import { openingStamp, timeOf } from "@/utils/timestamps";
import { VOLUME } from "@/utils/units";
import Hydration from "../components/Hydration";
import { waterOn, waterTable } from "../database";
import type { WaterEntry } from "../types";
import { checkWater } from "../utils/draft";

function WaterEditor({ date, saved: entry }: EditorProps<Routes["WaterEditor"], WaterEntry>) {
	const unit = VOLUME[useSettings().units];
	const today = useToday();
	const form = useForm({
		initial: ({ now, id }) => ({
			id: entry?.id ?? id,
			ml: entry ? showFigure(entry.ml, unit) : "",
			at: momentOf(entry?.at ?? openingStamp(date, now)),
		}),
		check: (draft, now) => checkWater(draft, now, unit, entry),
		placeOf: (value) => placeOfEntry(value, date),
		save: (water: WaterEntry) => commit(waterTable.put(water, entry)),
	});
	const picked = form.draft.at.date;
	const describe = ({ ml, at }: WaterEntry) => ({ title: showAmount(ml, unit), detail: showTime(timeOf(at)) });
	return (
		<EntryFrame form={form} table={waterTable} query={waterOn} date={picked} describe={describe}>
			{!entry && isDay(picked) && picked <= today && <Hydration date={picked} />}
			<TextField
				{...form.field("ml")}
				label={t("water.field", { unit: unit.symbol })}
				inputMode={unit.decimals ? "decimal" : "numeric"}
			/>
			<MomentField {...form.field("at")} label={t("form.when")} />
		</EntryFrame>
	);
}

export default withRecord(waterTable, WaterEditor);
