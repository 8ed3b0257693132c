import { StyleSheet } from "react-native";
import { AppText, Card, EmptyNotice, Page, Section } from "@/components";
import { useQuery, useToday } from "@/hooks";
import { showWeekday, t } from "@/i18n";
import { dailyFacts, factsBetween } from "@/screens/daily/factsBetween";
import { momentsBetween, useMoodTags } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { SPACE } from "@/theme";
import { shiftDay } from "@/utils/days";
import { compareTracked } from "./comparisons";
import MeanBar from "./components/MeanBar";
import PatternCard from "./components/PatternCard";
import UnclearList from "./components/UnclearList";
import { journalDays } from "./utils/journalDays";
import { DAY_PARTS, moodInPart, moodOnWeekday, PATTERN_DAYS } from "./utils/patterns";
import { showDays } from "./wording";

const WEEKDAYS = { mon: [1, 2, 3, 4, 5, 6, 7], sun: [7, 1, 2, 3, 4, 5, 6] };

export default function PatternsView() {
	const settings = useSettings();
	const today = useToday();
	const first = shiftDay(today, 1 - PATTERN_DAYS);
	const facts = useQuery(factsBetween(first, today));
	const moments = useQuery(momentsBetween(first, today))?.moments;
	const tags = useMoodTags();
	if (!facts || !moments || !tags) return null;

	const days = journalDays(dailyFacts(facts, settings), moments, today);
	const loggedCount = days.filter(({ mood }) => mood).length;
	if (loggedCount === 0) {
		return (
			<Page testID="patterns">
				<EmptyNotice emoji="🌱" title={t("patterns.empty", { span: PATTERN_DAYS })} hint={t("patterns.emptyHint")} />
			</Page>
		);
	}

	const comparisons = compareTracked(days, tags, settings);
	return (
		<Page testID="patterns">
			<AppText kind="metaLine" tone="muted" style={sheet.aside}>
				{t("patterns.basis", { logged: showDays(loggedCount), span: showDays(PATTERN_DAYS) })}
			</AppText>
			{comparisons.map(
				(comparison) =>
					comparison.verdict === "clear" && <PatternCard key={comparison.habit.id} comparison={comparison} />,
			)}
			<UnclearList comparisons={comparisons.filter(({ verdict }) => verdict !== "clear")} />
			<Section title={t("patterns.byWeekday")}>
				<Card>
					{WEEKDAYS[settings.weekStart].map((weekday) => {
						const figure = moodOnWeekday(days, weekday);
						return (
							<MeanBar
								key={weekday}
								label={showWeekday(weekday, "weekdayFull").replace("-feira", "")}
								figure={figure}
								detail={showDays(figure.count)}
								testID={`mood-weekday-${weekday}`}
							/>
						);
					})}
				</Card>
			</Section>
			<Section title={t("patterns.byTime")}>
				<Card>
					{DAY_PARTS.map((part) => {
						const figure = moodInPart(days, part);
						return (
							<MeanBar
								key={part}
								label={t(`patterns.part.${part}`)}
								figure={figure}
								detail={t("mood.entries", { count: figure.count })}
								testID={`mood-time-${part}`}
							/>
						);
					})}
				</Card>
			</Section>
			<AppText kind="metaLine" tone="muted" style={sheet.aside}>
				{t("patterns.caution")}
			</AppText>
		</Page>
	);
}

const sheet = StyleSheet.create({
	aside: { paddingHorizontal: SPACE.hair },
});
