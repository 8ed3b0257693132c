import { bilingual } from "../bilingual";

export const repeats = bilingual(
	{
		none: "Never",
		daily: "Daily",
		weekdays: "Weekdays",
		weekly: "Weekly",
		monthly: "Monthly",
		yearly: "Yearly",
		custom: "Custom",
		every: "Every",
		days: "Days",
		units: {
			day: { one: "day", other: "days" },
			week: { one: "week", other: "weeks" },
			month: { one: "month", other: "months" },
			year: { one: "year", other: "years" },
		},
		interval: {
			day: { one: "Every day", other: "Every %{count} days" },
			week: { one: "Every week", other: "Every %{count} weeks" },
			month: { one: "Every month", other: "Every %{count} months" },
			year: { one: "Every year", other: "Every %{count} years" },
		},
		onDays: "%{interval} on %{days}",
		scopes: { one: "Only this one", later: "This and later ones" },
	},
	{
		none: "Nunca",
		daily: "Todo dia",
		weekdays: "Dias úteis",
		weekly: "Toda semana",
		monthly: "Todo mês",
		yearly: "Todo ano",
		custom: "Personalizar",
		every: "A cada",
		days: "Dias",
		units: {
			day: { one: "dia", other: "dias" },
			week: { one: "semana", other: "semanas" },
			month: { one: "mês", other: "meses" },
			year: { one: "ano", other: "anos" },
		},
		interval: {
			day: { one: "Todo dia", other: "A cada %{count} dias" },
			week: { one: "Toda semana", other: "A cada %{count} semanas" },
			month: { one: "Todo mês", other: "A cada %{count} meses" },
			year: { one: "Todo ano", other: "A cada %{count} anos" },
		},
		onDays: "%{interval}: %{days}",
		scopes: { one: "Só desta vez", later: "Desta vez em diante" },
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
		passed: "Its alert won't ring: that time has already passed.",
	},
	{
		title: "Alerta",
		none: "Nenhum",
		0: "Na hora",
		10: "10 min antes",
		60: "1 hora antes",
		1440: "1 dia antes",
		untimed: "Sem horário, vale como %{time}.",
		passed: "O alerta não vai tocar: esse horário já passou.",
	},
);
