import { showDuration, t } from "@/i18n";

export const showTimeLeft = (minutes: number): string => t("fasting.left", { time: showDuration(minutes) });
