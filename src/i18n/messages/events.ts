import { bilingual } from "../bilingual";

export const events = bilingual(
	{
		title: "Events",
		one: "Event",
		add: "Add an event",
		allDay: "All day",
		hasEvents: "has events",
		repeats: { none: "Never", daily: "Daily", weekly: "Weekly" },
		empty: "No events",
		emptyHint: "Tap + to add one on this day.",
		deleteTitle: "Delete this event?",
		deleteRepeatTitle: "Delete this event and all its repeats?",
	},
	{
		title: "Eventos",
		one: "Evento",
		add: "Adicionar evento",
		allDay: "Dia inteiro",
		hasEvents: "tem eventos",
		repeats: { none: "Nunca", daily: "Todo dia", weekly: "Toda semana" },
		empty: "Nenhum evento",
		emptyHint: "Toque em + para adicionar um neste dia.",
		deleteTitle: "Apagar este evento?",
		deleteRepeatTitle: "Apagar este evento e todas as repetições?",
	},
);
