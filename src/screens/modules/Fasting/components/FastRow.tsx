import { StyleSheet } from "react-native";
import { AppText, Icon, ListRow, Stack } from "@/components";
import { useRouter } from "@/hooks";
import { showDuration, t } from "@/i18n";
import { AreaTheme } from "@/theme";
import type { Fast } from "../types";
import { minutesOf } from "../utils/timer";

type Props = { fast: Fast; title: string; testID: string };

/** An ended fast, which opens to be corrected. */
export default function FastRow({ fast, title, testID }: Props) {
	const router = useRouter();
	const isCompleted = fast.status === "completed";
	return (
		<AreaTheme area={isCompleted ? "reached" : undefined}>
			<ListRow
				title={title}
				leading={
					<Icon
						name={isCompleted ? "checkmark-circle" : "remove-circle-outline"}
						tone={isCompleted ? "accent" : "muted"}
					/>
				}
				onPress={() => router.navigate("FastEditor", { id: fast.id })}
				testID={testID}
			>
				<Stack row wrap gap="hair">
					<AppText kind="metaLine" tone="muted" style={sheet.outcome}>
						{`${fast.protocolName} · ${t(isCompleted ? "fasting.completed" : "fasting.endedEarly")}`}
					</AppText>
					<AppText kind="buttonLabel">{showDuration(minutesOf(fast))}</AppText>
				</Stack>
			</ListRow>
		</AreaTheme>
	);
}

const sheet = StyleSheet.create({
	outcome: { flexGrow: 1, flexShrink: 1 },
});
