import { memo } from "react";
import { AppText, Stack, Touchable } from "@/components";
import ReachedMark from "@/components/ReachedMark";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import { EDITORS } from "@/screens/daily/metrics";
import { METRIC_EMOJI, RADIUS, SPACE, themedSheet, useLargeText, type PlainMetric } from "@/theme";
import type { Day } from "@/types/time";

/** `value` is null when nothing is logged, and undefined while that is not known. `brief` is its short form. */
type Props = { metric: PlainMetric; date: Day; value?: string | null; brief?: string; isReached?: boolean };

function MetricTile({ metric, date, value, brief, isReached }: Props) {
	const sheet = useSheet();
	const router = useRouter();
	const label = t(`${metric}.title`);
	const spoken = [
		label,
		...(value === null ? [t("entries.log"), t("common.notLogged")] : [value]),
		isReached && t("entries.reached"),
	];

	return (
		<Touchable
			aria-label={spoken.filter(Boolean).join(", ")}
			onPress={() => router.navigate(EDITORS[metric], { date, ...(metric === "activity" && { repeatsLast: true }) })}
			style={[sheet.tile, useLargeText() && sheet.whole]}
			testID={`quick-${metric}`}
		>
			<AppText kind="statCaption" tone="muted">{`${METRIC_EMOJI[metric]} ${label}`}</AppText>
			<Stack row gap="hair">
				<AppText kind="buttonLabel" tone={value === null ? "accent" : "text"}>
					{value === null ? t("entries.log") : (brief ?? value ?? " ")}
				</AppText>
				{isReached && <ReachedMark size={16} />}
			</Stack>
		</Touchable>
	);
}

export default memo(MetricTile);

const useSheet = themedSheet((colors) => ({
	tile: {
		flexGrow: 1,
		flexBasis: "25%",
		alignItems: "center",
		gap: 2,
		paddingVertical: SPACE.rows,
		borderRadius: RADIUS.control,
		backgroundColor: colors.card,
	},
	whole: { flexBasis: "100%" },
}));
