import { AppText, Card, Icon, Stack } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import type { Day } from "@/types/time";
import { useMoodTags } from "../tags";
import { nearestScore, type DailyAverage } from "../utils/average";
import { moodWord, showMean } from "../wording";
import MoodFace from "./MoodFace";

/** `average` is null for a day without moods, and undefined while that is not known. */
type Props = { date: Day; average: DailyAverage | null | undefined };

export default function MoodCard({ date, average }: Props) {
	const router = useRouter();
	// With the tags loaded, the form opens without waiting for the database.
	useMoodTags();

	const score = average ? nearestScore(average.mean) : undefined;
	return (
		<Card onPress={() => router.navigate("MoodEditor", { date })} testID="card-mood">
			<Stack row gap="normal">
				<MoodFace score={score} size={56} />
				<Stack fill gap="none">
					<AppText kind="buttonLabel">{t("mood.title")}</AppText>
					{average && score ? (
						<Stack row wrap gap="none" testID="mood-average">
							<AppText kind="heroFigure">{`${showMean(average.mean)} `}</AppText>
							<AppText kind="secondary">{`${moodWord(score)} · ${t("mood.entries", { count: average.count })}`}</AppText>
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
