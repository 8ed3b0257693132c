import { bilingual } from "../bilingual";

export const trends = bilingual(
	{
		title: "Trends",
		metric: "Metric",
		period: "Period",
		days: "%{days} days",
		empty: "Nothing logged in this period",
		emptyHint: "Log an entry in Health, or step to an earlier period.",
	},
	{
		title: "Tendências",
		metric: "Métrica",
		period: "Período",
		days: "%{days} dias",
		empty: "Nada registrado neste período",
		emptyHint: "Faça um registro em Saúde ou volte a um período anterior.",
	},
);
