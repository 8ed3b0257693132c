import { bilingual } from "../bilingual";

export const today = bilingual(
	{
		add: "Add",
		schedule: "Schedule",
		healthEntry: "Health entry",
		empty: "Nothing planned today",
		emptyHint: "Start with something small.",
		logWater: "Log water",
	},
	{
		add: "Adicionar",
		schedule: "Agenda",
		healthEntry: "Registro de saúde",
		empty: "Nada planejado para hoje",
		emptyHint: "Comece com algo simples.",
		logWater: "Registrar água",
	},
);
