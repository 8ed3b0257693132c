import { EditorFrame, MomentField, withRecord, type EditorProps } from "@/components";
import { commit } from "@/database";
import { removeIfConfirmed, useForm } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import type { Timestamp } from "@/types/time";
import { refuse, type Checked } from "@/utils/problems";
import { momentOf } from "@/utils/readMoment";
import { instantOf, stampAt } from "@/utils/timestamps";
import { fastTable, neighboursOf } from "../database";
import type { Fast } from "../types";
import { checkFastTimes, overlapsAny, type FastDraft } from "../utils/draft";

function FastEditor({ saved }: EditorProps<Routes["FastEditor"], Fast>) {
	const fast = saved as Fast;

	async function check(draft: FastDraft, now: Timestamp): Promise<Checked<Fast>> {
		const checked = checkFastTimes(draft, fast, now);
		if (!("value" in checked) || checked.value === fast) return checked;
		const others = await neighboursOf(fast.id, checked.value.start);
		return overlapsAny(checked.value, others, now) ? refuse("start", "overlap") : checked;
	}

	const form = useForm<FastDraft, Fast>({
		// History reads as it was written, and a running fast reads in the zone that the user is in.
		initial: () =>
			fast.end
				? { start: momentOf(fast.start), end: momentOf(fast.end) }
				: { start: momentOf(stampAt(instantOf(fast.start))), end: null },
		check,
		save: (checked) => commit(fastTable.put(checked, fast)),
	});
	const end = form.field("end");
	return (
		<EditorFrame form={form} onDelete={() => removeIfConfirmed(t("fasting.deleteTitle"), fastTable.remove(fast.id))}>
			<MomentField {...form.field("start")} label={t("form.start")} />
			{end.value && <MomentField {...end} value={end.value} label={t("form.end")} />}
		</EditorFrame>
	);
}

export default withRecord(fastTable, FastEditor);
