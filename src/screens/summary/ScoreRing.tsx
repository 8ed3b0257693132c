import { AppText, ProgressRing } from "@/components";
import { t } from "@/i18n";

type Props = { score: number; size: "card" | "screen"; testID: string };

export default function ScoreRing({ score, size, testID }: Props) {
	return (
		<ProgressRing percent={score} size={size === "card" ? 64 : 132}>
			<AppText
				kind={size === "card" ? "ringScore" : "timer"}
				accessibilityLabel={t("summary.scoreOf", { score })}
				testID={testID}
			>
				{score}
			</AppText>
		</ProgressRing>
	);
}
