import DeleteAllScreen from "@/screens/settings/DeleteAllScreen";
import SettingsScreen from "@/screens/settings/SettingsScreen";
import type { Pushed } from "./pushed";

export const settings = {
	Settings: { title: "settings.title", area: "plan", screen: () => SettingsScreen },
	DeleteAll: { title: "settings.deleteAll", area: "plan", screen: () => DeleteAllScreen },
} satisfies Partial<Pushed>;
