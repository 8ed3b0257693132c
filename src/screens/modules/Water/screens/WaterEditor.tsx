import { useState } from "react";
import { AmountField, DayBeforeField, EntryFrame, MomentField, withEntry, type EntryProps } from "@/components";
import { placeOfEntry, useForm } from "@/hooks";
import { showAmount, showFigure, showTime, t } from "@/i18n";
import { useSettings } from "@/settings";
import { afterPicking, dayPickedIn, entryMomentOf, momentOf } from "@/utils/readMoment";
import { isBlank } from "@/utils/readNumber";
import { openingStamp, timeOf } from "@/utils/timestamps";
import { VOLUME } from "@/utils/units";
import QuickWater from "../components/QuickWater";
import { lastWater, waterOn, waterTable } from "../database";
import type { WaterEntry } from "../types";
import { checkWater, type WaterDraft } from "../utils/draft";
import { saveWater } from "../writes";

function WaterEditor({ date, saved, recent: [last] }: EntryProps<WaterEntry>) {
	const { units } = useSettings();
	const unit = VOLUME[units];
	// A quick button takes the suggested amount's place, and Save then has nothing to add unless one is typed.
	const [quickCount, setQuickCount] = useState(0);
	// Once an amount is typed the suggestion stands still, since the two may be the same.
	const [typedOver, setTypedOver] = useState<string>();
	const usedButton = quickCount > 0;
	const start = saved ?? (usedButton ? undefined : last);
	const suggested = typedOver ?? (start ? showFigure(start.ml, unit) : "");
	const form = useForm<WaterDraft, WaterEntry | null>({
		openedOn: date,
		initial: ({ now, id, day }) => ({
			id: saved?.id ?? id,
			ml: suggested,
			at: saved ? entryMomentOf(saved) : momentOf(openingStamp(day, now)),
		}),
		check: (draft, now) => (usedButton && isBlank(draft.ml) ? { value: null } : checkWater(draft, now, units, saved)),
		placeOf: (water, dayBehind) => (water ? placeOfEntry(water, dayBehind) : undefined),
		save: async (water) => (water ? saveWater(water, saved) : undefined),
	});

	async function noteButton(isSaved: Promise<boolean>): Promise<void> {
		setQuickCount((count) => count + 1);
		if (!(await isSaved)) setQuickCount((count) => count - 1);
	}

	function typeAmount(ml: string): void {
		setTypedOver(suggested);
		form.change({ ml });
	}

	const at = form.field("at");
	const describe = ({ ml, at }: WaterEntry) => ({ title: showAmount(ml, unit), detail: showTime(timeOf(at)) });
	return (
		<EntryFrame form={form} table={waterTable} query={waterOn} date={dayPickedIn(at.value)} describe={describe}>
			{!saved && <QuickWater form={form} onAdd={noteButton} />}
			<AmountField
				{...form.field("ml")}
				onChange={typeAmount}
				label={t("water.field", { unit: unit.symbol })}
				hasDecimals={unit.decimals !== undefined}
				isNew={!saved}
			/>
			<MomentField {...at} onChange={(moment) => at.onChange(afterPicking(at.value, moment))} label={t("form.when")} />
			<DayBeforeField {...at} />
		</EntryFrame>
	);
}

export default withEntry(waterTable, lastWater, WaterEditor);
