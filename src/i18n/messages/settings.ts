import { bilingual } from "../bilingual";

export const settings = bilingual(
	{
		title: "Settings",
		waterGoal: "Daily water goal (%{unit})",
		sleepGoal: "Sleep goal (hours)",
		activityGoal: "Activity goal (minutes)",
		targetWeight: "Target weight (%{unit})",
		weekStart: "Week starts on",
		units: "Units",
		metric: "Metric (kg, ml)",
		imperial: "Imperial (lb, fl oz)",
		onThisPhone: "On this phone",
		notifications: "Notifications",
		permission: { granted: "Allowed", denied: "Not allowed", undetermined: "Asked for at your first reminder or fast" },
		openSystem: "Open system settings",
		onlyOnPhone: "On an iPhone, this opens the system settings.",
		language: "Language",
		languageFollows: "English, following the device",
		privacy: "Your data",
		backupExcluded:
			"It stays on this phone and is left out of iCloud backup, so only a backup that you save somewhere else outlives the phone.",
		backupNotExcluded:
			"The app sends nothing, but it couldn't leave your data out of the phone's own backups, so a backup may hold it. To be sure that it outlives the phone, save a backup somewhere else.",
		deleteAll: "Delete all data",
		deleteWarning:
			"This deletes every task, event, goal, health entry, fast and reminder, resets your settings and cancels all notifications. It can't be undone.\n\nIt can't reach backups or spreadsheets that you saved: delete those in Files.",
		leftovers: {
			notifications:
				"Your records are deleted, but some notifications are left. The app tries again when it next starts.",
			files:
				"Your records are deleted, but a copy in the app's own folders is left. The app tries again when it next starts.",
			choices:
				"Your records are deleted, but a few remembered choices are left. The app tries again when it next starts.",
		},
		deleteWord: "DELETE",
		typeWord: "Type %{word} to confirm",
	},
	{
		title: "Ajustes",
		waterGoal: "Meta diária de água (%{unit})",
		sleepGoal: "Meta de sono (horas)",
		activityGoal: "Meta de atividade (minutos)",
		targetWeight: "Meta de peso (%{unit})",
		weekStart: "Primeiro dia da semana",
		units: "Unidades",
		metric: "Métricas (kg, ml)",
		imperial: "Imperiais (lb, fl oz)",
		onThisPhone: "Neste celular",
		notifications: "Notificações",
		permission: {
			granted: "Permitidas",
			denied: "Não permitidas",
			undetermined: "Pedidas no primeiro lembrete ou jejum",
		},
		openSystem: "Abrir ajustes do sistema",
		onlyOnPhone: "Em um iPhone, isto abre os ajustes do sistema.",
		language: "Idioma",
		languageFollows: "Português, conforme o aparelho",
		privacy: "Seus dados",
		backupExcluded:
			"Ficam neste celular e fora do backup do iCloud, então só um backup que você salvar em outro lugar os protege se o celular se perder.",
		backupNotExcluded:
			"O app não envia nada, mas não conseguiu deixar seus dados fora dos backups do celular, que podem contê-los. Para não perder nada, salve um backup em outro lugar.",
		deleteAll: "Apagar todos os dados",
		deleteWarning:
			"Isto apaga todas as tarefas, eventos, metas, registros de saúde, jejuns e lembretes, redefine seus ajustes e cancela todas as notificações. Não é possível desfazer.\n\nOs backups e as planilhas que você salvou continuam onde estão. Para apagá-los, use o app Arquivos.",
		leftovers: {
			notifications: "Seus registros foram apagados, mas restam algumas notificações. O app tenta de novo ao reabrir.",
			files: "Seus registros foram apagados, mas resta uma cópia nas pastas do app. Ele tenta de novo ao reabrir.",
			choices: "Seus registros foram apagados, mas restam algumas escolhas lembradas. O app tenta de novo ao reabrir.",
		},
		deleteWord: "APAGAR",
		typeWord: "Digite %{word} para confirmar",
	},
);
