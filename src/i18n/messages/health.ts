import { bilingual } from "../bilingual";

export const entries = bilingual(
	{
		replaced: "Replaced %{before} with %{after}",
		goal: "Goal %{amount}",
		target: "Target %{amount}",
		reached: "Goal reached",
		log: "Log",
		briefDuration: "%{hours} h %{minutes}",
		backToToday: "Back to today",
		countForYesterday: "Count for yesterday",
		countForDayBefore: "Count for the day before",
		countedForYesterday: "Counted for yesterday",
		added: "Added %{amount}",
	},
	{
		replaced: "Substituído: %{before} por %{after}",
		goal: "Meta %{amount}",
		target: "Meta %{amount}",
		reached: "Meta alcançada",
		log: "Registrar",
		briefDuration: "%{hours} h %{minutes}",
		backToToday: "Voltar para hoje",
		countForYesterday: "Contar para ontem",
		countForDayBefore: "Contar para o dia anterior",
		countedForYesterday: "Contado para ontem",
		added: "Adicionado: %{amount}",
	},
);

export const sleep = bilingual(
	{
		title: "Sleep",
		bedtime: "Bedtime",
		wakeTime: "Wake time",
		quality: "Quality (5 is best)",
		qualityOf: "Quality %{quality} of 5",
		date: "Day of waking",
		replaceTitle: "Replace this night's sleep?",
		replaceMessage: "This day already has %{before} of sleep. The new entry has %{after}.",
		length: "Time asleep",
		replace: "Replace",
	},
	{
		title: "Sono",
		bedtime: "Hora de dormir",
		wakeTime: "Hora de acordar",
		quality: "Qualidade (5 é a melhor)",
		qualityOf: "Qualidade %{quality} de 5",
		date: "Dia em que acordou",
		replaceTitle: "Substituir o sono desta noite?",
		replaceMessage: "Este dia já tem %{before} de sono. O novo registro tem %{after}.",
		length: "Tempo de sono",
		replace: "Substituir",
	},
);

export const activity = bilingual(
	{
		title: "Activity",
		type: "Type",
		types: { walk: "Walk", run: "Run", cycling: "Cycling", gym: "Gym", other: "Other" },
		minutes: "Minutes",
		steps: "Steps",
		stepCount: { one: "%{count} step", other: "%{count} steps" },
	},
	{
		title: "Atividade",
		type: "Tipo",
		types: { walk: "Caminhada", run: "Corrida", cycling: "Ciclismo", gym: "Academia", other: "Outra" },
		minutes: "Minutos",
		steps: "Passos",
		stepCount: { one: "%{count} passo", other: "%{count} passos" },
	},
);

export const weight = bilingual(
	{
		title: "Weight",
		field: "Weight (%{unit})",
	},
	{
		title: "Peso",
		field: "Peso (%{unit})",
	},
);

export const water = bilingual(
	{
		title: "Water",
		field: "Amount (%{unit})",
		otherHint: "Adds another amount",
	},
	{
		title: "Água",
		field: "Quantidade (%{unit})",
		otherHint: "Adiciona outra quantidade",
	},
);
