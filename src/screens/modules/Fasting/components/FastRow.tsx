import { AppText, Icon, ListRow } from "@/components";
import { useRouter } from "@/hooks";
import { showDuration, t } from "@/i18n";
import { AreaTheme, useLargeText } from "@/theme";
import type { Fast } from "../types";
import { minutesOf } from "../utils/timer";

type Props = { fast: Fast; title: string; testID: string };

/** An ended fast, which opens to be corrected. */
export default function FastRow({ fast, title, testID }: Props) {
	const router = useRouter();
	const isStacked = useLargeText();
	const isCompleted = fast.status === "completed";
	const length = (
		<AppText kind="buttonLabel" tone={isCompleted ? "accent" : "text"}>
			{showDuration(minutesOf(fast))}
		</AppText>
	);
	return (
		<AreaTheme area={isCompleted ? "reached" : undefined}>
			<ListRow
				title={title}
				detail={`${fast.protocolName} · ${t(isCompleted ? "fasting.completed" : "fasting.endedEarly")}`}
				leading={
					<Icon
						name={isCompleted ? "checkmark-circle" : "remove-circle-outline"}
						tone={isCompleted ? "accent" : "muted"}
					/>
				}
				trailing={!isStacked && length}
				onPress={() => router.navigate("FastEditor", { id: fast.id })}
				testID={testID}
			>
				{isStacked && length}
			</ListRow>
		</AreaTheme>
	);
}
