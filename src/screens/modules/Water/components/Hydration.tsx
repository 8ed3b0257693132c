import { memo } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, Card, Stack, TitledProgress } from "@/components";
import { newId } from "@/database";
import { addWithUndo, attempt, placeOfEntry, useRouter } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { METRIC_EMOJI, SPACE } from "@/theme";
import type { Day } from "@/types/time";
import { dayOf, openingStamp, stampNow } from "@/utils/timestamps";
import { VOLUME } from "@/utils/units";
import { waterTable } from "../database";
import { hydrationOf } from "../utils/hydration";

const QUICK_ML = [250, 500];

type Props = {
	date: Day;
	/** The day's total; undefined until it has loaded. */
	ml: number | undefined;
	/** Inside the water form, which has no need of a button that leads to it. */
	form?: {
		title: string;
		/** The day of the screen behind. An entry for another one says where it went. */
		openedOn: Day;
		/** The buttons add to `date`, in place of whichever day it is at the tap. */
		keepsDate: boolean;
		/** Told at the tap, with whether the entry gets saved. */
		onAdd: (isSaved: Promise<boolean>) => unknown;
	};
};

/** A day's bar and the two quick buttons. */
function Hydration({ date, ml: total, form }: Props) {
	const router = useRouter();
	const settings = useSettings();
	const unit = VOLUME[settings.units];
	const { waterGoalMl } = goalsOn(settings, date);
	const { percent } = hydrationOf([total ?? 0], waterGoalMl, unit);

	function add(ml: number): void {
		const now = stampNow();
		const at = form?.keepsDate ? openingStamp(date, now) : now;
		const entry = { id: newId(), date: dayOf(at), at, ml };
		const words = [t("water.added", { amount: showAmount(ml, unit) }), placeOfEntry(entry, form?.openedOn ?? date)];
		const isSaved = attempt(() => addWithUndo(waterTable, entry, { message: words.filter(Boolean).join(" · ") }));
		form?.onAdd(isSaved);
	}

	return (
		<Card style={sheet.card}>
			<TitledProgress
				emoji={METRIC_EMOJI.water}
				title={form?.title ?? t("water.title")}
				figure={total === undefined ? "" : `${showFigure(total, unit)}/${showAmount(waterGoalMl, unit)} (${percent}%)`}
				percent={percent}
				testID="water-total"
			/>
			<Stack row wrap centered gap="rows">
				{QUICK_ML.map((ml) => (
					<ActionButton
						key={ml}
						repeats
						grow
						label={`+${showAmount(ml, unit)}`}
						onPress={() => add(ml)}
						testID={`water-add-${ml}`}
					/>
				))}
				{!form && (
					<ActionButton
						look="bare"
						label={t("water.other")}
						onPress={() => router.navigate("WaterEditor", { date })}
						testID="open-water"
					/>
				)}
			</Stack>
		</Card>
	);
}

export default memo(Hydration);

const sheet = StyleSheet.create({
	card: { padding: SPACE.snug },
});
