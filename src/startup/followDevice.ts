import { AppState } from "react-native";
import { readClock } from "@/hooks";
import { readLocale } from "@/i18n";
import { MINUTE } from "@/utils/timestamps";

function tickEachMinute(): () => void {
	let timer: ReturnType<typeof setTimeout>;
	function wait(): void {
		timer = setTimeout(
			() => {
				readClock();
				wait();
			},
			MINUTE - (Date.now() % MINUTE),
		);
	}
	wait();
	return () => clearTimeout(timer);
}

/** Keeps the clock, the zone and the locale in step with the device, until the returned function is called. */
export function followDevice(): () => void {
	const stopTicking = tickEachMinute();
	const foreground = AppState.addEventListener("change", (state) => {
		if (state !== "active") return;
		readLocale();
		readClock();
	});
	return () => {
		stopTicking();
		foreground.remove();
	};
}
