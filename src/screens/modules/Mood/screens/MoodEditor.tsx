import { useCallback, useLayoutEffect, useRef, useState } from "react";
import { Banner, EditorFrame, Field, MomentField, TextField, withRecord, type EditorProps } from "@/components";
import { newId } from "@/database";
import { feelTap, placeOfEntry, removeWithUndo, useForm, useQuery, useRouter, useZone, type Form } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { isDay } from "@/utils/days";
import { NOTE_LIMIT } from "@/utils/readText";
import MoodEntries from "../components/MoodEntries";
import MoodScale from "../components/MoodScale";
import TagField from "../components/TagField";
import { moodTable, saveMood, UNSAVED_MOODS } from "../database";
import { isHeld } from "../draftKeeper";
import { useMoodTags } from "../tags";
import type { MoodDraft, MoodEntry, MoodScore, MoodTag, UnsavedMood } from "../types";
import { useDraftKeeper } from "../useDraftKeeper";
import { blankDraft, checkMood, draftFor, editsOf, moodDraftOf, pickedIn } from "../utils/draft";

type Props = EditorProps<Routes["MoodEditor"], MoodEntry>;

type Loaded = { unsaved: UnsavedMood[]; tags: MoodTag[] };

function MoodForm({ date, saved, draftId, startsInNote, unsaved, tags }: Props & Loaded) {
	const router = useRouter();
	const zone = useZone();
	const [resumed, setResumed] = useState(() => {
		const free = unsaved.filter(({ draft }) => !isHeld(draft.id));
		return draftFor(free, date, saved?.id ?? draftId);
	});
	const [id] = useState(() => saved?.id ?? resumed?.draft.id ?? newId());
	const keeper = useDraftKeeper(id);
	const form: Form<MoodDraft> = useForm<MoodDraft, MoodEntry>({
		initial: ({ now }) => (saved ? moodDraftOf(saved) : blankDraft(id, date, now)),
		restored: resumed && editsOf(resumed),
		check: checkMood,
		save: (mood) => keeper.replaceBy(() => saveMood(mood, saved)),
		placeOf: (mood) => placeOfEntry(mood, date),
		onUnsaved: (edits) => keeper.keep(edits && { ...form.draft, ...edits, touched: Object.keys(edits) }),
	});
	const score = form.field("score");
	const at = form.field("at");

	function pickScore(picked: MoodScore): void {
		feelTap();
		score.onChange(picked);
	}

	async function startOver(): Promise<void> {
		if (await form.discard()) setResumed(undefined);
	}

	async function remove(): Promise<void | false> {
		if (!(await form.mayDiscard())) return false;
		await removeWithUndo(moodTable, id, t("mood.deleted"));
		if (form.isChanged || resumed) keeper.keep(null);
	}

	// The rows keep one handler, so that typing does not draw them again.
	const latestStartOver = useRef(startOver);
	useLayoutEffect(() => {
		latestStartOver.current = startOver;
	});
	const openInPlace = useCallback(
		(entry: MoodEntry) =>
			entry.id === id ? latestStartOver.current() : router.replace("MoodEditor", { date: entry.date, id: entry.id }),
		[id, router],
	);

	return (
		<EditorFrame
			form={form}
			onDelete={saved && remove}
			footer={<MoodEntries date={isDay(at.value.date) ? at.value.date : date} onOpen={openInPlace} />}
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
			<TextField
				{...form.field("note")}
				label={t("mood.note")}
				placeholder={t("mood.notePrompt")}
				optional
				multiline
				limit={NOTE_LIMIT}
				autoFocus={startsInNote}
			/>
			<TagField {...form.field("tagIds")} tags={tags} />
			<MomentField
				{...at}
				onChange={(moment) => at.onChange(saved ? moment : pickedIn(zone, moment))}
				label={t("form.when")}
			/>
		</EditorFrame>
	);
}

function MoodEditor(props: Props) {
	const unsaved = useQuery(UNSAVED_MOODS);
	const tags = useMoodTags();
	return unsaved && tags && <MoodForm {...props} unsaved={unsaved} tags={tags} />;
}

export default withRecord<MoodEntry, Routes["MoodEditor"]>(moodTable, MoodEditor);
