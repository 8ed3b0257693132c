import { memo } from "react";
import { DayEntries } from "@/components";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { moodsOn } from "../database";
import MoodRow from "./MoodRow";

type Props = { date: Day; opensBy?: "navigate" | "replace" };

function MoodEntries({ date, opensBy }: Props) {
	return (
		<DayEntries
			title={t("mood.title")}
			date={date}
			query={moodsOn}
			draw={(entry) => <MoodRow entry={entry} opensBy={opensBy} />}
		/>
	);
}

export default memo(MoodEntries);
