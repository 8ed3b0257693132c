import fs from "node:fs";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Alert, AppState, Dimensions } from "react-native";
import { useDamage } from "@/database";
import { dismissAllToasts } from "@/hooks";
import { useScheduleStatus } from "@/notifications";
import { createMemoryNotifier } from "@/notifications/memoryNotifier";
import App from "../../App";
import { scratchFolder, writeDatabase } from "./databaseFile";
import { device, setLocale, setZone } from "./device";
import { sqlite } from "./nodeSqlite";
import { START, tidy } from "./start";

const scratch = scratchFolder();
afterAll(() => fs.rmSync(scratch, { recursive: true }));

// What still waits on the test's clock would hold up the connection's queue in the next test.
afterEach(async () => {
	Object.assign(sqlite, { delayMs: 0 });
	await settle();
	sqlite.callMs = 0;
});

const appStateListeners = new Set();
AppState.addEventListener = (_, listener) => {
	appStateListeners.add(listener);
	return { remove: () => appStateListeners.delete(listener) };
};

let question;
Alert.alert = (title, message = "", buttons) => (question = { text: `${title} ${message}`, buttons });

export const openQuestion = () => question;

/** Does something, then lets writes, reloads and short timers run their course. */
export async function settle(action = () => {}, milliseconds = 40) {
	await act(async () => void action());
	await act(() => jest.advanceTimersByTimeAsync(milliseconds));
	// A test that slows the database wants to act while it is still busy.
	let seen;
	do {
		seen = sqlite.activity;
		await act(() => jest.advanceTimersByTimeAsync(40));
	} while (sqlite.activity !== seen && !sqlite.delayMs);
}

/** Gives what a read or a write resolves to, letting the time pass that the database needs. */
export async function resultOf(work) {
	let promise;
	await settle(() => (promise = work()).catch(() => {}));
	return promise;
}

export const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(""));

// The navigators hide the screens that are not in front. The app hides only leaves from VoiceOver.
const isBehind = (node) =>
	node.props["aria-hidden"] &&
	node.queryAll(({ props }) => props.role === "heading" || props.testID === "list").length +
		(node.type === "RNSScreen") >
		0;
const isInSight = (node) => !node || (!isBehind(node) && isInSight(node.parent));

export const inSight = (isWanted) => screen.container.queryAll(isWanted).filter(isInSight);

export const all = (id) => inSight(({ props }) => (id instanceof RegExp ? id.test(props.testID) : props.testID === id));

export function one(id, which = 0) {
	const found = typeof which === "number" ? all(id)[which] : all(id).find((node) => tidy(textOf(node)).includes(which));
	if (!found) throw new Error(`No "${id}" (${which}) is in sight`);
	return found;
}

const matcher = (text) => (typeof text === "string" ? expect.stringContaining(text) : expect.stringMatching(text));
const isPicker = (node) => node.type === "RNDateTimePicker";

/** What a native picker shows: its instant in the device's zone, worked out apart from the app's own code. */
const wallOf = (instant) =>
	new Date(instant).toLocaleString("sv-SE", { timeZone: device.zone }).slice(0, 16).split(" ");

/** A tap on the middle of a row with a checkbox lands on its body. */
async function press(node) {
	const [body = node] = /reminder/.test(node.props.testID)
		? node.queryAll(({ props }) => /-open$/.test(props.testID))
		: [];
	await fireEvent.press(body);
	await settle();
}

/** Nothing is laid out here, so the second tap goes to whatever has the test id by then, unless the spot is shielded. */
async function tapTwice(id, which, gap = 200) {
	const touch = () =>
		fireEvent.press(one(id, which), { timeStamp: Date.now(), nativeEvent: { pageX: 90, pageY: 300 } });
	await touch();
	await act(() => jest.advanceTimersByTimeAsync(gap));
	if (all("tap-shield").length === 0 && all(id).length > 0) await touch();
	await settle(undefined, 400);
}

async function pick(id, value) {
	if (!isPicker(one(id))) await press(one(id));
	const { date, mode, onChange } = one(id).props;
	const target = Date.parse(mode === "date" ? `${value}T${wallOf(date)[1]}Z` : `${wallOf(date)[0]}T${value}Z`);
	const moved = (instant) => instant + target - Date.parse(`${wallOf(instant).join("T")}Z`);
	await settle(() => onChange({ nativeEvent: { timestamp: moved(moved(date)) } }));
}

async function open() {
	useDamage.setState({ damage: undefined });
	dismissAllToasts();
	useScheduleStatus.setState(useScheduleStatus.getInitialState());
	await render(<App />);
	await settle();
}

const become = (state) => settle(() => appStateListeners.forEach((listener) => listener(state)));
const foreground = () => become("active");

/** The same steps as the browser's user, on the app as iOS draws it. */
const user = {
	tap: (id, which) => press(one(id, which)),
	tapTwice,
	tapText: (text) => press(screen.getByText(text)),
	async type(id, text) {
		if (one(id).type !== "TextInput") return pick(id, text);
		await fireEvent.changeText(one(id), text);
		await settle();
	},
	pressReturn: (id) => settle(() => one(id).props.onSubmitEditing()),
	isTicked: async (id, states) => expect(all(id).map(({ props }) => props.accessibilityState.checked)).toEqual(states),
	showsNoWord: async (words) =>
		expect(
			inSight(({ type }) => type === "Text")
				.map(textOf)
				.filter((text) => words.test(text)),
		).toEqual([]),
	toggle: (id) => settle(() => one(id).props.onChange({ nativeEvent: { value: !one(id).props.value } })),
	async back() {
		const top = inSight(({ type }) => type === "RNSScreen").pop();
		const { onDismissed, onNativeDismissCancelled, preventNativeDismiss } = top.props;
		await settle(() =>
			(preventNativeDismiss ? onNativeDismissCancelled : onDismissed)({ nativeEvent: { dismissCount: 1 } }),
		);
	},
	async answer(choice) {
		if (all("restore-question").length > 0) return press(one(choice));

		const button = question.buttons.find(({ id = "cancel" }) => id === choice);
		question = undefined;
		await settle(button.onPress);
	},
	isAsked: async (text) => expect(tidy(all("restore-question").map(textOf)[0] ?? question.text)).toEqual(matcher(text)),
	sees: async (id, text = "") => expect(tidy(textOf(one(id)))).toEqual(matcher(text)),
	seesAll: async (id, texts) => expect(all(id).map(textOf).map(tidy)).toEqual(texts.map(matcher)),
	misses: async (id) => expect(all(id).length).toBe(0),
	async holds(id, value) {
		const { props } = one(id);
		expect(isPicker(one(id)) ? wallOf(props.date)[props.mode === "date" ? 0 : 1] : (props.value ?? "")).toBe(value);
	},
	hears: async (id, label) => expect(one(id).props.accessibilityLabel).toEqual(matcher(label)),
	isNotified: async (body) => expect(device.notifier.delivered.map((request) => request.body)).toEqual([body]),
	isNotNotified: async () => expect(device.notifier.delivered).toEqual([]),
	// No gesture runs here, so this takes VoiceOver's way to the same action.
	async swipeAway(id, which) {
		const [row] = one(id, which).queryAll(({ props }) => props.accessibilityActions);
		expect(row.props.accessibilityActions.map(({ name }) => name)).toEqual(["delete"]);
		await settle(() => row.props.onAccessibilityAction({ nativeEvent: { actionName: "delete" } }));
	},
	async scrollsTo(id, text) {
		const layoutMeasurement = { width: 390, height: 700 };
		const isThere = () => all(id).some((node) => textOf(node).includes(text));
		await settle(() => one("list").props.onLayout({ nativeEvent: { layout: layoutMeasurement } }));
		for (let y = 0; y < 40 && !isThere(); y++) {
			const { onContentSizeChange, onScroll } = one("list").props;
			const contentSize = { width: 390, height: 800 + y };
			await settle(() => onContentSizeChange(390, contentSize.height));
			await settle(
				() =>
					onScroll({
						timeStamp: y * 100,
						nativeEvent: { contentOffset: { x: 0, y: 100 + y }, contentSize, layoutMeasurement },
					}),
				100,
			);
		}
		expect(isThere()).toBe(true);
	},
	async wait(milliseconds) {
		await settle(undefined, milliseconds);
		await settle(() => device.notifier.advance(0), 0);
	},
	respond: (action) => settle(() => device.notifier.respond(device.notifier.delivered.at(-1), action)),
	async returnAt(time) {
		jest.setSystemTime(new Date(time));
		await foreground();
	},
	async travel(zone) {
		device.zone = zone;
		await foreground();
	},
	async restart(whileClosed) {
		await become("background");
		await screen.unmount();
		whileClosed?.();
		await open();
	},
	foreground,
	background: () => become("background"),
};

let launchCount = 0;

/** Starts the real app on a database file of its own. `prepareFile` may make that file in place of `records`. */
export async function launch(options) {
	const {
		now,
		zone,
		locale,
		records,
		format,
		prepareFile,
		deniesNotifications,
		textScale = 1,
		backup = null,
	} = { ...START, ...options };
	jest.setSystemTime(new Date(now));
	setZone(zone);
	setLocale(locale);
	Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: textScale } });
	Object.assign(device, {
		backup,
		notifier: createMemoryNotifier({ answer: deniesNotifications ? "denied" : "granted" }),
	});
	Object.assign(sqlite, {
		file: path.join(scratch, `${++launchCount}.db`),
		beforeStatement: undefined,
		onOpen: undefined,
		callMs: 3,
		delayMs: 0,
	});
	if (records) writeDatabase(sqlite.file, records, format);
	prepareFile?.(sqlite.file);
	question = undefined;
	await AsyncStorage.clear();
	await open();
	return user;
}
