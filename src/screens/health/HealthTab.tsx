import { useCallback } from "react";
import { ActionButton, MetricCard, Page, Stack, TabFrame } from "@/components";
import { usePickedDay, useQuery, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import ReachedHaptic from "@/screens/daily/components/ReachedHaptic";
import SummaryCard from "@/screens/daily/components/SummaryCard";
import { lastReachableDay } from "@/screens/daily/loggedDays";
import { EDITORS, trackedMetrics } from "@/screens/daily/metrics";
import { READINGS } from "@/screens/daily/readings";
import { useDaySummary } from "@/screens/daily/useDaySummary";
import { DraftLinks, MoodCard, MoodEntries } from "@/screens/modules/Mood";
import { useSettings } from "@/settings";
import { useLargeText, type PlainMetric } from "@/theme";
import DayPicker from "./DayPicker";

/** The heading and every card come from one read, so they always show the same day. */
export default function HealthTab() {
	const router = useRouter();
	const settings = useSettings();
	const isLargeText = useLargeText();
	const today = useToday();
	const last = useQuery(lastReachableDay(today)) ?? today;
	const [picked, pick] = usePickedDay();
	const wanted = picked > last ? last : picked;
	const summary = useDaySummary(wanted);
	const facts = summary?.facts;
	const date = facts?.date ?? wanted;
	const openForm = useCallback((metric: PlainMetric) => router.navigate(EDITORS[metric], { date }), [router, date]);

	const actions = (
		<>
			{date !== today && (
				<ActionButton
					inHeader
					look="bare"
					label={t("common.today")}
					aria-label={t("entries.backToToday")}
					onPress={() => pick(today)}
					testID="day-today"
				/>
			)}
			<ActionButton
				inHeader
				icon={isLargeText ? undefined : "trending-up"}
				label={t("trends.title")}
				onPress={() => router.navigate("Trends")}
				testID="open-trends"
			/>
		</>
	);
	return (
		<TabFrame
			title={t("tabs.Health")}
			actions={actions}
			controls={<DayPicker day={wanted} shown={date} last={last} onChange={pick} />}
		>
			<Page>
				<MoodCard date={date} average={facts?.mood} />
				<DraftLinks date={date} />
				<ActionButton
					icon="book-outline"
					label={t("mood.history")}
					onPress={() => router.navigate("MoodHistory")}
					testID="open-mood-history"
				/>
				<Stack row wrap gap="snug">
					{trackedMetrics(settings)
						.filter((metric) => metric !== "mood")
						.map((metric) => (
							<MetricCard
								key={metric}
								metric={metric}
								{...(facts ? READINGS[metric](facts, settings) : { value: undefined })}
								onOpen={openForm}
							/>
						))}
				</Stack>
				{summary && <SummaryCard summary={summary} testID="open-summary" />}
				<MoodEntries date={wanted} />
			</Page>
			<ReachedHaptic date={date} />
		</TabFrame>
	);
}
