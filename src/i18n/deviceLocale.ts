import { getCalendars, getLocales } from "expo-localization";

type DeviceLocale = {
	language: "en" | "pt";
	/** The app's language with the device's region, so that dates are in its order but never in a third language. */
	dateTag: string;
	timeTag: string;
	hourCycle: "h12" | "h23";
	decimalMark: string;
	groupMark: string;
	formatters: Map<string, Intl.DateTimeFormat>;
};

let current: DeviceLocale | undefined;

function readDevice(): DeviceLocale {
	const [{ languageCode, languageTag, regionCode, decimalSeparator, digitGroupingSeparator }] = getLocales();
	const [{ uses24hourClock }] = getCalendars();
	// A browser does not say, so there the language decides.
	const is24Hour =
		uses24hourClock ?? !new Intl.DateTimeFormat(languageTag, { hour: "numeric" }).resolvedOptions().hour12;
	const language = languageCode === "pt" ? "pt" : "en";
	return {
		language,
		dateTag: regionCode ? `${language}-${regionCode}` : language,
		timeTag: languageTag,
		hourCycle: is24Hour ? "h23" : "h12",
		decimalMark: decimalSeparator ?? ".",
		groupMark: digitGroupingSeparator ?? "",
		formatters: new Map(),
	};
}

export function deviceLocale(): DeviceLocale {
	return (current ??= readDevice());
}

/** Makes the next text ask the device for its language and formats again. */
export function forgetLocale(): void {
	current = undefined;
}

/** Differs whenever the device's language or formats do. */
export function localeSignature(): string {
	return JSON.stringify(deviceLocale());
}
