import { Card, TitledProgress } from "@/components";
import { useRouter } from "@/hooks";
import { t } from "@/i18n";
import type { Fast } from "../types";
import { useTicking } from "../useTicking";
import { elapsedAt, percentAt, timerText } from "../utils/timer";

/** The running fast, on Today. */
export default function FastCard({ fast }: { fast: Fast }) {
	const router = useRouter();
	const now = useTicking();
	const percent = percentAt(fast, now);
	return (
		<Card onPress={() => router.navigate("Tabs", { screen: "Fasting" })} testID="fast-card">
			<TitledProgress
				emoji="⏳"
				title={t("fasting.title")}
				figure={`${timerText(elapsedAt(fast, now))} (${percent}%)`}
				percent={percent}
				testID="fast-progress"
			/>
		</Card>
	);
}
