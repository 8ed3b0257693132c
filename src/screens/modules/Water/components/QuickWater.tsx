import { newId } from "@/database";
import { attempt, useLoaded, useToday, type Form } from "@/hooks";
import { showNearDay } from "@/i18n";
import { goalsOn, useSettings } from "@/settings";
import { countedDay, dayPickedIn } from "@/utils/readMoment";
import { dayOf, openingStamp, stampNow } from "@/utils/timestamps";
import { waterBetween } from "../database";
import type { Drink } from "../types";
import type { WaterDraft } from "../utils/draft";
import { hydrationOf } from "../utils/hydration";
import { addWater } from "../writes";
import Hydration from "./Hydration";

/** `onAdd` is told at the tap, with whether the entry gets saved. */
type Props = { form: Form<WaterDraft>; onAdd: (isSaved: Promise<boolean>) => unknown };

/** The water form's bar and buttons. A form for today that was typed in keeps its date overnight, but these follow the clock. */
export default function QuickWater({ form: { draft, opening, dayBehind }, onAdd }: Props) {
	const settings = useSettings();
	const today = useToday();
	const followsClock = draft.at.date === dayOf(opening.now);
	const wanted = followsClock ? countedDay(today, draft.at) : dayPickedIn(draft.at);
	const [date, log] = useLoaded(wanted, (day) => waterBetween(day, day));
	if (date > today) return null;

	function add(drink: Drink): void {
		const at = followsClock ? stampNow() : openingStamp(date, stampNow());
		const entry = { ...drink, id: newId(), at, date: followsClock ? countedDay(dayOf(at), draft.at) : date };
		onAdd(attempt(() => addWater(entry, dayBehind)));
	}

	const water = log && hydrationOf(log.drinks[date] ?? [], goalsOn(settings, date).waterGoalMl, settings.units);
	return (
		<Hydration
			date={date}
			ml={water?.ml}
			percent={water?.percent}
			form={{ title: showNearDay(date, today), onAdd: add }}
		/>
	);
}
