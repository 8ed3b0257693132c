import { useState } from "react";
import { Keyboard } from "react-native";
import { ActionButton, AppText, TextField } from "@/components";
import { resetLiveName } from "@/database/otherFiles";
import { attempt, dismissAllToasts, relaunch } from "@/hooks";
import { t } from "@/i18n";
import { wipeRecords } from "@/settings";
import { Problem } from "@/utils/problems";
import { isSameText } from "@/utils/readText";

export default function DeleteAllForm() {
	const [typed, setTyped] = useState("");
	const [refused, setRefused] = useState<string>();
	const word = t("settings.deleteWord");

	async function deleteEverything(): Promise<void> {
		Keyboard.dismiss();
		// An Undo that is still showing would bring a record back.
		dismissAllToasts();
		await wipeRecords();
		resetLiveName();
		relaunch();
	}

	return (
		<>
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
				onPress={() => (isSameText(typed, word) ? attempt(deleteEverything) : setRefused(typed))}
				testID="confirm"
			/>
		</>
	);
}
