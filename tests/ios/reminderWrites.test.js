import { testFailedWrites } from "../support/failedWrites";
import { CATEGORIES, reminder, stamp, TODAY } from "../support/rows";

const TO_CATEGORIES = ["tab-reminders", "open-categories", "category-row"];

testFailedWrites({
	"ticking a reminder": [[], {}, ["due-reminder-checkbox"]],
	"unticking a reminder": [
		[],
		{},
		["due-reminder-checkbox"],
		{
			reminders: [reminder("Pill", "08:00", { id: "pill" })],
			reminderTicks: [{ reminderId: "pill", date: TODAY, at: stamp(TODAY, "08:05") }],
		},
	],
	"adding the check-in": [["tab-health", "open-mood-history"], {}, ["check-in-offer"]],
	"renaming a category": [TO_CATEGORIES, { name: "Pills" }, ["save"]],
	"deleting a category": [
		TO_CATEGORIES,
		{},
		["delete", "yes"],
		{ reminders: [reminder("Report", "09:00", { categoryId: CATEGORIES[2] })] },
	],
});
