import { journey, saveWith, tapAll } from "../support/journey";
import { fast, stamp, TODAY } from "../support/rows";

const HOUR = 3_600_000;
const twoFasts = [
	fast(stamp("2027-01-03", "20:00"), stamp("2027-01-04", "12:00")),
	fast(stamp("2027-01-04", "20:00"), stamp("2027-01-05", "06:00"), "ended_early"),
];

export const fasting = [
	journey("acceptance 7: a 16:8 fast ended after 17 h is completed", {}, async (user) => {
		await tapAll(user, "tab-fasting", "fast-toggle");
		await user.sees("fast-planned-end", "Tomorrow, 6:00 AM");
		await user.returnAt("2027-01-07T07:00:40-03:00");
		await user.restart();
		await user.sees("fast-elapsed", /^17:00:/);
		await user.tap("fast-toggle");
		await user.sees("fast-toggle", "Start fast");
		await user.tap("open-history");
		await user.seesAll("fast-row", [/Yesterday, 2:00 PM.*16:8 · Completed.*17 h/]);
	}),

	journey("acceptance 8: a fast ended after 1 h is ended early, and its notification never comes", {}, async (user) => {
		await tapAll(user, "tab-fasting", "fast-toggle");
		await user.sees("fast-start");
		await user.wait(HOUR);
		await user.tap("fast-toggle");
		await user.answer("confirm");
		await user.tap("open-history");
		await user.seesAll("fast-row", [/Ended early.*1 h/]);
		await user.wait(16 * HOUR);
		await user.isNotNotified();
	}),

	journey("correcting a running fast's start moves its notification", {}, async (user) => {
		await tapAll(user, "tab-fasting", "fast-toggle", "fast-start");
		await saveWith(user, { "start-time": "15:00" });
		await user.sees("problem-start", "future");
		await saveWith(user, { "start-date": "2027-01-05", "start-time": "22:05" });
		await user.sees("fast-percent", "99%");
		await user.wait(6 * 60_000);
		await user.isNotified("You have fasted for 16 h.");
		await user.tap("tab-today");
		await user.sees("fast-card", /16:0\d:\d\d \(100%\)$/);
		await user.misses("empty");
	}),

	journey(
		"a fast never ends by itself, and stays at zero when the clock is set back",
		{ records: { fasts: [fast(stamp("2027-01-05", "08:00"), null)] } },
		async (user) => {
			await user.tap("tab-fasting");
			await user.sees("fast-elapsed", /^30:00:/);
			await user.returnAt("2027-01-01T10:00:00-03:00");
			await user.sees("fast-elapsed", "00:00:00");
			await tapAll(user, "fast-start", "delete");
			await user.answer("confirm");
			await user.sees("fast-toggle", "Start fast");
		},
	),

	journey(
		"a fast left in the future does not block Start",
		{ records: { fasts: [fast(stamp(TODAY, "13:00"), stamp("2027-01-07", "09:00"))] } },
		async (user) => {
			await tapAll(user, "tab-fasting", "fast-toggle");
			await user.sees("fast-toggle", "End fast");
		},
	),

	journey(
		"edited times may touch but not overlap, and decide the status anew",
		{ records: { fasts: twoFasts } },
		async (user) => {
			await tapAll(user, "tab-fasting", "open-history", "fast-row");
			await saveWith(user, { "start-time": "11:59" });
			await user.sees("problem-start", "overlap another fast");
			await saveWith(user, { "start-date": "2027-01-05" });
			await user.sees("problem-end", "after the start");
			await saveWith(user, { "start-date": "2027-01-04", "start-time": "12:00" });
			await user.seesAll("fast-row", [/Completed.*18 h/, /Completed.*16 h/]);
		},
	),

	journey("a custom protocol is remembered, and hidden with its history kept", {}, async (user) => {
		await tapAll(user, "tab-fasting", "open-protocols");
		await user.seesAll("protocol-row", ["12:12", "14:10", "16:8", "18:6", "20:4"]);
		await saveWith(user, { name: "Long", fastHours: "73" });
		await user.sees("problem-fastHours", "from 1 to 72");
		await saveWith(user, { fastHours: "23,5" });
		await user.sees("fast-toggle");
		await user.restart();
		await user.tap("fast-toggle");
		await user.sees("fast-planned-end", "Tomorrow, 1:30 PM");
		await user.tap("fast-toggle");
		await user.answer("confirm");
		await user.tap("open-protocols");
		await user.tap("protocol-row", "Long");
		await user.tap("delete");
		await user.answer("confirm");
		await user.tap("fast-toggle");
		await user.sees("fast-planned-end", "Tomorrow, 6:00 AM");
		await user.tap("open-history");
		await user.seesAll("fast-row", ["Long · Ended early"]);
	}),

	journey(
		"a double tap on End or Start acts once, and the result can be corrected and undone",
		{ records: { fasts: [fast(stamp("2027-01-05", "21:00"), null)] } },
		async (user) => {
			await user.tap("tab-fasting");
			await user.sees("fast-reached", "Target reached");
			await user.tapTwice("fast-toggle");
			await user.sees("fast-toggle", "Start fast");
			await user.sees("fast-result", /Fast completed17 h106% of your 16 h target/);
			await user.tap("correct-end");
			await saveWith(user, { "end-time": "12:00" });
			await user.sees("fast-result", /Ended early15 h93%/);
			await user.tap("undo");
			await user.sees("fast-elapsed", /^17:0/);
			await user.tap("fast-toggle");
			await user.sees("fast-result");
			await user.returnAt("2027-01-06T16:00:59-03:00");
			await user.sees("last-fast", /Ended 2 h ago.*16:8 · Completed.*17 h/);
			await user.tapTwice("fast-toggle");
			await user.sees("fast-toggle", "End fast");
			await user.tap("open-history");
			await user.seesAll("fast-row", ["17 h"]);
		},
	),

	journey(
		"far past its target, End asks when the fast really ended",
		{ records: { fasts: [fast(stamp("2027-01-04", "20:00"), null)] } },
		async (user) => {
			await tapAll(user, "tab-fasting", "fast-toggle");
			await user.isAsked("Yesterday, 12:00 PM");
			await user.answer("end-at-target");
			await user.sees("fast-result", "Fast completed16 h100%");
			await tapAll(user, "undo", "fast-toggle");
			await user.answer("end-pick");
			await saveWith(user, { "end-time": "13:30" });
			await user.sees("fast-result", "17 h 30 min");
			await tapAll(user, "undo", "fast-toggle", "yes");
			await user.sees("fast-result", "42 h");
		},
	),

	journey(
		"a past fast is added under the overlap rule, and counts in the last 30 days",
		{ records: { fasts: [...twoFasts, fast(stamp("2026-12-06", "10:00"), stamp("2026-12-07", "23:00"))] } },
		async (user) => {
			await tapAll(user, "tab-fasting", "open-history");
			await user.sees("fasts-completed", "1 of 2");
			await user.tap("add-fast");
			await saveWith(user, { "start-date": "2027-01-03", "start-time": "01:00", "end-date": "2027-01-04" });
			await user.sees("problem-end", "overlap another fast");
			await user.misses("problem-start");
			await user.tapText("18:6");
			await saveWith(user, { "end-date": "2027-01-03", "end-time": "20:00" });
			await user.sees("toast", "Saved: Sun, Jan 3");
			await user.seesAll("fast-row", ["10 h", "16 h", /18:6 · Completed.*19 h/, "37 h"]);
			await user.sees("fasts-completed", "2 of 3");
			await user.sees("fasts-average", "15 h");
			await user.sees("fasts-longest", "19 h");
			await user.tap("fast-row", "19 h");
			await saveWith(user, { "end-time": "20:01" });
			await user.sees("problem-end", "overlap another fast");
		},
	),

	journey(
		"protocols have names of their own, and renaming one leaves its past fasts alone",
		{
			records: {
				fastProtocols: [{ id: "own", name: "Short", fastHours: 3, builtIn: 0, hidden: 0 }],
				fasts: [
					{
						...fast(stamp(TODAY, "08:00"), stamp(TODAY, "11:00")),
						protocolId: "own",
						protocolName: "Short",
						targetHours: 3,
					},
				],
			},
		},
		async (user) => {
			await tapAll(user, "tab-fasting", "open-protocols");
			await saveWith(user, { name: " SHORT ", fastHours: "5" });
			await user.sees("problem-name", "already in use");
			await tapAll(user, "back", "yes", "open-protocols");
			await user.tap("protocol-row", "Short");
			await saveWith(user, { name: "36 hours", fastHours: "36" });
			await user.tap("open-history");
			await user.seesAll("fast-row", [/Short · Completed.*3 h/]);
		},
	),

	journey(
		"one tap on Today starts the last protocol, with Undo, and without permission Fasting says so",
		{ deniesNotifications: true },
		async (user) => {
			await user.tap("tab-fasting");
			await user.tapText("18:6");
			await tapAll(user, "tab-today", "quick-fast");
			await user.sees("toast", "Fast started · 18:6");
			await user.tap("undo");
			await user.misses("fast-card");
			await user.tap("quick-fast");
			await user.sees("fast-progress", /00:00:\d\d/);
			await user.wait(1000);
			await user.tap("quick-fast");
			await user.sees("fast-planned-end", "Tomorrow, 8:00 AM");
			await user.sees("schedule-warning");
			await user.sees("permission-banner");
		},
	),
];
