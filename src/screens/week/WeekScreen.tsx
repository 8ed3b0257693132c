import { useState } from "react";
import { ListRow, Page, Stepper } from "@/components";
import { useLoaded, useRouter, useToday } from "@/hooks";
import { showDayHeading, showDayRange, t } from "@/i18n";
import { dailyFacts, factsBetween } from "@/screens/summary/factsBetween";
import { scoreDay } from "@/screens/summary/utils/score";
import { useSettings } from "@/settings";
import type { ScreenProps } from "@/types/routes";
import { shiftDay, weekFirstDay, weekMonday } from "@/utils/days";

export default function WeekScreen({ route: { params } }: ScreenProps<"Week">) {
	const router = useRouter();
	const today = useToday();
	const settings = useSettings();
	const [day, setDay] = useState(params.date ?? today);
	const wanted = weekFirstDay(weekMonday(day, settings.weekStart), settings.weekStart);
	const [first, log] = useLoaded(wanted, (from) => factsBetween(from, shiftDay(from, 6)));
	if (!log) return null;
	return (
		<Page>
			<Stepper
				unit="week"
				title={showDayRange(first, log.last, today)}
				onStep={(step) => setDay(shiftDay(day, step * 7))}
				isLast={shiftDay(wanted, 6) >= today}
			/>
			{dailyFacts(log, settings).map((facts) => (
				<ListRow
					key={facts.date}
					title={showDayHeading(facts.date, "full")}
					detail={String(scoreDay(facts).score ?? t("common.notLogged"))}
					onPress={() => router.push("Summary", { date: facts.date })}
				/>
			))}
		</Page>
	);
}
