import { EditorFrame, withRecord, type EditorProps } from "@/components";
import { placeOfEntry, useForm, useToday, type Form } from "@/hooks";
import { showNearDay } from "@/i18n";
import type { Routes } from "@/types/routes";
import type { Timestamp } from "@/types/time";
import { refuse, type Checked } from "@/utils/problems";
import type { Moment } from "@/utils/readMoment";
import { dayOf } from "@/utils/timestamps";
import FastFields from "../components/FastFields";
import { fastTable, neighboursOf } from "../database";
import type { Fast, FastProtocol } from "../types";
import { protocolChoices, useProtocols } from "../useProtocols";
import { checkFastTimes, draftOf, fieldAtFault, overlapping, pastFastTimes, type FastDraft } from "../utils/draft";
import { startedAt, withProtocol } from "../utils/timer";
import { removeFast, saveFast } from "../writes";

async function refusingOverlap(
	checked: Checked<Fast>,
	saved: Fast | undefined,
	now: Timestamp,
): Promise<Checked<Fast>> {
	if (!("value" in checked)) return checked;
	const fast = checked.value;
	if (fast.start === saved?.start && fast.end === saved.end) return checked;
	const [other] = overlapping(fast, await neighboursOf(fast.id, fast.start), now);
	return other ? refuse(fieldAtFault(fast, saved, other), "overlap") : checked;
}

type Draft = Record<"start" | "end", Moment | null> & { protocolId: string };

function SavedFastForm({ fast, offered, isEnding }: { fast: Fast; offered: FastProtocol[]; isEnding: boolean }) {
	// Its own protocol may have been changed or removed since, and the fast keeps it as it was.
	function corrected({ protocolId }: Draft): Fast {
		const protocol = offered.find(({ id }) => id === protocolId && id !== fast.protocolId);
		return protocol ? withProtocol(fast, protocol) : fast;
	}
	const own = { value: fast.protocolId, label: fast.protocolName };
	const choices = protocolChoices(offered).map((choice) => (choice.value === own.value ? own : choice));

	const form = useForm<Draft & FastDraft, Fast>({
		initial: ({ now }) => ({ protocolId: fast.protocolId, ...draftOf(fast, isEnding, now) }),
		check: (draft, now) => refusingOverlap(checkFastTimes(draft, corrected(draft), now), fast, now),
		save: (checked) => saveFast(checked, fast),
		placeOf: ({ start }) => (fast.end ? placeOfEntry({ date: dayOf(start) }, dayOf(fast.start)) : undefined),
	});

	return (
		<EditorFrame form={form} onDelete={() => removeFast(fast.id)}>
			<FastFields
				field={form.field}
				fast={corrected(form.draft)}
				times={form.draft}
				protocols={choices.includes(own) ? choices : [...choices, own]}
			/>
		</EditorFrame>
	);
}

function PastFastForm({ offered, chosen }: { offered: FastProtocol[]; chosen: FastProtocol }) {
	const today = useToday();

	function filledIn(draft: Draft): { fast: Fast; times: FastDraft } {
		const protocol = offered.find(({ id }) => id === draft.protocolId) ?? chosen;
		const times = pastFastTimes(draft, protocol.fastHours, form.opening.now);
		return { times, fast: startedAt(form.opening.id, protocol, times.start.original) };
	}

	const form: Form<Draft> = useForm<Draft, Fast>({
		initial: () => ({ protocolId: chosen.id, start: null, end: null }),
		check(draft, now) {
			const { fast, times } = filledIn(draft);
			return refusingOverlap(checkFastTimes(times, fast, now), undefined, now);
		},
		save: (checked) => saveFast(checked),
		// History is long, so any new fast may land out of sight.
		placeOf: ({ start }) => showNearDay(dayOf(start), today),
	});

	return (
		<EditorFrame form={form}>
			<FastFields field={form.field} {...filledIn(form.draft)} protocols={protocolChoices(offered)} />
		</EditorFrame>
	);
}

function FastEditor({ saved, isEnding = false }: EditorProps<Routes["FastEditor"], Fast>) {
	const { offered, chosen } = useProtocols();
	if (saved) return chosen && <SavedFastForm fast={saved} offered={offered} isEnding={isEnding} />;
	return chosen && <PastFastForm offered={offered} chosen={chosen} />;
}

export default withRecord(fastTable, FastEditor);
