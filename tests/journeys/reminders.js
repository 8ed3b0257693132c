import { journey, saveWith, tapAll } from "../support/journey";
import { CATEGORIES, dayFrom, reminder, stamp, TODAY } from "../support/rows";

const MINUTE = 60_000;

export const reminders = [
	journey("acceptance 9: a daily reminder arrives on time with its category and title", {}, async (user) => {
		await tapAll(user, "add", "add-reminder", "field-repeat-daily");
		await user.tapText("Medicine");
		await saveWith(user, { title: "Take %{title}", time: "14:02" });
		await user.seesAll("next-reminder", ["Take %{title}2:02 PM · Medicine"]);
		await user.wait(MINUTE);
		await user.isNotNotified();
		await user.wait(MINUTE);
		await user.isNotified("Medicine: Take %{title}");
	}),

	journey(
		"acceptance 10: with permission denied it is saved, with the warning and the banner",
		{ deniesNotifications: true },
		async (user) => {
			await user.tap("tab-reminders");
			await user.sees("empty");
			await user.misses("permission-banner");
			await user.tap("new-reminder");
			await saveWith(user, { title: "Stretch" });
			await user.seesAll("reminder-row", [/Stretch.*notifications are off/]);
			await user.sees("reminder-warning");
			await user.sees("permission-banner", "Open system settings");
			await tapAll(user, "tab-today", "open-settings");
			await user.sees("permission-status", "Not allowed");
		},
	),

	journey('a "once" in the past is refused; one that has fired stays as past, without a warning', {}, async (user) => {
		await tapAll(user, "tab-reminders", "new-reminder", "field-repeat-once");
		await saveWith(user, { title: "Oven", date: TODAY, time: "13:59" });
		await user.sees("problem-time", "in the past");
		await saveWith(user, { time: "14:05" });
		await user.sees("reminder-row");
		await user.wait(6 * MINUTE);
		await user.isNotified("Personal: Oven");
		await user.seesAll("reminder-row", ["2:05 PM · Today · Past"]);
		await user.returnAt("2027-01-07T09:00:00-03:00");
		await user.seesAll("reminder-row", ["Yesterday · Personal · Past"]);
		await user.misses("reminder-warning");
	}),

	journey(
		"chosen days need a day, and a category's name is unique whatever its case",
		{ locale: "pt-BR" },
		async (user) => {
			await user.tap("tab-reminders");
			for (const categoryName of ["Água", " ÁGUA ", "remédio"]) {
				await tapAll(user, "new-reminder", "field-repeat-custom", "field-categoryId-new");
				await saveWith(user, { title: "Beber", categoryName });
				await user.sees("problem-weekdays", "pelo menos um dia");
				await tapAll(user, "field-weekdays-7", "field-weekdays-1", "save");
			}
			await user.sees("reminder-row", "Seg., Dom.");
			await user.sees("list", /^Remédio[^Á]*Beber[^Á]*Água[^Á]*Beber[^Á]*Beber[^Á]*$/);
		},
	),

	journey(
		"a disabled reminder does not ring",
		{ records: { reminders: [reminder("Pill", "14:05")] } },
		async (user) => {
			await user.tap("next-reminder");
			await user.toggle("field-enabled");
			await user.tap("save");
			await user.sees("empty", "Nothing planned today");
			await user.wait(10 * MINUTE);
			await user.isNotNotified();
			await user.tap("tab-reminders");
			await user.seesAll("reminder-row", ["Daily · Off"]);
		},
	),

	journey(
		"Today has the next three different reminders, with the day when it is not today",
		{
			records: {
				reminders: [
					reminder("Morning", "08:00"),
					reminder("Off", "15:00", { enabled: 0 }),
					reminder("Saturday", "09:00", { repeat: "custom", weekdays: "[6]", categoryId: CATEGORIES[2] }),
					reminder("Evening", "21:00"),
					reminder("February", "09:00", { repeat: "once", date: "2027-02-01" }),
				],
			},
		},
		(user) => user.seesAll("next-reminder", ["Evening9:00 PM", "SaturdaySat, Jan 9, 9:00 AM · Work", "February"]),
	),

	journey(
		"earlier days' reminders show three at first, and the rest on request",
		{
			records: {
				reminders: [1, 2, 3, 4, 5].map((ago) =>
					reminder(`Ago ${ago}`, "09:00", { repeat: "once", date: dayFrom(TODAY, -ago) }),
				),
			},
		},
		async (user) => {
			await user.tap("tab-reminders");
			await user.seesAll("reminder-row", ["Ago 1", "Ago 2", "Ago 3"]);
			await user.tap("more");
			await user.seesAll("reminder-row", ["Ago 1", "Ago 2", "Ago 3", "Ago 4", "Ago 5"]);
			await user.misses("more");
		},
	),

	journey(
		"one that has come due stays until midnight, and its tick keeps its time",
		{
			records: {
				reminders: [reminder("Pill", "08:00", { id: "pill" }), reminder("Walk", "14:05")],
				reminderTicks: [-14, -13].map((ago) => {
					const date = dayFrom(TODAY, ago);
					return { reminderId: "pill", date, at: stamp(date, "07:42") };
				}),
			},
		},
		async (user) => {
			await user.seesAll("due-reminder", ["Pill8:00 AM · Medicine", "Walk2:05 PM"]);
			await user.tapTwice("due-reminder-checkbox");
			await user.wait(5 * MINUTE);
			await user.seesAll("due-reminder", ["PillDone 2:00 PM", "Walk2:05 PM"]);
			await user.misses("next-reminder");
			await user.tap("due-reminder-checkbox");
			await user.sees("due-reminder", "8:00 AM");
			await user.tap("undo");
			await user.sees("due-reminder", "Done 2:00 PM");

			await user.tap("due-reminder-open");
			await user.seesAll("tick-day", ["7:42", "2:00"]);
			await user.sees("tick-count", "Done 2 times");
			await user.back();
			await user.returnAt("2027-01-07T00:00:00-03:00");
			await user.seesAll("next-reminder", ["Pill8:00 AM", "Walk2:05 PM"]);
		},
	),

	journey(
		"one made for an earlier hour has not come due, a new one says where it is, and all of today's can be reached",
		{ records: { reminders: ["20:00", "21:00", "22:00"].map((time) => reminder("Evening", time)) } },
		async (user) => {
			await tapAll(user, "add", "add-reminder");
			await saveWith(user, { title: "Soon", time: "15:00" });
			await user.sees("next-reminder", "Soon");
			await tapAll(user, "add", "add-reminder");
			await saveWith(user, { title: "Morning", time: "08:00" });
			await user.sees("toast", "Saved: Reminders · Personal");
			await user.seesAll("due-reminder", ["Soon", "8:00 PM", "9:00 PM"]);
			await user.tap("more-schedule");
			await user.seesAll("due-reminder", ["Soon", "8:00 PM", "9:00 PM", "10:00 PM"]);
		},
	),

	journey(
		"a category can be renamed, and removed when unused",
		{ locale: "pt-BR", records: { reminders: [reminder("Ferro", "14:05")] } },
		async (user) => {
			await tapAll(user, "tab-reminders", "open-categories", "category-row");
			await user.holds("field-name", "Remédio");
			await user.sees("category-in-use");
			await user.misses("delete");
			await saveWith(user, { name: "saúde" });
			await user.sees("problem-name", "já está em uso");
			await saveWith(user, { name: "Medicine" });
			await user.tap("category-row", "Trabalho");
			await tapAll(user, "delete", "yes");
			await user.seesAll("category-row", ["MedicineEm uso", "SaúdeSem lembretes", "Pessoal"]);
			await user.wait(5 * MINUTE);
			await user.isNotified("Medicine: Ferro");
		},
	),
];
