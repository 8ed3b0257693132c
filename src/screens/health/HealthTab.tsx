import { ActionButton, DayStepper, Page, Stack, TabFrame } from "@/components";
import { usePickedDay, useRouter, useToday } from "@/hooks";
import { t } from "@/i18n";
import { ActivityCard } from "@/screens/modules/Activity";
import { DraftLinks, MoodCard, MoodEntries } from "@/screens/modules/Mood";
import { SleepCard } from "@/screens/modules/Sleep";
import { WaterCard } from "@/screens/modules/Water";
import { WeightCard } from "@/screens/modules/Weight";
import SummaryCard from "@/screens/summary/SummaryCard";
import { useDaySummary } from "@/screens/summary/useDaySummary";

export default function HealthTab() {
	const router = useRouter();
	const today = useToday();
	const [picked, pick] = usePickedDay();
	// A flight west can leave the picked day ahead of today.
	const wanted = picked > today ? today : picked;
	const summary = useDaySummary(wanted);
	const date = summary?.facts.date ?? wanted;
	const trends = (
		<ActionButton
			inHeader
			icon="trending-up"
			label={t("trends.title")}
			onPress={() => router.navigate("Trends")}
			testID="open-trends"
		/>
	);
	return (
		<TabFrame
			title={t("tabs.Health")}
			actions={trends}
			controls={<DayStepper day={wanted} shown={date} onChange={pick} last={today} />}
		>
			<Page>
				<MoodCard date={date} />
				<DraftLinks />
				<Stack row wrap gap="snug">
					<SleepCard date={date} />
					<ActivityCard date={date} />
					<WeightCard date={date} />
					<WaterCard date={date} />
				</Stack>
				{summary && <SummaryCard summary={summary} testID="open-summary" />}
				<ActionButton
					icon="book-outline"
					label={t("mood.history")}
					onPress={() => router.navigate("MoodHistory")}
					testID="open-mood-history"
				/>
				<MoodEntries date={date} />
			</Page>
		</TabFrame>
	);
}
