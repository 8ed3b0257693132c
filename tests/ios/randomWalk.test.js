import { act, fireEvent, screen } from "@testing-library/react-native";
import { planNotifications } from "@/startup/planNotifications";
import { dump } from "../support/databaseFile";
import { device } from "../support/device";
import { expectFaults } from "../support/faults";
import { all, inSight, launch, openQuestion, settle, textOf } from "../support/iosUser";
import { sqlite } from "../support/nodeSqlite";
import { fc } from "../support/property";
import { dayFrom } from "../support/rows";
import { fullTourRecords } from "../support/tour";

const WALKS = Number(process.env.WALKS ?? 4);
const [ROUNDS, STEPS] = [6, 25];
const HOUR = 3_600_000;

/** These leave the app, or have their own tests with files. */
const LEFT_ALONE = /backup|export|delete-all|permission/;
/** A third of the steps go to these, so that the walk does more than wander. */
const WRITES = /^(save|undo|quick-mood|quick-fast|water-add|fast-toggle)$|checkbox|plus/;
const TEXTS = ["3", "45", "72,4", "1500", "Tea ☕", "%{count} 'x'", " "];
const ZONES = ["America/Sao_Paulo", "Europe/Lisbon", "Asia/Tokyo"];

const wallNow = () => new Date().toLocaleString("sv-SE", { timeZone: device.zone });
const sum = (values) => values.reduce((total, value) => total + value, 0);

/** The ids that can be used now. A grid's many cells count as one, so that the walk does not get lost in it. */
function controls() {
	const kinds = new Map();
	const isUsable = ({ type, props }) =>
		props.testID &&
		!LEFT_ALONE.test(props.testID) &&
		!props.accessibilityState?.disabled &&
		(props.onClick || type === "TextInput" || type === "RCTSwitch");
	for (const node of inSight(isUsable)) {
		const kind = node.props.testID.replace(/-(\d|[0-9a-f]{8}-).*|(?<=^(field-\w+|filter-tag))-.*/, "");
		kinds.set(kind, [...(kinds.get(kind) ?? []), node]);
	}
	return [...kinds.values()];
}

const isPushed = () => all("tab-today").length === 0;

/** One thing that a hurried person might do next. It does not wait for the database. */
async function takeStep(user, [what, which, how]) {
	const pick = (choices, number) => choices[number % choices.length];
	if (openQuestion()) return user.answer(pick(openQuestion().buttons, which).id ?? "cancel");
	if (what % 40 === 0 || what % 100 === 1) await settle(undefined, 1500);
	if (what % 40 === 0) return user.returnAt(Date.now() + pick([1, 9, 26, 24 * 8, -30], which) * HOUR);
	if (what % 100 === 1) return user.travel(pick(ZONES, which));
	if (what % 5 === 2 && isPushed()) return user.back();

	const writing = controls().filter(([{ props }]) => WRITES.test(props.testID));
	const kinds = what % 3 === 0 && writing.length > 0 ? writing : controls();
	if (kinds.length === 0) return settle();
	const node = pick(pick(kinds, which), how);
	if (node.type === "TextInput") await fireEvent.changeText(node, pick(TEXTS, how));
	else if (node.type === "RCTSwitch") await fireEvent(node, "change", { nativeEvent: { value: !node.props.value } });
	else await fireEvent.press(node);
	await act(() => jest.advanceTimersByTimeAsync(pick([20, 150, 600], how)));
}

async function returnToTabs(user) {
	for (let turns = 0; turns < 40; turns++) {
		await settle(undefined, 1500);
		if (openQuestion()) await user.answer(openQuestion().buttons.at(-1).id);
		else if (isPushed()) await user.back();
		else if (all("close-add").length > 0) await user.tap("close-add");
		else return;
	}
	throw new Error("The walk cannot get back to the tabs");
}

/** What Today and Plan must show, worked out from the rows apart from the app's own code. */
async function expectScreensToMatch(user, stored) {
	const today = wallNow().slice(0, 10);
	const ofToday = (rows, field = "date") => rows.filter((row) => row[field] === today);
	const [{ units, weekStart }] = stored.settings;
	await user.tap("tab-today");
	await settle(undefined, 1500);

	const scores = ofToday(stored.moodEntries).map(({ score }) => score);
	const mean = (Math.floor((sum(scores) * 20 + scores.length) / (2 * scores.length)) / 10).toFixed(1);
	await user.seesAll(
		"today-mood-average",
		scores.length > 0 ? [new RegExp(`${mean} · .* · ${scores.length} entr`)] : [],
	);

	const perUnit = units === "metric" ? 1 : 29.5735;
	const drinks = ofToday(stored.waterEntries);
	const water = parseFloat(textOf(all("water-total")[0]).replace(",", "")) * perUnit;
	// Each drink is stored to the nearest ml, and a total in fl oz is shown to a tenth.
	expect(Math.abs(water - sum(drinks.map(({ ml }) => ml)))).toBeLessThanOrEqual(drinks.length / 2 + 1.5);

	const left = ofToday(stored.taskMoves).filter(
		({ taskId, seriesId }) => seriesId || stored.tasks.some(({ id }) => id === taskId),
	);
	const there = ofToday(stored.tasks, "dueDate");
	const due = [
		...there,
		...left.filter(({ taskId }) => !there.some(({ id }) => id === taskId)).map(({ wasDone }) => ({ done: wasDone })),
	];
	await user.seesAll("task-progress", due.length > 0 ? [`${sum(due.map(({ done }) => done))}/${due.length}`] : []);
	await user.seesAll(
		"fast-card",
		stored.fasts.filter(({ end }) => !end).map(() => "%"),
	);

	const weekday = new Date(today).getUTCDay();
	const monday = dayFrom(today, weekday === 0 ? (weekStart === "sun" ? 1 : -6) : 1 - weekday);
	const goals = stored.weeklyGoals.filter((goal) => goal.weekStart === monday);
	const counts = all("goal-progress").map((node) => /\d+\/\d+/.exec(textOf(node))[0]);
	expect(counts.sort()).toEqual(goals.map(({ progress, target }) => `${progress}/${target}`).sort());
}

async function expectScheduleToMatch({ reminders, fasts }) {
	const pending = device.notifier.pending();
	let plan;
	await settle(() => planNotifications(Date.now()).then((planned) => (plan = planned)), 1500);
	const comparable = (requests) => Object.fromEntries(requests.map(({ id, body, trigger }) => [id, [body, trigger]]));
	expect(comparable(pending)).toEqual(comparable(plan.groups.flatMap(({ requests }) => requests)));

	for (const { id, title, enabled, date } of reminders.filter((row) => !row.date || !row.enabled)) {
		const rings = pending.some((request) => request.subject.id === id && request.body.endsWith(title));
		expect({ title, date, rings }).toEqual({ title, date, rings: enabled === 1 });
	}
	const isAhead = ({ start, end, targetHours }) => !end && Date.parse(start) + targetHours * HOUR > Date.now();
	expect(pending.filter(({ subject }) => subject.kind === "fast")).toHaveLength(fasts.filter(isAhead).length);
}

const anyStep = fc.noBias(fc.tuple(fc.nat(9999), fc.nat(9999), fc.nat(9999)));
const anyRound = fc.array(anyStep, { minLength: STEPS, maxLength: STEPS });
const walks = fc.sample(fc.array(anyRound, { minLength: ROUNDS, maxLength: ROUNDS }), WALKS);

test.each(walks.map((rounds) => [rounds]))(
	"after a hurried random walk on a slow database, the screens and the notifications agree with the rows: walk %#",
	async (rounds) => {
		// A switch that a saving form refuses is set back by a native command, which Jest lacks.
		expectFaults(/^dispatchCommand/);
		const user = await launch({ records: fullTourRecords() });
		const before = dump(sqlite.database);
		sqlite.delayMs = 20;
		for (const [index, steps] of rounds.entries()) {
			await user.tap(`tab-${["today", "plan", "health", "today", "fasting", "reminders"][index]}`);
			for (const step of steps) await takeStep(user, step);
			await returnToTabs(user);
			await user.wait(3000);
			await settle(undefined, 3000);
			const stored = dump(sqlite.database);
			await expectScreensToMatch(user, stored);
			await expectScheduleToMatch(stored);
		}
		expect(dump(sqlite.database)).not.toEqual(before);
		expect(screen.queryByTestId("failure")).toBeNull();
	},
);
