import { memo } from "react";
import { StyleSheet } from "react-native";
import { ActionButton, Card, Stack, TitledProgress } from "@/components";
import { newId } from "@/database";
import { attempt, useRouter } from "@/hooks";
import { showAmount, showFigure, showNumber, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { METRIC_EMOJI, SPACE } from "@/theme";
import type { Day } from "@/types/time";
import { dayOf, stampNow } from "@/utils/timestamps";
import { inUnit, VOLUME, type Units } from "@/utils/units";
import type { Drink } from "../types";
import { addWater } from "../writes";

/** A glass and a bottle, in ml. The imperial ones are 8 and 16 fl oz. */
const SERVINGS: Record<Units, number>[] = [
	{ metric: 250, imperial: 237 },
	{ metric: 500, imperial: 473 },
];

type Props = {
	date: Day;
	/** The day's total and its share of the goal; undefined until they have loaded. */
	ml: number | undefined;
	percent: number | undefined;
	/** Inside the water form, which adds in its own way and has no need of a button that leads to it. */
	form?: { title: string; onAdd: (drink: Drink) => unknown };
};

/** A day's bar and the two quick buttons. */
function Hydration({ date, ml: total, percent = 0, form }: Props) {
	const router = useRouter();
	const settings = useSettings();
	const { units } = settings;
	const unit = VOLUME[units];
	const { waterGoalMl } = goalsOn(settings, date);

	function addNow(drink: Drink): Promise<boolean> {
		const at = stampNow();
		return attempt(() => addWater({ ...drink, id: newId(), date: dayOf(at), at }, date));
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
				{SERVINGS.map((serving) => (
					<ActionButton
						key={serving.metric}
						repeats
						grow
						label={`+${showNumber(inUnit(serving[units], unit))} ${unit.symbol}`}
						onPress={() => (form?.onAdd ?? addNow)({ ml: serving[units], units })}
						testID={`water-add-${serving.metric}`}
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
