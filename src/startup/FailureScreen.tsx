import { useRef, useState } from "react";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";
import { ActionButton, EmptyNotice, ScreenScroller } from "@/components";
import { storageFailureOf } from "@/database";
import { relaunch } from "@/hooks";
import { t } from "@/i18n";
import RescueRows from "@/screens/backup/RescueRows";
import DeleteAllForm from "@/screens/settings/DeleteAllForm";
import { SPACE } from "@/theme";

/** `otherwise` names the failure when the error says nothing about the database file. */
type Props = { error: unknown; otherwise: "unopened" | "unexpected" };

export default function FailureScreen({ error, otherwise }: Props) {
	const [isDeleting, setIsDeleting] = useState(false);
	const scroller = useRef<ScrollViewInstance>(null);
	const kind = storageFailureOf(error) ?? otherwise;
	return (
		<ScrollView
			ref={scroller}
			automaticallyAdjustKeyboardInsets
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={sheet.content}
			testID="failure"
		>
			<EmptyNotice emoji="🧰" title={t(`failure.${kind}.title`)} hint={t(`failure.${kind}.hint`)} />
			<ActionButton look="filled" label={t("failure.retry")} onPress={relaunch} testID="retry" />
			<ScreenScroller value={scroller}>
				<RescueRows canSave={kind !== "damaged"} />
			</ScreenScroller>
			{isDeleting ? (
				<DeleteAllForm />
			) : (
				<ActionButton
					look="danger"
					label={t("settings.deleteAll")}
					onPress={() => setIsDeleting(true)}
					testID="delete-all"
				/>
			)}
		</ScrollView>
	);
}

const sheet = StyleSheet.create({
	content: {
		flexGrow: 1,
		justifyContent: "center",
		gap: SPACE.snug,
		paddingHorizontal: SPACE.normal,
		paddingVertical: SPACE.wide * 3,
	},
});
