import { AppText, Card, Emoji, ProgressBar, Stack } from "@/components";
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
			<Stack row wrap>
				<Emoji symbol="⏳" size={18} />
				<AppText kind="strong" style={{ flexGrow: 1 }}>
					{t("fasting.title")}
				</AppText>
				<AppText kind="number" tone="accent">{`${timerText(elapsedAt(fast, now))} (${percent}%)`}</AppText>
			</Stack>
			<ProgressBar percent={percent} label={t("fasting.title")} />
		</Card>
	);
}
