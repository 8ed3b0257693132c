import { WallPicker } from "@/components";
import { t } from "@/i18n";
import { isDay } from "@/utils/days";
import type { CalendarProps } from "./DayCalendar";

export default function DayCalendar({ day, last, onPick, testID }: CalendarProps) {
	const pick = (text: string): unknown => isDay(text) && onPick(text > last ? last : text);
	return <WallPicker mode="date" label={t("form.date")} value={day} onChange={pick} testID={testID} />;
}
