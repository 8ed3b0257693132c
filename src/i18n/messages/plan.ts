import { bilingual } from "../bilingual";

export const plan = bilingual(
	{
		tasks: "Tasks",
		calendar: "Calendar",
		goals: "Goals",
	},
	{
		tasks: "Tarefas",
		calendar: "Calendário",
		goals: "Metas",
	},
);

export const tasks = bilingual(
	{
		title: "Tasks",
		one: "Task",
		add: "Add a task",
		overdue: "Overdue",
		progress: "%{done} of %{due} done",
		dueDate: "Due date",
		priority: "Priority",
		priorities: { high: "High", medium: "Medium", low: "Low" },
		priorityOf: { high: "High priority", medium: "Medium priority", low: "Low priority" },
		filters: { today: "Today", upcoming: "Upcoming", undated: "No date", done: "Done" },
		empty: {
			today: "Nothing left for today",
			upcoming: "Nothing coming up",
			undated: "No tasks without a date",
			done: "Nothing done yet",
		},
		emptyHint: "Tap + to add a task.",
		deleted: "Deleted: %{title}",
		deleteTitle: "Delete this task?",
	},
	{
		title: "Tarefas",
		one: "Tarefa",
		add: "Adicionar tarefa",
		overdue: "Atrasadas",
		progress: "%{done} de %{due} concluídas",
		dueDate: "Data",
		priority: "Prioridade",
		priorities: { high: "Alta", medium: "Média", low: "Baixa" },
		priorityOf: { high: "Prioridade alta", medium: "Prioridade média", low: "Prioridade baixa" },
		filters: { today: "Hoje", upcoming: "Próximas", undated: "Sem data", done: "Concluídas" },
		empty: {
			today: "Nada pendente para hoje",
			upcoming: "Nada pela frente",
			undated: "Nenhuma tarefa sem data",
			done: "Nada concluído ainda",
		},
		emptyHint: "Toque em + para adicionar uma tarefa.",
		deleted: "Apagada: %{title}",
		deleteTitle: "Apagar esta tarefa?",
	},
);

export const goals = bilingual(
	{
		one: "Goal",
		add: "Add a goal",
		target: "Target",
		unit: "Unit",
		week: "Week",
		progress: "Progress",
		thisWeek: "This week",
		empty: "No goals for this week",
		emptyHint: "Tap + to set one.",
		deleteTitle: "Delete this goal?",
	},
	{
		one: "Meta",
		add: "Adicionar meta",
		target: "Alvo",
		unit: "Unidade",
		week: "Semana",
		progress: "Progresso",
		thisWeek: "Esta semana",
		empty: "Nenhuma meta nesta semana",
		emptyHint: "Toque em + para criar uma.",
		deleteTitle: "Apagar esta meta?",
	},
);

export const repeats = bilingual(
	{ none: "Never", daily: "Daily", weekdays: "Weekdays", weekly: "Weekly", monthly: "Monthly", yearly: "Yearly" },
	{
		none: "Nunca",
		daily: "Todo dia",
		weekdays: "Dias úteis",
		weekly: "Toda semana",
		monthly: "Todo mês",
		yearly: "Todo ano",
	},
);

export const alertChoice = bilingual(
	{
		title: "Alert",
		none: "None",
		0: "At the time",
		10: "10 min before",
		60: "1 hour before",
		1440: "1 day before",
		untimed: "Without a time, it counts from %{time}.",
	},
	{
		title: "Alerta",
		none: "Nenhum",
		0: "Na hora",
		10: "10 min antes",
		60: "1 hora antes",
		1440: "1 dia antes",
		untimed: "Sem horário, vale como %{time}.",
	},
);
