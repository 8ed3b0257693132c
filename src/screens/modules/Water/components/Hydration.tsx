import { memo } from "react";
import { AppText, ProgressRow, Touchable } from "@/components";
import { newId } from "@/database";
import { attempt, useRouter } from "@/hooks";
import { showAmount, showFigure, showNumber, t } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { METRIC_EMOJI, RADIUS, SPACE, themedSheet } from "@/theme";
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
	/** Inside the water form, which adds in its own way and needs no way to itself. */
	form?: { title: string; onAdd: (drink: Drink) => unknown };
};

/** A day's bar, which leads to the form, and the two quick buttons. */
function Hydration({ date, ml: total, percent = 0, form }: Props) {
	const sheet = useSheet();
	const router = useRouter();
	const settings = useSettings();
	const { units } = settings;
	const unit = VOLUME[units];
	const { waterGoalMl } = goalsOn(settings, date);

	function addNow(drink: Drink): Promise<boolean> {
		const at = stampNow();
		return attempt(() => addWater({ ...drink, id: newId(), date: dayOf(at), at }, date));
	}

	const buttons = SERVINGS.map((serving) => (
		<Touchable
			key={serving.metric}
			repeats
			onPress={() => (form?.onAdd ?? addNow)({ ml: serving[units], units })}
			style={sheet.serving}
			testID={`water-add-${serving.metric}`}
		>
			<AppText kind="buttonLabel">{`+${showNumber(inUnit(serving[units], unit))} `}</AppText>
			<AppText kind="statCaption">{unit.symbol}</AppText>
		</Touchable>
	));
	const figure = total === undefined ? "" : `${showFigure(total, unit)}/${showAmount(waterGoalMl, unit)} (${percent}%)`;
	const opener = !form && {
		"aria-label": `${t("water.title")}, ${figure}`,
		accessibilityHint: t("water.otherHint"),
		onPress: () => router.navigate("WaterEditor", { date }),
		testID: "open-water",
	};

	return (
		<ProgressRow emoji={METRIC_EMOJI.water} label={t("water.title")} percent={percent} buttons={buttons} {...opener}>
			{form && (
				<AppText kind="metaLine" tone="muted">
					{form.title}
				</AppText>
			)}
			<AppText kind="buttonLabel" style={sheet.figure} testID="water-total">
				{figure}
			</AppText>
		</ProgressRow>
	);
}

export default memo(Hydration);

const useSheet = themedSheet((colors) => ({
	figure: { flexShrink: 1 },
	serving: {
		alignItems: "center",
		justifyContent: "center",
		minWidth: 56,
		paddingHorizontal: SPACE.rows,
		borderRadius: RADIUS.control - 2,
		backgroundColor: colors.tint,
	},
}));
