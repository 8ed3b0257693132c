import { useState } from "react";
import { EditorFrame, EmptyNotice, withRecord, type EditorProps } from "@/components";
import { useForm, useZone } from "@/hooks";
import { t } from "@/i18n";
import type { Routes } from "@/types/routes";
import { addAndTell, deleteWithUndo, saveAndTell } from "../actions";
import EventFormFields from "../components/EventFormFields";
import { eventInSeries, type EventInSeries } from "../database";
import type { EventFields } from "../types";
import { blankFields, checkEvent, draftOf, fieldsOf } from "../utils/draft";
import { nextDay } from "../utils/schedule";
import { isRepeating } from "../utils/series";

type Props = EditorProps<Routes["EventEditor"], EventInSeries>;

function EventForm({ date, saved }: Props) {
	const zone = useZone();
	const target = saved && { ...saved, day: date, zone };
	const shown = target && fieldsOf(target);
	const form = useForm({
		openedOn: date,
		record: saved && isRepeating(saved.event) ? `${saved.event.id} ${date}` : undefined,
		initial: ({ now, day }) => draftOf(shown ?? blankFields(day, now)),
		check: (draft) => checkEvent(draft, shown),
		save: (edited: EventFields) => (shown ? saveAndTell(target, { shown, edited }) : addAndTell(edited, zone)),
	});
	return (
		<EditorFrame form={form} onDelete={target && (() => deleteWithUndo(target))}>
			<EventFormFields form={form} isNew={!saved} />
		</EditorFrame>
	);
}

/** An old notification can name an occurrence that is gone. It is asked once, since saving may itself take the day away. */
function EventEditor(props: Props) {
	const { date, saved } = props;
	const [isGone] = useState(() => saved && isRepeating(saved.event) && nextDay(saved.event, date) !== date);
	if (isGone) return <EmptyNotice emoji="🍃" title={t("events.gone")} hint={t("form.goneHint")} />;
	return <EventForm {...props} />;
}

const Screen = withRecord<EventInSeries, Routes["EventEditor"]>({ byId: eventInSeries }, EventEditor);

/** Another occurrence of the same event gets a form of its own. */
export default function OccurrenceEditor({ route }: { route: { params: Routes["EventEditor"] } }) {
	return <Screen key={route.params.date} route={route} />;
}
