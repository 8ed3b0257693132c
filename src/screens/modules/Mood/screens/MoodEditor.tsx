import { memo, useCallback, useLayoutEffect, useRef, useState } from "react";
import {
	Afterwards,
	Banner,
	EditorFrame,
	Field,
	MomentField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { newId } from "@/database";
import { feelTap, placeOfEntry, removeWithUndo, useForm, useQuery, useRouter, useZone } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { isDay } from "@/utils/days";
import { NOTE_LIMIT } from "@/utils/readText";
import { stampNow } from "@/utils/timestamps";
import MoodEntries from "../components/MoodEntries";
import MoodScale from "../components/MoodScale";
import TagField from "../components/TagField";
import { moodTable, STORED_TAGS, UNSAVED_MOODS } from "../database";
import { isHeld } from "../draftKeeper";
import type { MoodDraft, MoodEntry, MoodScore, UnsavedMood } from "../types";
import { useDraftKeeper } from "../useDraftKeeper";
import { blankDraft, checkMood, draftFor, editsOf, moodDraftOf, pickedIn } from "../utils/draft";
import { saveMood } from "../writes";

type Props = EditorProps<Routes["MoodEditor"], MoodEntry>;

function MoodForm({ date, saved, startsInNote, found }: Props & { found: UnsavedMood | undefined }) {
	const router = useRouter();
	const zone = useZone();
	const [resumed, setResumed] = useState(found);
	const [blank] = useState(() => blankDraft(saved?.id ?? found?.draft.id ?? newId(), date, stampNow()));
	const untouched = saved ? moodDraftOf(saved) : blank;
	const { id } = untouched;
	const keeper = useDraftKeeper(id);
	const form = useForm<MoodDraft, MoodEntry>({
		initial: () => untouched,
		restored: resumed && editsOf(resumed),
		check: checkMood,
		save: (mood) => keeper.replaceBy(() => saveMood(mood, saved)),
		placeOf: (mood) => placeOfEntry(mood, date),
		onUnsaved: (edits) => keeper.keep(edits && { ...untouched, ...edits, touched: Object.keys(edits) }),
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
			<Afterwards>
				<TagField {...form.field("tagIds")} />
				<MomentField
					{...at}
					onChange={(moment) => at.onChange(saved ? moment : pickedIn(zone, moment))}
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
		setOpening({ found: draftFor(free, props.date, props.saved?.id ?? props.draftId) });
	}
	return opening && <SteadyForm {...props} {...opening} />;
}

export default withRecord<MoodEntry, Routes["MoodEditor"]>(moodTable, MoodEditor);
