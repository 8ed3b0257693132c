import { showDuration, t } from "@/i18n";
import type { ActivityEntry } from "./types";

export const showActivity = ({ type, minutes }: ActivityEntry): string =>
	`${t(`activity.types.${type}`)} · ${showDuration(minutes)}`;
