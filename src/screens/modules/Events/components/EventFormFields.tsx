import { useRef } from "react";
import { AlertField, MomentField, PickerField, RepeatField, SwitchField, TextField } from "@/components";
import type { Form } from "@/hooks";
import { t } from "@/i18n";
import { Problem } from "@/utils/problems";
import { readMoment, type Moment } from "@/utils/readMoment";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { endAfterMove, endAfterSwitch, type EventDraft } from "../utils/draft";

type Props = { form: Form<EventDraft>; isNew: boolean };

export default function EventFormFields({ form, isNew }: Props) {
	const { draft } = form;
	// A date that is being typed passes through unreadable ones, which must not lose the length.
	const readableStart = useRef(draft.start);

	function moveStart(start: Moment): void {
		if (!(readMoment(draft.start) instanceof Problem)) readableStart.current = draft.start;
		form.change({ start, end: endAfterMove({ ...draft, start: readableStart.current }, start) });
	}

	return (
		<>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={isNew} />
			<SwitchField
				{...form.field("allDay")}
				onChange={(allDay) => form.change({ allDay, end: endAfterSwitch(draft, allDay) })}
				label={t("events.allDay")}
			/>
			<MomentField {...form.field("start")} onChange={moveStart} label={t("form.start")} dateOnly={draft.allDay} />
			<MomentField {...form.field("end")} label={t("form.end")} dateOnly={draft.allDay} />
			<RepeatField {...form.field("repeat")} />
			{draft.repeat.choice !== "none" && (
				<PickerField {...form.field("lastDay")} mode="date" label={t("events.lastDay")} optional />
			)}
			<AlertField {...form.field("alert")} hasTime={!draft.allDay} />
			<TextField {...form.field("notes")} label={t("form.notes")} limit={NOTE_LIMIT} optional multiline />
		</>
	);
}
