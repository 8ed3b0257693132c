import { t } from "@/i18n";
import AppText from "./AppText";
import IconButton from "./IconButton";
import Stack from "./Stack";

type Props = {
	/** What one step is. It names the arrows and starts their test ids. */
	unit: "day" | "week" | "month" | "period";
	title: string;
	caption?: string;
	onStep: (step: -1 | 1) => void;
	isFirst?: boolean;
	isLast?: boolean;
};

export default function Stepper({ unit, title, caption, onStep, isFirst, isLast }: Props) {
	return (
		<Stack row>
			<IconButton
				repeats
				icon="chevron-back"
				label={t(`stepper.${unit}.previous`)}
				onPress={() => onStep(-1)}
				disabled={isFirst}
				testID={`${unit}-previous`}
			/>
			<Stack fill gap="none" accessible testID={`${unit}-title`}>
				<AppText kind="barTitle" centered>
					{title}
				</AppText>
				{caption !== undefined && (
					<AppText kind="tileLabel" tone="accent" centered>
						{caption}
					</AppText>
				)}
			</Stack>
			<IconButton
				repeats
				icon="chevron-forward"
				label={t(`stepper.${unit}.next`)}
				onPress={() => onStep(1)}
				disabled={isLast}
				testID={`${unit}-next`}
			/>
		</Stack>
	);
}
