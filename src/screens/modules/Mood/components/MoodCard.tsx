import { AppText, Card, Emoji, Icon, Stack } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { useMoodAverage } from "../useMoodAverage";
import { nearestScore, type DailyAverage } from "../utils/average";
import { faceOf, moodWord, showMean } from "../wording";

type Props = { date: Day; average?: DailyAverage | null };

function OwnAverage({ date }: Props) {
	return <AverageCard date={date} average={useMoodAverage(date)} />;
}

/** It reads the day's average itself only if it is given no `average` prop. */
export default function MoodCard(props: Props) {
	return "average" in props ? <AverageCard {...props} /> : <OwnAverage {...props} />;
}

function AverageCard({ date, average }: Props) {
	const router = useRouter();
	return (
		<Card onPress={() => router.navigate("MoodEditor", { date })} testID="card-mood">
			<Stack row gap="normal">
				<Emoji symbol={faceOf(average)} size={44} />
				<Stack fill gap="none">
					<AppText kind="buttonLabel">{t("mood.title")}</AppText>
					{average ? (
						<Stack row wrap gap="none" testID="mood-average">
							<AppText kind="heroFigure" tone="accent">
								{`${showMean(average.mean)} `}
							</AppText>
							<AppText kind="secondary">{`${moodWord(nearestScore(average.mean))} · ${t("mood.entries", { count: average.count })}`}</AppText>
						</Stack>
					) : (
						<AppText tone="muted">{average === null ? t("common.notLogged") : " "}</AppText>
					)}
				</Stack>
				<Icon name="add-circle-outline" size={28} />
			</Stack>
		</Card>
	);
}
