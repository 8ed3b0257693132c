import { useState } from "react";
import { Keyboard } from "react-native";
import { AmountField, EntryFrame, MomentField, withEntry, type EntryProps } from "@/components";
import { commit } from "@/database";
import { placeOfEntry, useForm } from "@/hooks";
import { showAmount, showFigure, showTime, t } from "@/i18n";
import { useSettings } from "@/settings";
import { isDay } from "@/utils/days";
import { momentOf } from "@/utils/readMoment";
import { isBlank } from "@/utils/readNumber";
import { openingStamp, timeOf } from "@/utils/timestamps";
import { VOLUME } from "@/utils/units";
import QuickWater from "../components/QuickWater";
import { lastWater, waterOn, waterTable } from "../database";
import type { WaterEntry } from "../types";
import { checkWater, type WaterDraft } from "../utils/draft";

function WaterEditor({ date, saved, last }: EntryProps<WaterEntry>) {
	const unit = VOLUME[useSettings().units];
	// A quick button takes the suggested amount's place, and Save then has nothing to add unless one is typed.
	const [quickCount, setQuickCount] = useState(0);
	const usedButton = quickCount > 0;
	const start = saved ?? (usedButton ? undefined : last);
	const form = useForm<WaterDraft, WaterEntry | null>({
		initial: ({ now, id }) => ({
			id: saved?.id ?? id,
			ml: start ? showFigure(start.ml, unit) : "",
			at: momentOf(saved?.at ?? openingStamp(date, now)),
		}),
		check: (draft, now) => (usedButton && isBlank(draft.ml) ? { value: null } : checkWater(draft, now, unit, saved)),
		placeOf: (water) => (water ? placeOfEntry(water, date) : undefined),
		save: (water) => commit(water ? waterTable.put(water, saved) : []),
	});

	async function noteButton(isSaved: Promise<boolean>): Promise<void> {
		setQuickCount((count) => count + 1);
		// The keypad would hide the toast's Undo.
		Keyboard.dismiss();
		if (!(await isSaved)) setQuickCount((count) => count - 1);
	}

	const picked = form.draft.at.date;
	const describe = ({ ml, at }: WaterEntry) => ({ title: showAmount(ml, unit), detail: showTime(timeOf(at)) });
	return (
		<EntryFrame form={form} table={waterTable} query={waterOn} date={picked} describe={describe}>
			{!saved && <QuickWater openedOn={date} picked={isDay(picked) ? picked : date} onAdd={noteButton} />}
			<AmountField
				{...form.field("ml")}
				label={t("water.field", { unit: unit.symbol })}
				hasDecimals={unit.decimals !== undefined}
				isNew={!saved}
			/>
			<MomentField {...form.field("at")} label={t("form.when")} />
		</EntryFrame>
	);
}

export default withEntry(waterTable, lastWater, WaterEditor);
