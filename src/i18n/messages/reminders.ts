import { bilingual } from "../bilingual";

export const reminders = bilingual(
	{
		title: "Reminders",
		one: "Reminder",
		add: "Add a reminder",
		next: "Next reminders",
		earlier: "Earlier days",
		past: "Past",
		off: "Off",
		enabled: "Enabled",
		days: "Days",
		repeats: { once: "Once", daily: "Daily", weekdays: "Weekdays", custom: "Chosen days" },
		category: "Category",
		newCategory: "New…",
		categoryName: "Category name",
		categories: { medicine: "Medicine", health: "Health", work: "Work", personal: "Personal" },
		empty: "No reminders yet",
		emptyHint: "Tap + to add one.",
		deleteTitle: "Delete this reminder?",
	},
	{
		title: "Lembretes",
		one: "Lembrete",
		add: "Adicionar lembrete",
		next: "Próximos lembretes",
		earlier: "Dias anteriores",
		past: "Já passou",
		off: "Desativado",
		enabled: "Ativado",
		days: "Dias",
		repeats: { once: "Uma vez", daily: "Todo dia", weekdays: "Dias úteis", custom: "Dias escolhidos" },
		category: "Categoria",
		newCategory: "Nova…",
		categoryName: "Nome da categoria",
		categories: { medicine: "Remédio", health: "Saúde", work: "Trabalho", personal: "Pessoal" },
		empty: "Nenhum lembrete ainda",
		emptyHint: "Toque em + para adicionar um.",
		deleteTitle: "Apagar este lembrete?",
	},
);

export const notifications = bilingual(
	{
		troubles: {
			denied: "Won't ring: notifications are off.",
			failed: "May not ring: it couldn't be scheduled.",
			overLimit: "Not scheduled: iPhone holds 64 notifications, and others come first.",
		},
		banners: {
			denied: "Notifications are off for this app, so nothing will ring.",
			failed: "Some notifications couldn't be scheduled. Check that they are allowed.",
		},
	},
	{
		troubles: {
			denied: "Não vai tocar: as notificações estão desativadas.",
			failed: "Pode não tocar: não foi possível agendar.",
			overLimit: "Não agendado: o iPhone guarda 64 notificações, e outras vêm antes.",
		},
		banners: {
			denied: "As notificações deste app estão desativadas, então nada vai tocar.",
			failed: "Algumas notificações não foram agendadas. Veja se estão permitidas.",
		},
	},
);
