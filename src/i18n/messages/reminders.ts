import { bilingual } from "../bilingual";

export const reminders = bilingual(
	{
		title: "Reminders",
		one: "Reminder",
		add: "Add a reminder",

		doneAt: "Done %{time}",
		snoozedUntil: "Snoozed until %{time}",
		unticked: "Unticked: %{title}",
		lastDays: "Last %{days} days",
		tickCount: { one: "Done once", other: "Done %{count} times" },
		states: { ticked: "Done", unticked: "Not ticked", notDue: "Not due" },
		doneOn: "%{day} · done at",
		tick: "Mark as done",
		untick: "Untick",
		earlyTitle: "Mark “%{title}” as done already?",
		earlyMessage: "Today's isn't due until %{time}.",
		earlier: "Earlier days",
		past: "Past",
		off: "Off",
		enabled: "Enabled",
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

		doneAt: "Feito às %{time}",
		snoozedUntil: "Adiado até %{time}",
		unticked: "Desmarcado: %{title}",
		lastDays: "Últimos %{days} dias",
		tickCount: { one: "Feito 1 vez", other: "Feito %{count} vezes" },
		states: { ticked: "Feito", unticked: "Não marcado", notDue: "Não previsto" },
		doneOn: "%{day} · feito às",
		tick: "Marcar como feito",
		untick: "Desmarcar",
		earlyTitle: "Já marcar “%{title}” como feito?",
		earlyMessage: "O de hoje é só às %{time}.",
		earlier: "Dias anteriores",
		past: "Já passou",
		off: "Desativado",
		enabled: "Ativado",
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

export const categories = bilingual(
	{
		title: "Categories",
		used: "In use",
		unused: "No reminders",
		usedHint: "A category can be deleted once no reminder is in it, past ones included.",
		deleteTitle: "Delete this category?",
		empty: "No categories",
		emptyHint: "Name one when you add a reminder.",
	},
	{
		title: "Categorias",
		used: "Em uso",
		unused: "Sem lembretes",
		usedHint: "Uma categoria só pode ser apagada quando não tem nenhum lembrete, nem os que já passaram.",
		deleteTitle: "Apagar esta categoria?",
		empty: "Nenhuma categoria",
		emptyHint: "Crie uma ao adicionar um lembrete.",
	},
);

export const checkIn = bilingual(
	{
		title: "Daily check-in",
		offer: "Add a daily check-in",
		hint: "A reminder at %{time} to log your mood",
		question: "How was your day?",
		added: "Check-in set for %{time}",
	},
	{
		title: "Check-in diário",
		offer: "Ativar o check-in diário",
		hint: "Um lembrete às %{time} para registrar seu humor",
		question: "Como foi seu dia?",
		added: "Check-in marcado para as %{time}",
	},
);

export const notifications = bilingual(
	{
		troubles: {
			denied: "Won't ring: notifications are off.",
			failed: "May not ring: it couldn't be scheduled.",
			overLimit: "Not scheduled yet: iPhone holds 64 notifications, and others come first.",
		},
		banners: {
			denied: "Notifications are off for this app, so nothing will ring.",
			failed: "Some notifications couldn't be scheduled or cancelled. Check that they are allowed.",
		},
		pushedOut: {
			one: "“%{title}” isn't scheduled for now: iPhone holds 64 notifications.",
			other: "%{count} notifications, “%{title}” among them, aren't scheduled for now: iPhone holds 64 notifications.",
		},
		actions: { open: "Open", done: "Done", snooze: "Snooze 10 minutes" },
		gone: "That notification was about something that has been deleted.",
	},
	{
		troubles: {
			denied: "Não vai tocar: as notificações estão desativadas.",
			failed: "Pode não tocar: não foi possível agendar.",
			overLimit: "Ainda não agendado: o iPhone guarda 64 notificações, e outras vêm antes.",
		},
		banners: {
			denied: "As notificações deste app estão desativadas, então nada vai tocar.",
			failed: "Algumas notificações não foram agendadas ou canceladas. Veja se estão permitidas.",
		},
		pushedOut: {
			one: "“%{title}” ficou sem notificação por enquanto: o iPhone guarda só 64.",
			other: "%{count} notificações, entre elas “%{title}”, não foram agendadas por enquanto: o iPhone guarda só 64.",
		},
		actions: { open: "Abrir", done: "Feito", snooze: "Adiar 10 minutos" },
		gone: "Essa notificação era sobre algo que foi apagado.",
	},
);
