import { memo, useCallback, useState } from "react";
import {
	Afterwards,
	Banner,
	DayBeforeField,
	EditorFrame,
	Field,
	MomentField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { newId } from "@/database";
import { feelTap, placeOfEntry, useForm, useOpenInPlace, useQuery, useZone } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { afterPicking, dayPickedIn } from "@/utils/readMoment";
import { MOOD_NOTE_LIMIT } from "@/utils/readText";
import MoodEntries from "../components/MoodEntries";
import MoodScale from "../components/MoodScale";
import TagField from "../components/TagField";
import { moodTable, STORED_TAGS, UNSAVED_MOODS } from "../database";
import { isHeld } from "../draftKeeper";
import type { MoodDraft, MoodEntry, MoodScore, UnsavedMood } from "../types";
import { useDraftKeeper } from "../useDraftKeeper";
import { blankDraft, checkMood, draftFor, editsOf, moodDraftOf, pickedIn } from "../utils/draft";
import { removeMood, saveMood } from "../writes";

type Props = EditorProps<Routes["MoodEditor"], MoodEntry>;

function MoodForm({
	date,
	saved,
	draftId,
	askedAbout,
	startsInNote,
	found,
}: Props & { found: UnsavedMood | undefined }) {
	const zone = useZone();
	const openInPlace = useOpenInPlace("MoodEditor");
	const [resumed, setResumed] = useState(found);
	const [id] = useState(() => saved?.id ?? draftId ?? found?.draft.id ?? newId());
	const keeper = useDraftKeeper(id);

	const form = useForm<MoodDraft, MoodEntry>({
		openedOn: date,
		record: id,
		initial: ({ now, day }) =>
			saved ? moodDraftOf(saved) : blankDraft(id, askedAbout ?? day, now, askedAbout !== undefined),
		restored: resumed && editsOf(resumed),
		check: (draft, now) => checkMood(draft, now, !saved),
		save: (mood) => keeper.replaceBy(() => saveMood(mood, saved, askedAbout)),
		placeOf: placeOfEntry,
		onUnsaved: (edits, untouched) => keeper.keep(edits && { ...untouched, ...edits, touched: Object.keys(edits) }),
	});
	const { dayBehind } = form;
	const score = form.field("score");
	const at = form.field("at");

	function pickScore(picked: MoodScore): void {
		feelTap();
		score.onChange(picked);
	}

	async function startOver(): Promise<void> {
		if (await form.discard()) setResumed(undefined);
	}

	// The rows keep one handler, so that typing does not draw them again.
	const openRow = useCallback(
		(entry: MoodEntry) => entry.id !== id && openInPlace({ date: dayBehind, id: entry.id }),
		[id, dayBehind, openInPlace],
	);

	return (
		<EditorFrame
			form={form}
			onDelete={saved && (() => keeper.replaceBy((unsaved) => removeMood(id, unsaved)))}
			footer={<MoodEntries date={dayPickedIn(at.value)} onOpen={openRow} />}
		>
			{resumed && (
				<Banner
					icon="create-outline"
					message={t("mood.draftRestored")}
					action={t("mood.discardDraft")}
					onAction={startOver}
					testID="draft"
				/>
			)}
			<Field name="score" label={t("mood.title")} problem={score.problem}>
				<MoodScale value={score.value} onPick={pickScore} testID="field-score" />
			</Field>
			<DayBeforeField {...at} />
			<TextField
				{...form.field("note")}
				label={t("mood.note")}
				placeholder={t("mood.notePrompt")}
				optional
				multiline
				limit={MOOD_NOTE_LIMIT}
				autoFocus={startsInNote}
			/>
			<Afterwards>
				<TagField {...form.field("tagIds")} />
				<MomentField
					{...at}
					onChange={(moment) => at.onChange(afterPicking(at.value, saved ? moment : pickedIn(zone, moment)))}
					label={t("form.when")}
				/>
			</Afterwards>
		</EditorFrame>
	);
}

const SteadyForm = memo(MoodForm);

/** The draft is looked for once, so that writing it or saving the mood does not draw the form again. */
function MoodEditor(props: Props) {
	const unsaved = useQuery(UNSAVED_MOODS);
	const hasTags = useQuery(STORED_TAGS) !== undefined;
	const [opening, setOpening] = useState<{ found: UnsavedMood | undefined }>();
	if (!opening && unsaved && hasTags) {
		const free = unsaved.filter(({ draft }) => !isHeld(draft.id));
		setOpening({ found: draftFor(free, props.askedAbout ?? props.date, props.saved?.id ?? props.draftId) });
	}
	return opening && <SteadyForm {...props} {...opening} />;
}

export default withRecord<MoodEntry, Routes["MoodEditor"]>(moodTable, MoodEditor);
