import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton, AppText, Page, TextField } from "@/components";
import { wipeDatabase } from "@/database";
import { dismissAllToasts, restartScreens, useSingleWrite } from "@/hooks";
import { t } from "@/i18n";
import { forgetPreferences } from "@/settings";
import { Problem } from "@/utils/problems";
import { isSameText } from "@/utils/readText";

async function deleteEverything(): Promise<void> {
	Keyboard.dismiss();
	// An Undo that is still showing would bring a record back.
	dismissAllToasts();
	await wipeDatabase();
	await forgetPreferences();
	restartScreens();
}

export default function DeleteAllScreen() {
	const write = useSingleWrite();
	const [typed, setTyped] = useState("");
	const [refused, setRefused] = useState<string>();
	const word = t("settings.deleteWord");
	return (
		<Page automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled">
			<AppText>{t("settings.deleteWarning")}</AppText>
			<TextField
				name="confirmation"
				label={t("settings.typeWord", { word })}
				value={typed}
				onChange={setTyped}
				problem={typed === refused ? new Problem("wrongWord") : undefined}
				autoCapitalize="characters"
				autoCorrect={false}
			/>
			<ActionButton
				look="danger"
				icon="trash-outline"
				label={t("settings.deleteAll")}
				onPress={() => (isSameText(typed, word) ? write(deleteEverything) : setRefused(typed))}
				testID="confirm"
			/>
		</Page>
	);
}
