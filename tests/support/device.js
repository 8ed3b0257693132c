import { readDeviceZone } from "@/utils/zone";

/** What the stand-ins for native modules report. */
export const device = { zone: "UTC", locale: "en-US", uses24hourClock: false, notifier: undefined, backup: null };

// As under Hermes: a new formatter sees the device's zone, while Date's local getters go on in the old one.
const RealFormat = Intl.DateTimeFormat;
Intl.DateTimeFormat = function (tag, options) {
	return new RealFormat(tag, { timeZone: device.zone, ...options });
};

export function setZone(zone) {
	device.zone = zone;
	readDeviceZone();
}

export function setLocale(locale, uses24hourClock = locale !== "en-US") {
	Object.assign(device, { locale, uses24hourClock });
	// Loading it reads the device, which must exist by then.
	require("@/i18n").readLocale();
}
