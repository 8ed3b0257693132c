import { useState } from "react";
import { Banner, EditorFrame, Field, MomentField, TextField, withRecord, type EditorProps } from "@/components";
import { newId } from "@/database";
import { placeOfEntry, removeWithUndo, useForm, useQuery, type Form } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { isDay } from "@/utils/days";
import { inBackground } from "@/utils/faults";
import { momentOf } from "@/utils/readMoment";
import { NOTE_LIMIT } from "@/utils/readText";
import { openingStamp } from "@/utils/timestamps";
import { keepMoodDraft, moodTable, saveMood, unsavedMoods } from "../database";
import type { MoodDraft, MoodEntry } from "../types";
import { checkMood, moodDraftOf } from "../utils/draft";
import MoodEntries from "../components/MoodEntries";
import MoodScale from "../components/MoodScale";

type Props = EditorProps<Routes["MoodEditor"], MoodEntry>;

function MoodForm({ date, saved: entry, startsInNote, restored }: Props & { restored: MoodDraft | undefined }) {
	const [isRestored, setIsRestored] = useState(restored !== undefined);
	const [id] = useState(() => entry?.id ?? restored?.id ?? newId());
	const form: Form<MoodDraft> = useForm<MoodDraft, MoodEntry>({
		initial: ({ now }) =>
			entry ? moodDraftOf(entry) : { id, score: null, note: "", at: momentOf(openingStamp(date, now)) },
		restored,
		check: checkMood,
		save: (mood) => saveMood(mood, entry),
		placeOf: (mood) => placeOfEntry(mood, date),
		// If a draft cannot be kept the form still holds the text, and Save reports the failure.
		onUnsaved: (edits) => inBackground(keepMoodDraft(id, edits && { ...form.draft, ...edits })),
	});
	const score = form.field("score");
	const pickedDate = form.draft.at.date;

	async function discardDraft(): Promise<void> {
		if (await form.discard()) setIsRestored(false);
	}

	return (
		<EditorFrame
			form={form}
			onDelete={entry && (() => keepMoodDraft(id, null).then(() => removeWithUndo(moodTable, id, t("mood.deleted"))))}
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

function MoodEditor(props: EditorProps<Routes["MoodEditor"], MoodEntry>) {
	const unsaved = useQuery(unsavedMoods());
	return unsaved && <MoodForm {...props} restored={unsaved.find(({ entry }) => entry?.id === props.id)?.draft} />;
}

export default withRecord(moodTable, MoodEditor);
