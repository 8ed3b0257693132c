import { AppText, ChoiceField, EditorFrame, MomentField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { placeOfEntry, removeIfConfirmed, useForm, useToday, type Form } from "@/hooks";
import { showDuration, showNearDay, t } from "@/i18n";
import type { Routes } from "@/types/routes";
import type { Timestamp } from "@/types/time";
import { refuse, type Checked } from "@/utils/problems";
import { dayOf } from "@/utils/timestamps";
import { fastTable, neighboursOf } from "../database";
import type { Fast, FastProtocol } from "../types";
import { protocolChoices, useProtocols } from "../useProtocols";
import {
	checkFastTimes,
	draftOf,
	fieldAtFault,
	minutesIn,
	overlapping,
	usualPastFast,
	type FastDraft,
} from "../utils/draft";
import { startedAt } from "../utils/timer";

async function refusingOverlap(
	checked: Checked<Fast>,
	saved: Fast | undefined,
	now: Timestamp,
): Promise<Checked<Fast>> {
	if (!("value" in checked) || checked.value === saved) return checked;
	const fast = checked.value;
	const [other] = overlapping(fast, await neighboursOf(fast.id, fast.start), now);
	return other ? refuse(fieldAtFault(fast, saved, other), "overlap") : checked;
}

function TimeFields({ field, draft }: Pick<Form<FastDraft>, "field" | "draft">) {
	const minutes = minutesIn(draft);
	return (
		<>
			<MomentField {...field("start")} label={t("form.start")} />
			{draft.end && <MomentField {...field("end")} value={draft.end} label={t("form.end")} />}
			{minutes !== undefined && (
				<AppText kind="cardHeading" tone="accent" testID="fast-length">
					{t("fasting.length", { time: showDuration(minutes) })}
				</AppText>
			)}
		</>
	);
}

function SavedFastForm({ fast, isEnding }: { fast: Fast; isEnding: boolean }) {
	const form = useForm<FastDraft, Fast>({
		initial: ({ now }) => draftOf(fast, isEnding, now),
		check: (draft, now) => refusingOverlap(checkFastTimes(draft, fast, now), fast, now),
		save: (checked) => commit(fastTable.put(checked, fast)),
		placeOf: ({ start }) => (fast.end ? placeOfEntry({ date: dayOf(start) }, dayOf(fast.start)) : undefined),
	});
	return (
		<EditorFrame form={form} onDelete={() => removeIfConfirmed(t("fasting.deleteTitle"), fastTable.remove(fast.id))}>
			<TimeFields {...form} />
		</EditorFrame>
	);
}

function PastFastForm({ offered, chosen }: { offered: FastProtocol[]; chosen: FastProtocol }) {
	const today = useToday();
	const form = useForm({
		initial: ({ now, id }) => ({ id, protocolId: chosen.id, ...usualPastFast(chosen.fastHours, now) }),
		check(draft, now) {
			const protocol = offered.find(({ id }) => id === draft.protocolId) ?? chosen;
			const started = startedAt(draft.id, protocol, draft.start.original);
			return refusingOverlap(checkFastTimes(draft, started, now), undefined, now);
		},
		save: (checked: Fast) => commit(fastTable.put(checked)),
		// History is long, so any new fast may land out of sight.
		placeOf: ({ start }) => showNearDay(dayOf(start), today),
	});
	return (
		<EditorFrame form={form}>
			<ChoiceField {...form.field("protocolId")} label={t("fasting.protocol")} choices={protocolChoices(offered)} />
			<TimeFields {...form} />
		</EditorFrame>
	);
}

function FastEditor({ saved, isEnding = false }: EditorProps<Routes["FastEditor"], Fast>) {
	const { offered, chosen } = useProtocols();
	if (saved) return <SavedFastForm fast={saved} isEnding={isEnding} />;
	return chosen && <PastFastForm offered={offered} chosen={chosen} />;
}

export default withRecord(fastTable, FastEditor);
