import type { ComponentProps } from "react";
import { ActionButton, Stack, Stepper } from "@/components";
import { t } from "@/i18n";

type Props = ComponentProps<typeof Stepper> & { other: "month" | "year"; onOther: () => void };

/** Steps through months or years, with the way to the other of the two beside it. */
export default function SpanBar({ other, onOther, ...stepper }: Props) {
	return (
		<Stack row>
			<Stack fill>
				<Stepper {...stepper} />
			</Stack>
			<ActionButton inHeader label={t(`journal.${other}`)} onPress={onOther} testID={`open-${other}`} />
		</Stack>
	);
}
