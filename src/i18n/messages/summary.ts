import { bilingual } from "../bilingual";

export const summary = bilingual(
	{
		title: "Daily Summary",
		placeholder: "Log something to see your summary.",
		placeholderHint: "Mood, sleep, water, activity and tasks all count.",
		scoreOf: "Score %{score} of 100",
		parts: {
			one: "Out of 100, from the one part with data",
			other: "Out of 100, the average of %{count} parts with data",
		},
		metrics: "What makes the score",
		against: "%{amount} of %{goal}",
		unlogged: "Not logged · goal %{goal}",
		noTasks: "None due",
		target: "target %{target}",
		unscored: "not scored",
		share: "%{percent}% → %{points} pts",
		moodRule:
			"Mood counts as (the day's average − 1) ÷ 4, so 1 is 0% and 5 is 100%. Each part with data is worth an equal share of the 100 points.",
		notesTitle: "Notes",
		notes: {
			"low-sleep": {
				today: "Low sleep and low mood today.",
				past: "Low sleep and low mood.",
				reason: "Sleep was %{sleep} (under 6 h) and mood %{mood} (2 or less).",
			},
			hydration: {
				today: "You're under half of your water goal. There's still time for a glass.",
				past: "Water was under half of your goal.",
				reason: "%{water} logged, of a goal of %{goal}.",
			},
			active: {
				today: "Active and in good spirits today.",
				past: "Active and in good spirits.",
				reason: "Activity was %{activity} (30 min or more) and mood %{mood} (4 or more).",
			},
		},
		weightUp: "Your weight is above its 7-day average.",
		weightDown: "Your weight is below its 7-day average.",
		weightReason: "%{weight} is more than %{limit} from the average of %{average}.",
	},
	{
		title: "Resumo do dia",
		placeholder: "Registre algo para ver seu resumo.",
		placeholderHint: "Humor, sono, água, atividade e tarefas contam.",
		scoreOf: "Pontuação %{score} de 100",
		parts: { one: "De 100, pela única parte com dados", other: "De 100, a média de %{count} partes com dados" },
		metrics: "O que forma a pontuação",
		against: "%{amount} de %{goal}",
		unlogged: "Sem registro · meta %{goal}",
		noTasks: "Nenhuma para o dia",
		target: "meta %{target}",
		unscored: "não pontua",
		share: "%{percent}% → %{points} pts",
		moodRule:
			"O humor conta como (média do dia − 1) ÷ 4: 1 vale 0% e 5 vale 100%. Cada parte com dados vale uma fatia igual dos 100 pontos.",
		notesTitle: "Observações",
		notes: {
			"low-sleep": {
				today: "Pouco sono e humor baixo hoje.",
				past: "Pouco sono e humor baixo.",
				reason: "Sono de %{sleep} (menos de 6 h) e humor %{mood} (2 ou menos).",
			},
			hydration: {
				today: "Você está abaixo da metade da meta de água. Ainda dá tempo de um copo.",
				past: "A água ficou abaixo da metade da meta.",
				reason: "Registrado: %{water}, de uma meta de %{goal}.",
			},
			active: {
				today: "Movimento e bom humor hoje.",
				past: "Movimento e bom humor.",
				reason: "Atividade de %{activity} (30 min ou mais) e humor %{mood} (4 ou mais).",
			},
		},
		weightUp: "Seu peso está acima da média de 7 dias.",
		weightDown: "Seu peso está abaixo da média de 7 dias.",
		weightReason: "%{weight} fica a mais de %{limit} da média de %{average}.",
	},
);

export const week = bilingual({ title: "The week", open: "See the week" }, { title: "A semana", open: "Ver a semana" });
