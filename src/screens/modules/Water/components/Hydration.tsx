import { ActionButton, Card, Stack, TitledProgress } from "@/components";
import { newId } from "@/database";
import { addWithUndo, attempt, useQuery, useToday } from "@/hooks";
import { showAmount, showFigure, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { METRIC_EMOJI } from "@/theme";
import type { Day } from "@/types/time";
import { dayOf, openingStamp, stampNow } from "@/utils/timestamps";
import { VOLUME } from "@/utils/units";
import { waterOn, waterTable } from "../database";
import { hydrationOf } from "../utils/hydration";

const QUICK_ML = [250, 500];

type Props = {
	/** Without it, the day is whichever it is at the tap. */
	date?: Day;
	onOpen?: () => void;
};

/** The day's bar and the two quick buttons. */
export default function Hydration({ date, onOpen }: Props) {
	const settings = useSettings();
	const unit = VOLUME[settings.units];
	const today = useToday();
	const day = date ?? today;
	const { waterGoalMl } = goalsOn(settings, day);
	const entries = useQuery(waterOn(day));
	const { ml: total, percent } = hydrationOf(entries?.map(({ ml }) => ml) ?? [], waterGoalMl, unit);

	function add(ml: number): Promise<void> {
		const now = stampNow();
		const at = openingStamp(date ?? dayOf(now), now);
		const message = t("water.added", { amount: showAmount(ml, unit) });
		return addWithUndo(waterTable, { id: newId(), date: dayOf(at), at, ml }, { message });
	}

	return (
		<Card>
			<TitledProgress
				emoji={METRIC_EMOJI.water}
				title={t("water.title")}
				figure={entries ? `${showFigure(total, unit)}/${showAmount(waterGoalMl, unit)} (${percent}%)` : ""}
				percent={percent}
				testID="water-total"
			/>
			<Stack row wrap>
				{QUICK_ML.map((ml) => (
					<ActionButton
						key={ml}
						repeats
						grow
						label={`+${showAmount(ml, unit)}`}
						onPress={() => attempt(() => add(ml))}
						testID={`water-add-${ml}`}
					/>
				))}
				{onOpen && <ActionButton grow label={t("water.other")} onPress={onOpen} testID="open-water" />}
			</Stack>
		</Card>
	);
}
