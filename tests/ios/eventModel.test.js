import { dismissAllToasts } from "@/hooks";
import { addAndTell, deleteWithUndo, saveAndTell } from "@/screens/modules/Events/actions";
import { eventInSeries, eventsOfMonth } from "@/screens/modules/Events/database";
import { blankFields, checkEvent, draftOf, fieldsOf } from "@/screens/modules/Events/utils/draft";
import { occurrencesOn } from "@/screens/modules/Events/utils/occurrences";
import { repeatDraftOf } from "@/utils/readRepeat";
import { HOUR, stampNow } from "@/utils/timestamps";
import { device } from "../support/device";
import { EventModel } from "../support/eventModel";
import { answerWith, pendingRings, pickFrom, rest, returnAt, undo, withPhone } from "../support/headlessPhone";
import { daysOf, instantAt, REPEATS, wallAt, ZONES } from "../support/plainDates";
import { fc, longRuns } from "../support/property";
import { dayFrom } from "../support/rows";

const DAYS = daysOf("2027-01-15", "2027-04-30");
const TIMES = [
	["09:00", "10:00"],
	["21:30", "22:00"],
	["22:00", "02:00"],
];

/** What the calendar lists, each occurrence on the day that it starts. */
async function listed() {
	const months = {};
	for (const month of ["01", "02", "03", "04"]) months[month] = await eventsOfMonth(`2027-${month}-01`).load();
	return DAYS.flatMap((day) =>
		occurrencesOn(months[day.slice(5, 7)], day, device.zone).filter(({ start }) => start.startsWith(day)),
	);
}

const inApp = ({ event, start, end }) =>
	`${Date.parse(start)},${Date.parse(end)} ${event.title} ${event.repeat === "none"}`;
const inModel = (model, item) => `${model.read(item).span} ${model.read(item).title} ${item.isAlone === true}`;

const timed = ({ start, end }, date, [from, to]) => ({
	start: { ...start, date, time: from },
	end: { ...end, date: to > from ? date : dayFrom(date, 1), time: to },
});

function save(target, scope, editsTo) {
	const shown = fieldsOf(target);
	const draft = draftOf(shown);
	answerWith(`scope-${scope}`);
	return saveAndTell(target, { shown, edited: checkEvent({ ...draft, ...editsTo(draft) }, shown).value });
}

/** Each step does the same to an occurrence in the app, its `target`, and to that `item` of the model. */
const STEPS = {
	async rename({ model, target, item, scope, title }) {
		await save(target, scope, () => ({ title }));
		if (scope === "one") model.changeOne(item, { title });
		else
			model.replaceLater(
				item,
				{ ...item.rule, title },
				{ first: item.day, lastDay: fieldsOf(target).lastDay, zone: device.zone },
			);
	},
	async move({ model, target, item, scope, days, times, repeat: other }) {
		const { zone } = device;
		const shown = fieldsOf(target);
		const date = dayFrom(shown.firstDay, days);
		const repeat = (scope === "later" && other) || shown.repeat;
		if (days === 0 && times[0] === shown.startTime && repeat === shown.repeat) return;
		await save(target, scope, (draft) => ({ ...timed(draft, date, times), repeat: repeatDraftOf(repeat) }));

		const { start, end } = timed({}, date, times);
		if (scope === "one")
			return model.changeOne(item, { span: [start, end].map((at) => instantAt(at.date, at.time, zone)) });
		const countsFrom = repeat === shown.repeat && date === item.day ? item.rule.start : date;
		model.replaceLater(
			item,
			{ ...item.rule, repeat, times, zone, start: countsFrom },
			{ first: date, shownOn: shown.firstDay, lastDay: shown.lastDay, zone },
		);
	},
	async setLastDay({ model, target, item, days }) {
		if (item.isAlone) return;
		const lastDay = dayFrom(fieldsOf(target).firstDay, 3 * (days + 2));
		if (lastDay === fieldsOf(target).lastDay) return;
		await save(target, "later", () => ({ lastDay }));
		model.replaceLater(item, item.rule, { first: item.day, lastDay, zone: device.zone });
	},
	async remove({ model, target, item, scope, isUndone }) {
		answerWith(`scope-${scope}`, "confirm");
		await deleteWithUndo(target);
		if (isUndone) await undo();
		else if (scope === "one") item.isDeleted = true;
		else model.deleteLater(item);
	},
	pass: ({ days }) => returnAt(Date.now() + (5 + Math.abs(days) * 12) * HOUR),
	travel: ({ zone }) => returnAt(Date.now(), zone),
};

function expectSameRings(model) {
	const isNear = (ring) => parseInt(ring) > Date.now() && parseInt(ring) < Date.parse("2027-06-01");
	const rings = model
		.shown()
		.map(model.read)
		.map(({ span, title }) => `${span[0] - 600_000} ${title}`);
	expect(pendingRings().filter(isNear).slice(0, 55)).toEqual(rings.filter(isNear).sort().slice(0, 55));
}

async function live(rule, steps) {
	const model = new EventModel(rule);
	const blank = draftOf(blankFields(rule.start, stampNow()));
	const draft = {
		...blank,
		...timed(blank, rule.start, rule.times),
		title: rule.title,
		alert: 10,
		repeat: repeatDraftOf(rule.repeat),
	};
	await addAndTell(checkEvent(draft).value, rule.zone);

	let occurrences = await listed();
	for (const [number, { name, index, scope, ...choices }] of steps.entries()) {
		const occurrence = pickFrom(occurrences, index);
		const [item, lookalike] = model.shown().filter((each) => occurrence && inModel(model, each) === inApp(occurrence));
		if (!item || lookalike) continue;
		const target = { ...(await eventInSeries(occurrence.event.id).load()), day: occurrence.day, zone: device.zone };
		if (!item.isAlone) expect(model.endsOn(fieldsOf(target).lastDay, device.zone)).toBe(true);
		dismissAllToasts();
		await STEPS[name]({
			...choices,
			model,
			target,
			item,
			scope: item.isAlone ? "one" : scope,
			title: `Class ${number}`,
		});
		await rest();

		occurrences = await listed();
		const inSight = model.shown().filter((each) => DAYS.includes(wallAt(model.read(each).span[0], device.zone)[0]));
		expect(occurrences.map(inApp).sort()).toEqual(inSight.map((each) => inModel(model, each)).sort());
		expectSameRings(model);
	}
}

const { constantFrom: oneOf, record } = fc;
const aRule = record({
	title: oneOf("Class"),
	repeat: oneOf(...REPEATS),
	start: oneOf("2027-03-06", "2027-03-11", "2027-01-31"),
	times: oneOf(...TIMES),
	zone: oneOf(...ZONES),
});
const aStep = record({
	name: oneOf(...Object.keys(STEPS), "rename", "move"),
	index: fc.nat(6),
	scope: oneOf("one", "later"),
	isUndone: fc.boolean(),
	days: oneOf(0, 0, 1, 4, -2, 7),
	times: oneOf(...TIMES),
	repeat: fc.option(oneOf(...REPEATS), { freq: 2 }),
	zone: oneOf(...ZONES),
});

test(
	"after any run of steps a repeating event shows the plain list's occurrences and alerts",
	() =>
		fc.assert(
			fc.asyncProperty(aRule, fc.array(aStep, { maxLength: 16, size: "max" }), (rule, steps) =>
				withPhone({ now: "2027-03-05T14:07:00-03:00", zone: rule.zone }, () => live(rule, steps)),
			),
			longRuns(120),
		),
	900_000,
);
