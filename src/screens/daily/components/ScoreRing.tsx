import { AppText, ProgressRing } from "@/components";
import { t } from "@/i18n";

const SIZES = { card: 56, screen: 124 };

type Props = { score: number; size: keyof typeof SIZES; testID: string };

export default function ScoreRing({ score, size, testID }: Props) {
	return (
		<ProgressRing percent={score} size={SIZES[size]}>
			<AppText
				kind={size === "card" ? "ringScore" : "timer"}
				accessibilityLabel={t("summary.scoreOf", { score })}
				testID={testID}
			>
				{score}
			</AppText>
			{size === "screen" && (
				<AppText aria-hidden kind="tileLabel" tone="muted">
					{t("summary.outOf")}
				</AppText>
			)}
		</ProgressRing>
	);
}
