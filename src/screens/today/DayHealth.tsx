import { memo, type ReactNode } from "react";
import { QuickTile, Stack } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import ReachedHaptic from "@/screens/daily/components/ReachedHaptic";
import { EDITORS } from "@/screens/daily/metrics";
import { READINGS } from "@/screens/daily/readings";
import { Hydration } from "@/screens/modules/Water";
import { useSettings } from "@/settings";
import { AreaTheme, METRIC_EMOJI, type PlainMetric } from "@/theme";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

const TILES = ["sleep", "activity", "weight"] as const;

type TileProps = { metric: PlainMetric; date: Day; value?: string | null; brief?: string; isReached?: boolean };

const MetricTile = memo(function MetricTile({ metric, date, value, brief, isReached }: TileProps) {
	const router = useRouter();
	const label = t(`${metric}.title`);
	const spoken = [
		label,
		...(value === null ? [t("entries.log"), t("common.notLogged")] : [value]),
		isReached && t("entries.reached"),
	];
	return (
		<AreaTheme area={metric}>
			<QuickTile
				emoji={METRIC_EMOJI[metric]}
				label={label}
				value={brief ?? value}
				invitation={t("entries.log")}
				isReached={isReached}
				aria-label={spoken.filter(Boolean).join(", ")}
				onPress={() => router.navigate(EDITORS[metric], { date, ...(metric === "activity" && { repeatsLast: true }) })}
				testID={`quick-${metric}`}
			/>
		</AreaTheme>
	);
});

/** The water bar over the compact row, from the summary's read. `children` is the row's last tile. */
export default function DayHealth({ today, children }: { today: Day; children: ReactNode }) {
	const settings = useSettings();
	const facts = useTodaySummary(today)?.facts;
	return (
		<>
			<AreaTheme area="water">
				<Hydration date={today} ml={facts && (facts.water?.ml ?? 0)} percent={facts?.water?.percent} />
			</AreaTheme>
			<Stack row wrap gap="rows">
				{TILES.map((metric) => (
					<MetricTile key={metric} metric={metric} date={today} {...(facts && READINGS[metric](facts, settings))} />
				))}
				{children}
			</Stack>
			<ReachedHaptic date={today} />
		</>
	);
}
