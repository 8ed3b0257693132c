import type { ComponentType } from "react";
import type { MessageKey } from "@/i18n";
import type { Area } from "@/theme";
import type { Routes, ScreenProps } from "@/types/routes";

export type PushedName = Exclude<keyof Routes, "Tabs">;

/** `screen` is a function, so that a screen's code loads when it is first opened. */
export type Pushed = {
	[Name in PushedName]: { title: MessageKey; area: Area; screen: () => ComponentType<ScreenProps<Name>> };
};
