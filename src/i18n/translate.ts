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

const translator = new I18n({ en: allIn("en"), pt: allIn("pt") });

// One pass, because the library's own would also fill in placeholders that stand in the user's text.
translator.interpolate = (_, message, values) =>
	message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
		const value: string | number = values[name];
		return typeof value === "number" ? showNumber(value) : value;
	});

// A screen asks for dozens of these on each draw, and the library's look-up is slow.
const plainMessages: Record<"en" | "pt", Partial<Record<MessageKey, string>>> = { en: {}, pt: {} };

/** A message in the device's language. Numbers among the values take the device's format; `count` picks the plural. */
export function t(key: MessageKey, values?: Record<string, string | number>): string {
	const { language: locale } = deviceLocale();
	if (values) return translator.t(key, { ...values, locale });
	const message: string = plainMessages[locale][key] ?? translator.t(key, { locale });
	plainMessages[locale][key] = message;
	return message;
}
