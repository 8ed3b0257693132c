import { useState } from "react";
import { useLoaded, useToday } from "@/hooks";
import { showNearDay } from "@/i18n";
import { useSettings } from "@/settings";
import type { Day } from "@/types/time";
import { VOLUME } from "@/utils/units";
import { waterBetween } from "../database";
import { hydrationOf } from "../utils/hydration";
import Hydration from "./Hydration";

type Props = { openedOn: Day; picked: Day; onAdd: (isSaved: Promise<boolean>) => unknown };

/** The water form's bar and buttons. A form opened for today keeps its date overnight, but these follow the clock. */
export default function QuickWater({ openedOn, picked, onAdd }: Props) {
	const { units, waterGoalMl } = useSettings();
	const today = useToday();
	const [firstToday] = useState(today);
	const keepsDate = picked !== openedOn || openedOn !== firstToday;
	const [date, log] = useLoaded(keepsDate ? picked : today, (day) => waterBetween(day, day));
	if (date > today) return null;

	const ml = log && hydrationOf(log.amounts[date] ?? [], waterGoalMl, VOLUME[units]).ml;
	return <Hydration date={date} ml={ml} form={{ title: showNearDay(date, today), openedOn, keepsDate, onAdd }} />;
}
