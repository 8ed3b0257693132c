import { AppText, Stack } from "@/components";
import { useQuery } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { AverageLine, MoodRow, moodsOn, type DailyAverage } from "@/screens/modules/Mood";

type Props = { date: Day; average: DailyAverage | null };

/** The chart's selected day: its average, and its entries with their notes. */
export default function SelectedDay({ date, average }: Props) {
	const entries = useQuery(moodsOn(date));
	return (
		<Stack gap="rows">
			<Stack row centered>
				{average ? (
					<AverageLine average={average} testID="trend-value" />
				) : (
					<AppText kind="secondary" tone="muted" testID="trend-value">
						{t("common.notLogged")}
					</AppText>
				)}
			</Stack>
			{entries?.map((entry) => (
				<MoodRow key={entry.id} entry={entry} />
			))}
		</Stack>
	);
}
