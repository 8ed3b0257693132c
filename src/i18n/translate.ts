import { I18n } from "i18n-js";
import { deviceLocale } from "./deviceLocale";
import { MESSAGES } from "./messages";
import { showNumber } from "./numbers";

type Message = string | { one: string; other: string };

type KeysOf<Tree> = {
	[Key in keyof Tree & (string | number)]: Tree[Key] extends Message ? `${Key}` : `${Key}.${KeysOf<Tree[Key]>}`;
}[keyof Tree & (string | number)];

export type MessageKey = KeysOf<{ [Area in keyof typeof MESSAGES]: (typeof MESSAGES)[Area]["en"] }>;

function allIn(language: "en" | "pt"): Record<string, object> {
	return Object.fromEntries(Object.entries(MESSAGES).map(([area, messages]) => [area, messages[language]]));
}

const translator = new I18n();
// Handed to the constructor, they would be copied deeply at launch.
translator.translations = { en: allIn("en"), pt: allIn("pt") };
// The library's own would also fill in placeholders that stand in the user's text.
translator.interpolate = (_, message) => message;

// A screen asks for dozens of messages on each draw, and the library's look-up is slow.
const found = new Map<string, string>();

/** A message in the device's language. Numbers among the values take the device's format; `count` picks the plural. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
	const locale = deviceLocale().language;
	const count = values?.count === 1 ? 1 : 2;
	const name = `${locale} ${count} ${key}`;
	const message: string = found.get(name) ?? translator.t(key, { locale, count });
	found.set(name, message);
	return message.replace(/%\{(\w+)\}/g, (placeholder, field: string) => {
		const value = values?.[field] ?? placeholder;
		return typeof value === "number" ? showNumber(value) : value;
	});
}
