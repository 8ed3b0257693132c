import { journey, saveWith, tapAll } from "../support/journey";
import { dayFrom, reminder, stamp, TODAY } from "../support/rows";

const [YESTERDAY, TOMORROW] = [dayFrom(TODAY, -1), dayFrom(TODAY, 1)];
const smallHours = { now: stamp(TODAY, "01:10") };
const evening = { now: stamp(TODAY, "22:00") };

export const meantDay = [
	journey(
		"a mood from the small hours counts for yesterday in one tap, and keeps its time",
		smallHours,
		async (user) => {
			await tapAll(user, "quick-mood-2", "count-for-yesterday");
			await user.sees("toast", "Counted for yesterday");
			await user.misses("today-mood-average");
			await user.tap("add-note");
			await user.holds("field-date", TODAY);
			await saveWith(user, { note: "Still up" });
			await tapAll(user, "tab-health", "day-previous");
			await user.seesAll("mood-row", [/Bad · 1:10\sAM.*Still up/]);
			await tapAll(user, "mood-row", "count-for-yesterday", "save");
			await user.sees("toast", "Saved: Today");
		},
	),

	journey("so does water, until 04:00", smallHours, async (user) => {
		await tapAll(user, "water-add-500", "count-for-yesterday");
		await user.sees("water-total", /^0\//);
		await tapAll(user, "tab-health", "day-previous", "card-water", "entry-row");
		await saveWith(user, { ml: "400" });
		await user.sees("card-water", "400 ml");
		await user.wait(3 * 3_600_000);
		await tapAll(user, "tab-today", "water-add-250");
		await user.sees("toast", "Added 250 ml");
		await user.misses("count-for-yesterday");
	}),

	journey("choosing yesterday's date too does not shift a mood twice", smallHours, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-3", "count-for-yesterday");
		await saveWith(user, { date: YESTERDAY });
		await user.sees("toast", "Saved: Yesterday");
	}),

	journey(
		"a check-in that is answered after midnight counts for the day that it asked about",
		{ now: stamp(TODAY, "23:57"), records: { reminders: [reminder("How was your day?", "23:58", { isCheckIn: 1 })] } },
		async (user) => {
			await user.wait(60_000);
			await user.isNotified("Medicine: How was your day?");
			await user.returnAt(stamp(TOMORROW, "07:20"));
			await user.respond("open");
			await user.sees("count-for-yesterday");
			await tapAll(user, "field-score-5", "save");
			await user.sees("toast", "Saved: Yesterday");
			await tapAll(user, "tab-health", "day-previous");
			await user.seesAll("mood-row", [/Great · 7:20/]);
		},
	),

	journey(
		"a blank form moves on with the clock, and one that was typed in says where it went",
		evening,
		async (user) => {
			await tapAll(user, "tab-health", "card-mood");
			await user.returnAt(stamp(TOMORROW, "07:30"));
			await user.holds("field-date", TOMORROW);
			await tapAll(user, "field-score-4", "save");
			await user.seesAll("mood-row", [/Good · 7:30/]);
			await user.misses("toast");

			await tapAll(user, "card-mood", "field-score-2");
			await user.returnAt(stamp(dayFrom(TODAY, 2), "07:30"));
			await user.tap("save");
			await user.sees("toast", "Saved: Yesterday");
		},
	),

	journey("last night's draft, once discarded, leaves a form for this morning", evening, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-2");
		await user.returnAt(stamp(TOMORROW, "07:30"));
		await user.restart();
		await tapAll(user, "resume-draft", "draft-action", "yes", "field-score-4", "save");
		await user.sees("day-title", "January 7");
		await user.seesAll("mood-row", [/Good · 7:30/]);
	}),

	journey("a day that is filled in counts by time of day only if a time was chosen", {}, async (user) => {
		await tapAll(user, "tab-health", "card-mood", "field-score-1");
		await saveWith(user, { date: dayFrom(TODAY, -3) });
		await tapAll(user, "day-previous", "card-mood", "field-score-2", "save", "card-mood", "field-score-5");
		await saveWith(user, { at: "15:00" });
		await tapAll(user, "open-mood-history", "mood-view-patterns");
		await user.sees("mood-time-afternoon", /5\.0.*1 entry/);
	}),
];
