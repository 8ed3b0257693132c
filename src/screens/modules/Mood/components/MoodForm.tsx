import { useState } from "react";
import { Banner, EditorFrame, Field, MomentField, TextField } from "@/components";
import { newId } from "@/database";
import { removeWithUndo, useForm } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { isDay } from "@/utils/days";
import { momentOf } from "@/utils/readMoment";
import { NOTE_LIMIT } from "@/utils/readText";
import { openingStamp } from "@/utils/timestamps";
import { keepMoodDraft, moodTable, removeMood, saveMood } from "../database";
import type { MoodDraft, MoodEntry } from "../types";
import { checkMood, moodDraftOf } from "../utils/draft";
import MoodEntries from "./MoodEntries";
import MoodScale from "./MoodScale";

type Props = Routes["MoodEditor"] & { restored: MoodDraft | undefined };

export default function MoodForm({ date, entry, startsInNote, restored }: Props) {
	const [isRestored, setIsRestored] = useState(restored !== undefined);
	const [id] = useState(() => entry?.id ?? restored?.id ?? newId());
	const form = useForm<MoodDraft, MoodEntry>({
		initial: (now) =>
			entry ? moodDraftOf(entry) : { id, score: null, note: "", at: momentOf(openingStamp(date, now)) },
		restored,
		check: checkMood,
		save: saveMood,
		// If a draft cannot be kept the form still holds the text, and Save reports the failure.
		onUnsaved: (draft) => void keepMoodDraft(id, draft).catch(() => undefined),
	});
	const score = form.field("score");
	const pickedDate = form.draft.at.date;

	async function discardDraft(): Promise<void> {
		if (await form.discard()) setIsRestored(false);
	}

	return (
		<EditorFrame
			form={form}
			onDelete={entry && (() => removeWithUndo(moodTable, entry, t("mood.deleted"), () => removeMood(entry)))}
			footer={<MoodEntries date={isDay(pickedDate) ? pickedDate : date} opensBy="replace" />}
		>
			{isRestored && (
				<Banner
					icon="create-outline"
					message={t("mood.draftRestored")}
					action={t("mood.discardDraft")}
					onAction={discardDraft}
					testID="draft"
				/>
			)}
			<Field name="score" label={t("mood.title")} problem={score.problem}>
				<MoodScale value={score.value} onPick={score.onChange} testID="field-score" />
			</Field>
			<TextField
				{...form.field("note")}
				label={t("mood.note")}
				placeholder={t("mood.notePrompt")}
				optional
				multiline
				limit={NOTE_LIMIT}
				autoFocus={startsInNote}
			/>
			<MomentField {...form.field("at")} label={t("form.when")} />
		</EditorFrame>
	);
}
