import { bilingual } from "../bilingual";

export const failure = bilingual(
	{
		retry: "Retry",
		unread: "Something couldn't be loaded, so this may be out of date.",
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
		unread: "Algo não pôde ser carregado, então isto pode estar desatualizado.",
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
