import { Stack } from "@/components";
import { READINGS } from "@/screens/daily/readings";
import { isTracked, useSettings } from "@/settings";
import type { Day } from "@/types/time";
import MetricTile from "./MetricTile";
import { useTodaySummary } from "./useTodaySummary";

const TILES = ["sleep", "activity", "weight"] as const;

/** What is logged once a day. */
export default function HealthTiles({ today }: { today: Day }) {
	const settings = useSettings();
	const facts = useTodaySummary(today)?.facts;
	const tiles = TILES.filter((metric) => isTracked(settings, metric));
	if (tiles.length === 0) return null;

	return (
		<Stack row wrap gap="rows">
			{tiles.map((metric) => (
				<MetricTile key={metric} metric={metric} date={today} {...(facts && READINGS[metric](facts, settings))} />
			))}
		</Stack>
	);
}
