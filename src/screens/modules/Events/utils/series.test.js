import { daysFrom, shiftDay } from "@/utils/days";
import { PLAIN_REPEATS } from "@/utils/repeats";
import { dayOf, stampOn, timeOf } from "@/utils/timestamps";
import { fc, holdsFor } from "../../../../../tests/support/property";
import { fieldsOf } from "./draft";
import { occurrenceOf } from "./occurrences";
import { nextDay, scheduleOf } from "./schedule";
import { afterDeleting, afterSaving, finalPart, newEvent } from "./series";

const zone = "America/New_York";
const at = (day, hour = 18) => ({ start: stampOn(day, `${hour}:00`, zone), end: stampOn(day, `${hour}:30`, zone) });

let count = 0;
const newId = () => `part ${++count}`;

function series(repeat, first, more) {
	const fields = { title: "a", ...at(first), allDay: false, repeat, lastDay: null, alert: null, notes: null };
	return [newEvent("first", { ...fields, ...more }, zone)];
}

function occurrences(parts, until = "2027-06-01") {
	const found = parts.map(scheduleOf).flatMap((schedule) => {
		const days = [];
		for (let day = nextDay(schedule, "2020-01-01"); day && day < until; day = nextDay(schedule, shiftDay(day, 1))) {
			days.push(occurrenceOf(schedule, day, zone));
		}
		return days;
	});
	return found.sort((a, b) => a.start.localeCompare(b.start));
}

function save(parts, day, patch, scope) {
	const occurrence = occurrences(parts, shiftDay(day, 1)).at(-1);
	const shown = fieldsOf(occurrence, finalPart(parts).lastDay);
	return afterSaving({ ...occurrence, parts }, { shown, edited: { ...shown, ...patch }, zone }, scope, newId);
}

const dates = (parts, until) => occurrences(parts, until).map(({ day }) => day.slice(5));

test.each([
	["weekly", "01-01", "01-15", at("2027-01-16"), "all", "01-24", "01-02 01-09 01-16 01-23"],
	["weekly", "01-01", "01-15", at("2027-01-13"), "later", "01-24", "01-01 01-08 01-13 01-20"],
	["daily", "01-01", "01-03", at("2027-01-04"), "all", "01-05", "01-01 01-02 01-03 01-04"],
	["daily", "01-01", "01-03", at("2027-01-05"), "later", "01-07", "01-01 01-02 01-05 01-06"],
	["monthly", "01-31", "02-28", at("2027-02-28", 10), "later", "05-01", "01-31 02-28 03-31 04-30"],
	["monthly", "02-15", "03-15", at("2027-03-31"), "all", "06-01", "02-28 03-31 04-30 05-31"],
	["monthly", "01-28", "02-28", at("2027-03-02"), "all", "05-01", "02-02 03-02 04-02"],
	["weekly", "01-01", "02-12", { repeat: "monthly" }, "all", "04-01", "01-12 02-12 03-12"],
	["weekly", "01-01", "01-08", { repeat: "weekdays" }, "later", "01-13", "01-01 01-08 01-11 01-12"],
	["weekly", "01-01", "01-15", { repeat: "none" }, "later", "03-01", "01-01 01-08 01-15"],
	["weekly", "01-01", "01-08", { lastDay: "2027-01-20" }, "later", "03-01", "01-01 01-08 01-15"],
])("%s from %s, on %s given %j for %s", (repeat, first, day, patch, scope, until, expected) => {
	const parts = save(series(repeat, `2027-${first}`), `2027-${day}`, patch, scope);
	expect(dates(parts, `2027-${until}`).join(" ")).toBe(expected);
});

test("moving all of them takes along a deleted one and the final one", () => {
	const parts = series("weekly", "2027-01-01", { lastDay: "2027-01-22" });
	const thinned = afterDeleting({ event: parts[0], parts, day: "2027-01-08" }, "one");
	expect(dates(save(thinned, "2027-01-15", at("2027-01-17"), "all"))).toEqual(["01-03", "01-17", "01-24"]);
});

test("a last day is the whole series', from whichever part it is set", () => {
	const split = save(series("weekly", "2027-01-01"), "2027-01-15", { title: "b" }, "later");
	const ended = save(split, "2027-01-01", { lastDay: "2027-01-22" }, "all");
	expect(dates(ended)).toEqual(["01-01", "01-08", "01-15", "01-22"]);
	expect(dates(save(ended, "2027-01-01", { lastDay: null }, "all"), "2027-02-01")).toHaveLength(5);
});

test("any run of edits and deletes changes the occurrences in its scope, and no others", () => {
	const step = fc.record({
		pick: fc.nat(),
		scope: fc.constantFrom("one", "later", "all"),
		action: fc.constantFrom("rename", "rename", "retime", "retime", "delete"),
	});
	const firsts = fc.constantFrom(...daysFrom("2027-01-28", 4));
	const read = ({ event, start }) => ({
		day: dayOf(start),
		title: event.title,
		time: timeOf(start),
		isAlone: event.repeat === "none",
	});
	const listed = (parts) => occurrences(parts, "2027-04-05");

	holdsFor(
		fc.constantFrom(...PLAIN_REPEATS.slice(1)),
		firsts,
		fc.array(step, { maxLength: 6 }),
		(repeat, first, steps) => {
			let parts = series(repeat, first);
			for (const [index, { pick, scope, action }] of steps.entries()) {
				const repeating = listed(parts).filter(({ event }) => event.repeat !== "none");
				const tapped = repeating[pick % repeating.length];
				if (!tapped) return;
				const [title, hour] = [`title ${index}`, 10 + index];
				const expected = listed(parts).flatMap((occurrence) => {
					const was = read(occurrence);
					if (!{ one: was.day === tapped.day, later: was.day >= tapped.day, all: true }[scope]) return was;
					const now = { ...was, isAlone: was.isAlone || scope === "one" };
					const retimed = was.isAlone ? was : { ...now, time: `${hour}:00` };
					return { rename: { ...now, title }, retime: retimed, delete: [] }[action];
				});
				parts =
					action === "delete"
						? afterDeleting({ ...tapped, parts }, scope)
						: save(parts, tapped.day, action === "rename" ? { title } : at(tapped.day, hour), scope);
				expect(listed(parts).map(read)).toEqual(expected);
				expect(new Set(parts.map(({ id }) => id)).size).toBe(parts.length);
			}
		},
	);
});
