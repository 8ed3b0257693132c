import { useRef } from "react";
import {
	ChoiceField,
	EditorFrame,
	MomentField,
	SwitchField,
	TextField,
	withRecord,
	type EditorProps,
} from "@/components";
import { commit } from "@/database";
import { removeIfConfirmed, useForm } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { daysBetween, isDay, shiftDay } from "@/utils/days";
import type { Moment } from "@/utils/readMoment";
import { NOTE_LIMIT, TITLE_LIMIT } from "@/utils/readText";
import { eventTable } from "../database";
import { EVENT_REPEATS, type CalendarEvent } from "../types";
import { checkEvent, eventDraftOf, newEventDraft } from "../utils/draft";

function EventEditor({ date, saved: event }: EditorProps<Routes["EventEditor"], CalendarEvent>) {
	const form = useForm({
		initial: ({ now, id }) => (event ? eventDraftOf(event) : newEventDraft(id, date, now)),
		check: checkEvent,
		save: (checked: CalendarEvent) => commit(eventTable.put(checked, event)),
	});
	const { start, end, allDay } = form.draft;

	const isEndSet = useRef(false);

	// Moving the start to another day takes the end along, until the user has set the end.
	function moveStart(moved: Moment): void {
		const endDate =
			!isEndSet.current && isDay(start.date) && isDay(end.date) && isDay(moved.date)
				? shiftDay(end.date, daysBetween(start.date, moved.date))
				: end.date;
		form.change({ start: moved, end: { ...end, date: endDate } });
	}

	function setEnd(chosen: Moment): void {
		isEndSet.current = true;
		form.change({ end: chosen });
	}

	const question = t(event?.repeat === "none" ? "events.deleteTitle" : "events.deleteRepeatTitle");
	const repeats = EVENT_REPEATS.map((value) => ({ value, label: t(`events.repeats.${value}`) }));
	return (
		<EditorFrame form={form} onDelete={event && (() => removeIfConfirmed(question, eventTable.remove(event.id)))}>
			<TextField {...form.field("title")} label={t("form.title")} limit={TITLE_LIMIT} autoFocus={!event} />
			<SwitchField {...form.field("allDay")} label={t("events.allDay")} />
			<MomentField {...form.field("start")} onChange={moveStart} label={t("form.start")} dateOnly={allDay} />
			<MomentField {...form.field("end")} onChange={setEnd} label={t("form.end")} dateOnly={allDay} />
			<ChoiceField {...form.field("repeat")} label={t("form.repeat")} choices={repeats} />
			<TextField {...form.field("notes")} label={t("form.notes")} limit={NOTE_LIMIT} optional multiline />
		</EditorFrame>
	);
}

export default withRecord(eventTable, EventEditor);
