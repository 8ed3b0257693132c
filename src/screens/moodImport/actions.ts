import { create } from "zustand";
import { newId } from "@/database";
import { askToConfirm, offerUndo, showToast } from "@/hooks";
import { t } from "@/i18n";
import { MESSAGES } from "@/i18n/messages";
import { pickFile } from "@/screens/backup/files";
import { runJob } from "@/screens/backup/jobs";
import type { OnProgress } from "@/screens/backup/types";
import { addImport, countEditedSince, loadKnownMoods, takeBackImport, type KnownMoods } from "@/screens/modules/Mood";
import { stampNow } from "@/utils/timestamps";
import type { Answers, MoodFile } from "./types";
import { entriesOf, newTagNames } from "./utils/newMoods";
import { planImport, type Settled } from "./utils/planImport";
import { knownWords, orderOf, OWN_SCALE, scalesFor } from "./utils/questions";
import { IMPORT_LIMIT, readMoodFile } from "./utils/readMoodFile";

/** The file that the import's screen shows, with what the phone had when it was picked. */
export const usePickedFile = create<{ picked?: { file: MoodFile; known: KnownMoods } }>(() => ({}));

/** Has the user pick a file, and calls `open` if it has moods. */
export function pickMoodFile(open: () => void): Promise<void> {
	return runJob("import", async (onProgress) => {
		const bytes = await pickFile(IMPORT_LIMIT);
		if (!bytes) return null;

		onProgress(0.2);
		const known = await loadKnownMoods();
		usePickedFile.setState({ picked: { file: readMoodFile(bytes), known } });
		open();
		return null;
	});
}

/** Undefined while the order of day and month, or the scale, still has to be chosen. */
export function settle(file: MoodFile, answers: Answers): Settled | undefined {
	const found = orderOf(file);
	const order = typeof found === "string" ? found : answers.order;
	const scale = scalesFor(file).length > 0 ? answers.scale : OWN_SCALE;
	const ownWords = [MESSAGES.mood.en, MESSAGES.mood.pt].map(({ word }) => Object.values(word));
	return order && scale && { order, scale, faces: answers.faces, words: knownWords(file, ownWords), now: stampNow() };
}

/** It is planned anew in the write, against what the phone has by then. */
export async function importMoods(file: MoodFile, settled: Settled, onProgress: OnProgress): Promise<void> {
	const added = await addImport((known) => {
		const { fresh } = planImport(file, settled, known);
		const tags = newTagNames(fresh, known.tags).map((name) => ({ id: newId(), name }));
		return { tags, entries: entriesOf(fresh, [...known.tags, ...tags], settled.now) };
	}, onProgress);

	if (added)
		offerUndo({ about: added.id, message: t("moodImport.done", { count: added.count }) }, () =>
			takeBack(added.id, false),
		);
}

/** An Undo asks only if it would lose an edit. */
export async function takeBack(id: string, alwaysAsks: boolean): Promise<void> {
	const edited = await countEditedSince(id);
	const message = [t("moodImport.takeBackMessage"), edited > 0 && t("moodImport.takeBackEdited", { count: edited })]
		.filter(Boolean)
		.join(" ");
	const question = { title: t("moodImport.takeBackTitle"), message, action: t("moodImport.takeBackAction") };
	if ((alwaysAsks || edited > 0) && !(await askToConfirm(question))) return;

	await takeBackImport(id);
	showToast({ about: id, message: t("moodImport.takenBack") });
}
