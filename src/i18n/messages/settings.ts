import { bilingual } from "../bilingual";

export const settings = bilingual(
	{
		title: "Settings",
		waterGoal: "Daily water goal (%{unit})",
		sleepGoal: "Sleep goal (hours)",
		activityGoal: "Activity goal (minutes)",
		targetWeight: "Target weight (%{unit})",
		tracked: "What I track",
		trackedHint: "What you switch off is hidden everywhere. Its records are kept, and come back with the switch.",
		fastStays: "Stays until you end or delete the fast that is running",
		weekStart: "Week starts on",
		units: "Units",
		metric: "Metric (kg, ml)",
		imperial: "Imperial (lb, fl oz)",
		onThisPhone: "On this phone",
		notifications: "Notifications",
		permission: { granted: "Allowed", denied: "Not allowed", undetermined: "Asked for when first needed" },
		openSystem: "Open system settings",
		onlyOnPhone: "On an iPhone, this opens the system settings.",
		language: "Language",
		languageFollows: "English, as on this phone",
		privacy: "Your data",
		backupExcluded:
			"It stays on this phone and is left out of iCloud backup, so only a backup that you save somewhere else outlives the phone.",
		backupNotExcluded:
			"The app sends nothing, but it couldn't leave your data out of the phone's own backups, so a backup may hold it. To be sure that it outlives the phone, save a backup somewhere else.",
		deleteAll: "Delete all data",
		deleteWarning:
			"This deletes all that you have planned and logged, resets your settings and cancels all notifications. It can't be undone.\n\nIt can't reach backups or spreadsheets that you saved: delete those in Files.",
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
		tracked: "O que eu acompanho",
		trackedHint:
			"O que você desliga some de todas as telas. Os registros ficam guardados e voltam quando você liga de novo.",
		fastStays: "Fica até você encerrar ou apagar o jejum atual",
		weekStart: "Primeiro dia da semana",
		units: "Unidades",
		metric: "Métricas (kg, ml)",
		imperial: "Imperiais (lb, fl oz)",
		onThisPhone: "Neste celular",
		notifications: "Notificações",
		permission: {
			granted: "Permitidas",
			denied: "Não permitidas",
			undetermined: "Pedidas quando forem necessárias",
		},
		openSystem: "Abrir ajustes do sistema",
		onlyOnPhone: "Em um iPhone, isto abre os ajustes do sistema.",
		language: "Idioma",
		languageFollows: "Português, como neste celular",
		privacy: "Seus dados",
		backupExcluded:
			"Ficam neste celular e fora do backup do iCloud, então só um backup que você salvar em outro lugar os protege se o celular se perder.",
		backupNotExcluded:
			"O app não envia nada, mas não conseguiu deixar seus dados fora dos backups do celular, que podem contê-los. Para não perder nada, salve um backup em outro lugar.",
		deleteAll: "Apagar todos os dados",
		deleteWarning:
			"Isto apaga tudo o que você planejou e registrou, redefine seus ajustes e cancela todas as notificações. Não é possível desfazer.\n\nOs backups e as planilhas que você salvou continuam onde estão. Para apagá-los, use o app Arquivos.",
		leftovers: {
			notifications: "Seus registros foram apagados, mas restam algumas notificações. O app tenta de novo ao reabrir.",
			files: "Seus registros foram apagados, mas resta uma cópia nas pastas do app. Ele tenta de novo ao reabrir.",
			choices: "Seus registros foram apagados, mas restam algumas escolhas lembradas. O app tenta de novo ao reabrir.",
		},
		deleteWord: "APAGAR",
		typeWord: "Digite %{word} para confirmar",
	},
);
