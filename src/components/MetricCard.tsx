import { memo } from "react";
import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { METRIC_EMOJI, SPACE, useLargeText, type PlainMetric } from "@/theme";
import AppText from "./AppText";
import Card from "./Card";
import Emoji from "./Emoji";
import ProgressBar from "./ProgressBar";
import ReachedMark from "./ReachedMark";
import Stack from "./Stack";

type Props = {
	metric: PlainMetric;
	/** Null when nothing is logged, undefined while that is not known. */
	value: string | null | undefined;
	detail?: string;
	/** Of the daily goal, for a metric that has one. */
	percent?: number;
	isReached?: boolean;
	onOpen: (metric: PlainMetric) => void;
};

/** One of Health's half-width cards. It keeps its height whether or not the day has an entry, so stepping moves nothing. */
function MetricCard({ metric, value, detail = " ", percent, isReached, onOpen }: Props) {
	const isStacked = useLargeText();
	const title = t(`${metric}.title`);
	return (
		<Card onPress={() => onOpen(metric)} style={[sheet.card, isStacked && sheet.whole]} testID={`card-${metric}`}>
			<Stack row gap="rows">
				<Emoji symbol={METRIC_EMOJI[metric]} size={18} />
				<AppText kind="buttonLabel" style={sheet.title}>
					{title}
				</AppText>
				{isReached && <ReachedMark />}
			</Stack>
			<Stack centered style={sheet.value}>
				<AppText kind={value ? "statValue" : "body"} tone={value ? "text" : "muted"}>
					{value === null ? t("common.notLogged") : (value ?? " ")}
				</AppText>
			</Stack>
			<AppText kind="metaLine" tone="muted">
				{detail}
			</AppText>

			{percent !== undefined && <ProgressBar percent={percent} label={title} />}
		</Card>
	);
}

export default memo(MetricCard);

const sheet = StyleSheet.create({
	card: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch", gap: SPACE.hair },
	whole: { flexBasis: "100%" },
	title: { flex: 1 },
	value: { minHeight: 28 },
});
