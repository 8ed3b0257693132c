import { useState } from "react";
import { ActionButton, ShowMore } from "@/components";
import { useQuery, useRouter, useToday } from "@/hooks";
import { showMoment, t } from "@/i18n";
import type { Day } from "@/types/time";
import { UNSAVED_MOODS } from "../database";
import { stampOfDraft } from "../utils/draft";

/** A restore can leave many. */
const FIRST_SHOWN = 2;

/** The way back to what was being written when the app was closed. `date` is the screen's own. */
export default function DraftLinks({ date }: { date: Day }) {
	const router = useRouter();
	const today = useToday();
	const [count, setCount] = useState(FIRST_SHOWN);
	const unsaved = useQuery(UNSAVED_MOODS) ?? [];

	const links = unsaved.slice(0, count).map(({ draft, isCorrection }) => {
		const stamp = stampOfDraft(draft);
		const params = { date, ...(isCorrection ? { id: draft.id } : { draftId: draft.id }) };
		return (
			<ActionButton
				key={draft.id}
				icon="create-outline"
				label={t(isCorrection ? "mood.resumeCorrection" : "mood.resumeDraft", { when: showMoment(stamp, today) })}
				onPress={() => router.navigate("MoodEditor", params)}
				testID="resume-draft"
			/>
		);
	});

	return (
		<>
			{links}
			{unsaved.length > count && (
				<ShowMore count={unsaved.length - count} onPress={() => setCount(count + 10)} testID="more-drafts" />
			)}
		</>
	);
}
