import { ScrollView } from "react-native";
import { ActionButton, EmptyNotice } from "@/components";
import { storageFailureOf } from "@/database";
import { t } from "@/i18n";
import { SPACE } from "@/theme";

/** `otherwise` names the failure when the error says nothing about the database file. */
type Props = { error: unknown; otherwise: "unopened" | "unexpected"; onRetry: () => void };

export default function FailureScreen({ error, otherwise, onRetry }: Props) {
	const kind = storageFailureOf(error) ?? otherwise;
	return (
		<ScrollView
			contentContainerStyle={{ flexGrow: 1, justifyContent: "center", paddingVertical: SPACE.wide * 3 }}
			testID="failure"
		>
			<EmptyNotice emoji="🧰" title={t(`failure.${kind}.title`)} hint={t(`failure.${kind}.hint`)}>
				<ActionButton look="filled" label={t("failure.retry")} onPress={onRetry} testID="retry" />
			</EmptyNotice>
		</ScrollView>
	);
}
