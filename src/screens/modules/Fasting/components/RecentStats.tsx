import { Section, StatCards } from "@/components";
import { showDuration, t } from "@/i18n";
import { sum } from "@/utils/sum";

type Props = { fasts: readonly { minutes: number; isCompleted: 0 | 1 }[] };

export default function RecentStats({ fasts }: Props) {
	if (fasts.length === 0) return null;
	const lengths = fasts.map(({ minutes }) => minutes);
	const completed = sum(fasts.map(({ isCompleted }) => isCompleted));
	const values = {
		completed: t("fasting.stats.ofAll", { completed, all: fasts.length }),
		average: showDuration(Math.round(sum(lengths) / fasts.length)),
		longest: showDuration(Math.max(...lengths)),
	};
	const stats = (["completed", "average", "longest"] as const).map((name) => ({
		value: values[name],
		label: t(`fasting.stats.${name}`),
		testID: `fasts-${name}`,
	}));
	return (
		<Section title={t("fasting.recent")}>
			<StatCards stats={stats} />
		</Section>
	);
}
