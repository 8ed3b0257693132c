import { Icon, ListRow } from "@/components";
import { useClock } from "@/hooks";
import { showMoment, t } from "@/i18n";
import { dayOf, instantOf, MINUTE, stampAt } from "@/utils/timestamps";
import type { Fast } from "../types";
import { eatingWindowEnd } from "../utils/timer";

/** When the eating window after a fast closes. It is not there once that has passed, or if the protocol has none. */
export default function EatingWindow({ fast }: { fast: Fast }) {
	const { now, zone } = useClock();
	const closing = eatingWindowEnd(fast);
	if (closing === null || closing <= instantOf(now) || instantOf(fast.start) > instantOf(now) + MINUTE) return null;

	return (
		<ListRow
			title={showMoment(stampAt(closing, zone), dayOf(now))}
			detail={t("fasting.windowCloses")}
			leading={<Icon name="restaurant-outline" />}
			testID="eating-window"
		/>
	);
}
