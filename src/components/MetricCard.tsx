import { StyleSheet } from "react-native";
import { t } from "@/i18n";
import { METRIC_EMOJI, SPACE, useLargeText, type PlainMetric } from "@/theme";
import AppText from "./AppText";
import Card from "./Card";
import Emoji from "./Emoji";
import Stack from "./Stack";

type Props = {
	metric: PlainMetric;
	/** Null when nothing is logged, undefined while that is not known. */
	value: string | null | undefined;
	detail?: string;
	onPress: () => void;
};

/** One of Health's half-width cards. */
export default function MetricCard({ metric, value, detail, onPress }: Props) {
	const isStacked = useLargeText();
	return (
		<Card onPress={onPress} style={[sheet.card, isStacked && sheet.whole]} testID={`card-${metric}`}>
			<Stack row>
				<Emoji symbol={METRIC_EMOJI[metric]} size={18} />
				<AppText kind="buttonLabel">{t(`${metric}.title`)}</AppText>
			</Stack>
			<AppText kind={value ? "cardHeading" : "body"} tone={value ? "accent" : "muted"}>
				{value === null ? t("common.notLogged") : (value ?? " ")}
			</AppText>
			{detail !== undefined && (
				<AppText kind="metaLine" tone="muted">
					{detail}
				</AppText>
			)}
		</Card>
	);
}

const sheet = StyleSheet.create({
	card: { flexGrow: 1, flexBasis: "40%", alignSelf: "stretch", gap: SPACE.hair },
	whole: { flexBasis: "100%" },
});
