import { getCalendars, getLocales } from "expo-localization";
import { create } from "zustand";

type DeviceLocale = {
	language: "en" | "pt";
	/** The app's language with the device's region, so that dates are in its order but never in a third language. */
	dateTag: string;
	region: string | null;
	timeTag: string;
	hourCycle: "h12" | "h23";
	decimalMark: string;
	groupMark: string;
	formatters: Map<string, Intl.DateTimeFormat>;
};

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
		region: regionCode,
		timeTag: languageTag,
		hourCycle: is24Hour ? "h23" : "h12",
		decimalMark: decimalSeparator ?? ".",
		groupMark: digitGroupingSeparator ?? "",
		formatters: new Map(),
	};
}

const useLocale = create<DeviceLocale>(readDevice);

export const deviceLocale = useLocale.getState;

/** Asks the device for its language and formats again. */
export function readLocale(): void {
	const locale = readDevice();
	if (JSON.stringify(locale) !== JSON.stringify(deviceLocale())) useLocale.setState(locale);
}

/** Differs whenever the device's language or formats do, so a screen keyed by it is worded anew. */
export function useLocaleKey(): string {
	return useLocale((locale) => JSON.stringify(locale));
}
