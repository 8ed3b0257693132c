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
		showMoreOf: "Show more (%{count})",
		clearSearch: "Clear the search",
		nothingFound: "Nothing found",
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
		showMoreOf: "Mostrar mais (%{count})",
		clearSearch: "Limpar a busca",
		nothingFound: "Nada encontrado",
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
		year: { previous: "Previous year", next: "Next year" },
		period: { previous: "Previous period", next: "Next period" },
	},
	{
		day: { previous: "Dia anterior", next: "Próximo dia" },
		week: { previous: "Semana anterior", next: "Próxima semana" },
		month: { previous: "Mês anterior", next: "Próximo mês" },
		year: { previous: "Ano anterior", next: "Próximo ano" },
		period: { previous: "Período anterior", next: "Próximo período" },
	},
);
