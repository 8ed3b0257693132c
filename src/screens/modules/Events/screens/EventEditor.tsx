import { useState } from "react";
import { EditorFrame, EmptyNotice, withRecord, type EditorProps } from "@/components";
import { commit, newId } from "@/database";
import { useForm, useToday, useZone } from "@/hooks";
import { showNearDay, t } from "@/i18n";
import type { Routes } from "@/types/routes";
import EventFormFields from "../components/EventFormFields";
import { eventInSeries, eventTable, type EventInSeries } from "../database";
import type { EventFields } from "../types";
import { blankFields, checkEvent, draftOf, fieldsOf } from "../utils/draft";
import { occurrenceOf, occurrencesOn } from "../utils/occurrences";
import { nextDay, scheduleOf } from "../utils/schedule";
import { finalPart, newEvent } from "../utils/series";
import { deleteOccurrence, saveOccurrence } from "../writes";

type Props = EditorProps<Routes["EventEditor"], EventInSeries>;

function EventForm({ date, listedOn = date, saved }: Props) {
	const zone = useZone();
	const today = useToday();
	const schedule = saved && scheduleOf(saved.event);
	const day = schedule?.event.repeat === "none" ? schedule.firstDay : date;
	const shown = schedule && fieldsOf(occurrenceOf(schedule, day, zone), finalPart(saved.parts)?.lastDay ?? null);

	function placeOf(fields: EventFields) {
		const event = newEvent("", { ...fields, lastDay: null }, zone);
		const landing = scheduleOf(event);
		if (occurrencesOn([event], listedOn, zone).length > 0) return;
		return showNearDay(nextDay(landing, landing.firstDay) ?? landing.firstDay, today);
	}

	const form = useForm({
		initial: ({ now }) => draftOf(shown ?? blankFields(date, now)),
		check: (draft) => checkEvent(draft, shown),
		save: (edited: EventFields) =>
			shown
				? saveOccurrence(saved.event, day, { shown, edited, zone })
				: commit(eventTable.put(newEvent(newId(), edited, zone))),
		placeOf,
	});
	return (
		<EditorFrame form={form} onDelete={saved && (() => deleteOccurrence(saved.event, day))}>
			<EventFormFields form={form} isNew={!saved} />
		</EditorFrame>
	);
}

/** An old notification can name an occurrence that is gone. It is asked once, since saving may itself take the day away. */
function EventEditor(props: Props) {
	const { date, saved } = props;
	const [isGone] = useState(
		() => saved && saved.event.repeat !== "none" && nextDay(scheduleOf(saved.event), date) !== date,
	);
	if (isGone) return <EmptyNotice emoji="🍃" title={t("events.gone")} hint={t("form.goneHint")} />;
	return <EventForm {...props} />;
}

const Screen = withRecord<EventInSeries, Routes["EventEditor"]>({ byId: eventInSeries }, EventEditor);

/** Another occurrence of the same event gets a form of its own. */
export default function OccurrenceEditor({ route }: { route: { params: Routes["EventEditor"] } }) {
	return <Screen key={route.params.date} route={route} />;
}
