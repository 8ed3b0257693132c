import { EmptyNotice, PagedList, SectionTitle } from "@/components";
import { usePages, useToday } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import AverageLine from "../components/AverageLine";
import MoodRow from "../components/MoodRow";
import { moodHistoryPage } from "../database";
import { dailyAverage } from "../utils/average";

const DAYS_A_PAGE = 10;

export default function MoodHistory() {
	const today = useToday();
	const { items: days, loadMore } = usePages(moodHistoryPage, DAYS_A_PAGE);
	const rows = days?.flatMap((entries) => {
		const average = dailyAverage(entries.map(({ score }) => score));
		return entries.map((entry, index) => ({ id: entry.id, entry, heading: index === 0 && average }));
	});
	return (
		<PagedList
			items={rows}
			loadMore={loadMore}
			empty={<EmptyNotice emoji="📖" title={t("mood.historyEmpty")} hint={t("mood.historyEmptyHint")} />}
			heading={({ entry, heading }) =>
				heading && (
					<SectionTitle
						title={showNearDay(entry.date, today)}
						aside={<AverageLine average={heading} testID="history-average" />}
					/>
				)
			}
			draw={({ entry }) => <MoodRow entry={entry} />}
		/>
	);
}
