import { changeOn, deleteOn, seesDays } from "../support/calendarSteps";
import { journey, saveWith, tapAll } from "../support/journey";
import { event, stamp } from "../support/rows";

const made = (repeat, day, more, [from, to] = ["09:00", "10:00"]) => ({
	records: { events: [event("Class", stamp(`2027-${day}`, from), stamp(`2027-${day}`, to), { repeat, ...more })] },
});

const inCalendar = (name, options, run) =>
	journey(name, options, async (user) => {
		await tapAll(user, "tab-plan", "plan-calendar");
		await run(user);
	});

async function seesDots(user, days) {
	for (const day of days) await user.sees(`dot-2027-01-${String(day).padStart(2, "0")}`);
	await user.seesAll(
		/^dot-/,
		days.map(() => ""),
	);
}

export const eventsThatRepeat = [
	inCalendar("a custom repeat reads as words, and its toast names its real first day", {}, async (user) => {
		await tapAll(user, "new-in-plan", "open-repeat", "field-repeat-custom", "field-weekdays-2", "field-weekdays-4");
		await saveWith(user, { title: "Gym", every: "100" });
		await user.sees("problem-every", "from 1 to 99");
		await user.type("field-every", "2");
		await user.sees("open-repeat", "Every 2 weeks on Tue, Thu");
		await user.tap("save");
		await user.sees("toast", "Saved: Tomorrow");
		await seesDots(user, [7, 19, 21]);
	}),

	inCalendar(
		"a class that is moved twice loses no week, not even its last",
		made("weekly", "01-04", { lastDay: "2027-01-25" }),
		async (user) => {
			await changeOn(user, "01-18", { "start-date": "2027-01-22" }, "later");
			await changeOn(user, "01-11", { "start-date": "2027-01-15" }, "later");
			await seesDots(user, [4, 15, 22, 29]);
		},
	),

	inCalendar("what was typed on a later one goes along with its week", made("weekly", "01-04"), async (user) => {
		await changeOn(user, "01-18", { title: "Exam" }, "one");
		await changeOn(user, "01-11", { "start-date": "2027-01-15", "start-time": "11:00" }, "later");
		await seesDays(user, { "01-18": [], "01-22": ["Exam11:00 AM"], "01-29": ["Class11:00 AM"] });
	}),

	inCalendar(
		"in another zone, deleting the later ones spares the one before",
		{ ...made("daily", "01-04", {}, ["21:30", "22:00"]), zone: "Europe/Lisbon" },
		async (user) => {
			await changeOn(user, "01-10", { title: "Exam" }, "one");
			await deleteOn(user, "01-11", "later");
			await seesDays(user, { "01-10": ["Exam12:30 AM"], "01-11": [] });
		},
	),

	inCalendar(
		"an edit on the night when the clocks change keeps the later ones' end",
		{
			now: "2027-03-10T09:00:00-05:00",
			zone: "America/New_York",
			records: {
				events: [
					event("Club", "2027-03-06T22:00:00.000-05:00", "2027-03-07T02:00:00.000-05:00", {
						repeat: "weekly",
						zone: "America/New_York",
					}),
				],
			},
		},
		async (user) => {
			await changeOn(user, "03-13", { title: "Dance" }, "later");
			await seesDays(user, { "03-21": [/Dance.*10:00\sPM – 2:00\sAM/] });
			await changeOn(user, "03-13", { "start-time": "21:00" }, "later");
			await seesDays(user, { "03-21": [/9:00\sPM – 1:00\sAM/] });
		},
	),

	inCalendar(
		"weekdays that get a new time in Tokyo run Monday to Friday there",
		{ ...made("weekdays", "01-04"), zone: "Asia/Tokyo" },
		async (user) => {
			await changeOn(user, "01-13", { "start-time": "09:00" }, "later");
			await seesDays(user, { "01-12": ["9:00 PM"], "01-13": ["9:00 AM"], "01-16": [], "01-18": ["9:00 AM"] });
		},
	),

	inCalendar("weekdays moved to an earlier day give no day two", made("weekdays", "01-04"), async (user) => {
		await changeOn(user, "01-13", { "start-date": "2027-01-11", "start-time": "15:00" }, "later");
		await seesDays(user, { "01-08": ["9:00 AM"], "01-11": ["3:00 PM"], "01-12": ["3:00 PM"] });
	}),

	inCalendar("one that was moved past a new last day stays", made("weekly", "01-01"), async (user) => {
		await changeOn(user, "01-08", { "start-date": "2027-01-16" }, "one");
		await changeOn(user, "01-01", { lastDay: "2027-01-15" }, "later");
		await seesDots(user, [1, 15, 16]);
	}),

	inCalendar("a new time set in February keeps the month's end", made("monthly", "01-31"), async (user) => {
		await user.tap("month-next");
		await changeOn(user, "02-28", { "start-time": "11:00" }, "later");
		await user.tap("month-next");
		await seesDays(user, { "03-28": [], "03-31": ["11:00 AM"] });
	}),

	inCalendar(
		"a deleted one stays deleted, though it was all that was left of its part",
		made("weekly", "01-04"),
		async (user) => {
			await changeOn(user, "01-18", { lastDay: "2027-01-18" }, "later");
			await deleteOn(user, "01-18", "one");
			await changeOn(user, "01-04", { lastDay: "2027-01-31" }, "later");
			await seesDots(user, [4, 11, 25]);
		},
	),

	inCalendar("an end that was meant as the last day is refused", {}, async (user) => {
		await tapAll(user, "new-in-plan", "open-repeat", "field-repeat-weekdays");
		await saveWith(user, { title: "Course", "end-date": "2027-01-29" });
		await user.sees("problem-end", "set Last day");
	}),

	inCalendar("an old Undo never takes back a later edit", made("weekly", "01-04"), async (user) => {
		await changeOn(user, "01-11", { title: "Talk" }, "later");
		await deleteOn(user, "01-18", "one");
		await changeOn(user, "01-11", { title: "Lab" }, "later");
		await seesDays(user, { "01-11": ["Lab"], "01-18": [] });
		await user.misses("undo");
	}),
];
