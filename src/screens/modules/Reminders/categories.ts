import { newId } from "@/database";
import { t, type MessageKey } from "@/i18n";
import { isSameText } from "@/utils/readText";
import type { ReminderCategory } from "./types";

export const HEALTH_CATEGORY_ID = "00000000-0000-4000-8000-00000000c002";
const PERSONAL_CATEGORY_ID = "00000000-0000-4000-8000-00000000c004";

/** The categories that the format seeds. Until renamed, they are stored in English and shown in the device's language. */
const BUILT_IN_NAMES: Partial<Record<string, MessageKey>> = {
	"00000000-0000-4000-8000-00000000c001": "reminders.categories.medicine",
	[HEALTH_CATEGORY_ID]: "reminders.categories.health",
	"00000000-0000-4000-8000-00000000c003": "reminders.categories.work",
	[PERSONAL_CATEGORY_ID]: "reminders.categories.personal",
};

const NEW_COLORS = ["#8E4EC6", "#12A594", "#D6409F", "#978365"] as const;

export const isBuiltInCategory = (id: string): boolean => id in BUILT_IN_NAMES;

export function categoryLabel({ id, name, isRenamed }: ReminderCategory): string {
	const key = BUILT_IN_NAMES[id];
	return key && !isRenamed ? t(key) : name;
}

/** Where a new reminder starts: Personal, or the newest if that was removed. */
export function startingCategory(categories: readonly ReminderCategory[]): ReminderCategory | undefined {
	return categories.find(({ id }) => id === PERSONAL_CATEGORY_ID) ?? categories.at(-1);
}

export function labelOfCategory(categories: readonly ReminderCategory[], id: string): string {
	const category = categories.find((candidate) => candidate.id === id);
	return category ? categoryLabel(category) : "";
}

/** The category that is stored or shown under this name, ignoring case. */
export function findCategory(categories: readonly ReminderCategory[], name: string): ReminderCategory | undefined {
	return categories.find((category) => isSameText(category.name, name) || isSameText(categoryLabel(category), name));
}

/** The category with this name, or else a new one. */
export function categoryNamed(categories: readonly ReminderCategory[], name: string): ReminderCategory {
	const color = NEW_COLORS[categories.length % NEW_COLORS.length] ?? NEW_COLORS[0];
	return findCategory(categories, name) ?? { id: newId(), name, color, isRenamed: false };
}
