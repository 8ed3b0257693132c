import { StyleSheet } from "react-native";
import { AppText, Card, Emoji, Icon, Stack } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { scaleOf } from "@/screens/daily/scales";
import type { DayFacts } from "@/screens/daily/utils/facts";
import { progressOn } from "@/screens/daily/utils/progress";
import { isTracked, useSettings } from "@/settings";
import { METRIC_EMOJI, useLargeText } from "@/theme";

const SHOWN = ["sleep", "activity", "water"] as const;

/** What went with a day's mood. It leads to that day's summary. */
export default function DayAtAGlance({ facts }: { facts: DayFacts }) {
	const router = useRouter();
	const settings = useSettings();
	const { units } = settings;
	const isStacked = useLargeText();
	const progress = progressOn(facts);

	function drawPart(part: (typeof SHOWN)[number]) {
		const logged = progress[part];
		return (
			<Stack key={part} fill={!isStacked} gap="none" testID={`glance-${part}`}>
				<Stack row gap="hair">
					<Emoji symbol={METRIC_EMOJI[part]} size={13} />
					<AppText kind="metaLine" tone="muted">
						{t(`${part}.title`)}
					</AppText>
				</Stack>
				<AppText kind={logged ? "buttonLabel" : "secondary"} tone={logged ? "text" : "muted"}>
					{logged ? scaleOf(part, units).show(logged.amount) : t("common.notLogged")}
				</AppText>
			</Stack>
		);
	}

	return (
		<Card onPress={() => router.navigate("Summary", { date: facts.date })} testID="open-day-summary">
			<Stack row>
				<AppText kind="buttonLabel" style={sheet.title}>
					{t("summary.title")}
				</AppText>
				<Icon name="chevron-forward" size={18} tone="muted" />
			</Stack>
			<Stack row={!isStacked}>{SHOWN.filter((part) => isTracked(settings, part)).map(drawPart)}</Stack>
		</Card>
	);
}

const sheet = StyleSheet.create({
	title: { flex: 1 },
});
