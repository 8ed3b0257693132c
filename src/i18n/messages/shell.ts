import { bilingual } from "../bilingual";

export const common = bilingual(
	{
		today: "Today",
		yesterday: "Yesterday",
		tomorrow: "Tomorrow",
		minutes: "%{minutes} min",
		hours: "%{hours} h",
		hoursMinutes: "%{hours} h %{minutes} min",
		save: "Save",
		cancel: "Cancel",
		close: "Close",
		back: "Back",
		delete: "Delete",
		undo: "Undo",
		history: "History",
		showMore: "Show more",
		notLogged: "Not logged",
		entryDeleted: "Entry deleted",
		noWayBack: "This can't be undone.",
		saveFailed: "Couldn't save, try again",
	},
	{
		today: "Hoje",
		yesterday: "Ontem",
		tomorrow: "Amanhã",
		minutes: "%{minutes} min",
		hours: "%{hours} h",
		hoursMinutes: "%{hours} h %{minutes} min",
		save: "Salvar",
		cancel: "Cancelar",
		close: "Fechar",
		back: "Voltar",
		delete: "Apagar",
		undo: "Desfazer",
		history: "Histórico",
		showMore: "Mostrar mais",
		notLogged: "Sem registro",
		entryDeleted: "Registro apagado",
		noWayBack: "Não é possível desfazer.",
		saveFailed: "Não foi possível salvar, tente novamente",
	},
);

export const tabs = bilingual(
	{
		Today: "Today",
		Plan: "Plan",
		Health: "Health",
		Fasting: "Fasting",
		Reminders: "Reminders",
	},
	{
		Today: "Hoje",
		Plan: "Planejar",
		Health: "Saúde",
		Fasting: "Jejum",
		Reminders: "Lembretes",
	},
);

export const stepper = bilingual(
	{
		day: { previous: "Previous day", next: "Next day" },
		week: { previous: "Previous week", next: "Next week" },
		month: { previous: "Previous month", next: "Next month" },
		period: { previous: "Previous period", next: "Next period" },
	},
	{
		day: { previous: "Dia anterior", next: "Próximo dia" },
		week: { previous: "Semana anterior", next: "Próxima semana" },
		month: { previous: "Mês anterior", next: "Próximo mês" },
		period: { previous: "Período anterior", next: "Próximo período" },
	},
);

export const today = bilingual(
	{
		add: "Add",
		healthEntry: "Health entry",
		empty: "Nothing planned today",
		emptyHint: "Start with something small.",
		logWater: "Log water",
	},
	{
		add: "Adicionar",
		healthEntry: "Registro de saúde",
		empty: "Nada planejado para hoje",
		emptyHint: "Comece com algo simples.",
		logWater: "Registrar água",
	},
);

export const failure = bilingual(
	{
		retry: "Retry",
		unopened: {
			title: "Your data couldn't be opened",
			hint: "Nothing was deleted. Check that the phone has free space and that the app is open only once.",
		},
		damaged: {
			title: "Your data file is damaged",
			hint: "It has been left as it is, so that it can still be recovered. Deleting the app would delete it.",
		},
		newer: {
			title: "Your data is from a newer version",
			hint: "It has been left as it is. Install the newer version of the app to open it.",
		},
		unexpected: { title: "Something went wrong", hint: "All that you saved is still on this phone." },
	},
	{
		retry: "Tentar novamente",
		unopened: {
			title: "Não foi possível abrir seus dados",
			hint: "Nada foi apagado. Veja se há espaço livre no celular e se o app está aberto só uma vez.",
		},
		damaged: {
			title: "Seu arquivo de dados está danificado",
			hint: "Ele foi mantido como está, para que ainda possa ser recuperado. Apagar o app também apagaria o arquivo.",
		},
		newer: {
			title: "Seus dados são de uma versão mais nova",
			hint: "Eles foram mantidos como estão. Instale a versão mais nova do app para abri-los.",
		},
		unexpected: { title: "Algo deu errado", hint: "Tudo o que você salvou continua neste celular." },
	},
);
