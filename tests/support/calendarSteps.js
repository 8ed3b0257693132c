import { saveWith, tapAll } from "./journey";

/** Checks the rows of some days of the month in sight, given as `{ "01-08": ["Yoga"] }`. */
export async function seesDays(user, days) {
	for (const [day, rows] of Object.entries(days)) {
		await user.tap(`calendar-2027-${day}`);
		await user.seesAll("event-row", rows);
	}
}

export async function changeOn(user, day, fields, scope) {
	await tapAll(user, `calendar-2027-${day}`, "event-row");
	await saveWith(user, fields);
	await user.answer(`scope-${scope}`);
}

export async function deleteOn(user, day, scope) {
	await tapAll(user, `calendar-2027-${day}`, "event-row", "delete");
	await user.answer(`scope-${scope}`);
}
