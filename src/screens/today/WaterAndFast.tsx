import { RowGroup } from "@/components";
import { QuickFast, useShowsFasting } from "@/screens/modules/Fasting";
import { Hydration } from "@/screens/modules/Water";
import { useIsTracked } from "@/settings";
import type { Day } from "@/types/time";
import { useTodaySummary } from "./useTodaySummary";

/** The two things that run through the day. */
export default function WaterAndFast({ today }: { today: Day }) {
	const facts = useTodaySummary(today)?.facts;
	const [tracksWater, showsFasting] = [useIsTracked("water"), useShowsFasting()];

	return (
		<RowGroup>
			{showsFasting && <QuickFast />}
			{tracksWater && <Hydration date={today} ml={facts && (facts.water?.ml ?? 0)} percent={facts?.water?.percent} />}
		</RowGroup>
	);
}
