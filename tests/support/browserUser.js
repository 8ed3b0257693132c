import fs from "node:fs";
import path from "node:path";
import { test as base, expect } from "@playwright/test";
import { scratchFolder, writeDatabase } from "./databaseFile";
import { START } from "./start";

/** Replaces the preview's database. Its file system keeps each file behind a 4,096-byte header that names it. */
export async function installRecords(page, records, version) {
	const folder = scratchFolder();
	const file = path.join(folder, "seed.db");
	writeDatabase(file, records, version);
	await page.goto("/");
	await page.getByTestId("tab-today").waitFor();
	await page.goto("/blank");
	await page.setContent("<input type=file>");
	await page.locator("input").setInputFiles(file);
	const overwrite = async () => {
		const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
		for await (const handle of pool.values()) {
			const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
			const isDatabase = new TextDecoder().decode(header).includes("organizer.db\0");
			const writer = await handle.createWritable();
			await writer.write(new Blob(isDatabase ? [header, document.querySelector("input").files[0]] : [header]));
			await writer.close();
		}
	};
	// The app's worker lets go of the files a moment after its page has gone.
	await expect(() => page.evaluate(overwrite)).toPass();
	fs.rmSync(folder, { recursive: true });
}

/** Runs in the page. A toast's five seconds pass only when a test says so, however slow the machine is. */
function holdToastTimers() {
	const { setTimeout: set, clearTimeout: clear } = window;
	const held = new Map();
	let count = 0;
	window.setTimeout = (run, delay, ...rest) =>
		delay === 5000 ? held.set(--count, run) && count : set(run, delay, ...rest);
	window.clearTimeout = (id) => held.delete(id) || clear(id);
	window.expireToasts = () => [...held.values()].forEach((run) => run());
}

/** Runs in the page: a user waits for a toast that covers what they want to tap. */
function uncover(node) {
	node.scrollIntoView({ block: "nearest" });
	const { x, y, width, height } = node.getBoundingClientRect();
	const toast = document.elementFromPoint(x + width / 2, y + height / 2)?.closest("[data-testid=toast]");
	if (toast && !toast.contains(node)) window.expireToasts();
}

async function launch(page, options) {
	const { now, zone, records, format, deniesNotifications, textScale } = { ...START, ...options };
	const devTools = await page.context().newCDPSession(page);
	const setZone = (timezoneId) => devTools.send("Emulation.setTimezoneOverride", { timezoneId });
	await setZone(zone);
	if (textScale) await devTools.send("Page.setFontSizes", { fontSizes: { standard: 16 * textScale } });
	if (records) await installRecords(page, records, format);
	await page.clock.install({ time: new Date(now) });
	await page.addInitScript(holdToastTimers);

	const all = (id) => page.getByTestId(id).filter({ visible: true });
	const one = (id, which = 0) =>
		typeof which === "number" ? all(id).nth(which) : all(id).filter({ hasText: which }).first();
	// Drafts are written and notifications scheduled a moment after a step, and nothing on screen says when.
	const pause = () => page.waitForTimeout(500);
	const ready = () => all("tab-today").waitFor();
	const foreground = () => page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
	await page.goto(deniesNotifications ? "/?notifications=denied" : "/");
	await ready();

	return {
		page,
		async tap(id, which) {
			await one(id, which).evaluate(uncover);
			await one(id, which).tap();
			// The sheet starts to slide only once it has measured itself.
			if (id === "add") await expect(all("add-health")).toBeInViewport({ ratio: 1 }).then(pause);
		},
		async tapTwice(id, which, gap = 200) {
			await one(id, which).tap({ trial: true });
			const { x, y, width, height } = await one(id, which).boundingBox();
			const touch = () => page.touchscreen.tap(x + width / 2, y + height / 2);
			// The page's clock stands still but for the gap, so a slow machine cannot widen it.
			await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
			await touch();
			await page.waitForTimeout(Math.min(gap, 100));
			await page.clock.runFor(gap);
			await touch();
			await page.clock.resume();
			await pause();
		},
		tapText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).tap(),
		type: (id, text) => one(id).fill(text),
		pressReturn: (id) => one(id).press("Enter"),
		isTicked: (id, states) =>
			expect.poll(() => all(id).evaluateAll((boxes) => boxes.map((box) => box.ariaChecked === "true"))).toEqual(states),
		showsNoWord: (words) => expect(page.getByText(words).filter({ visible: true })).toHaveCount(0),
		toggle: (id) => one(id).getByRole("switch").click(),
		back: () => one("back").tap(),
		answer: (choice) => page.getByRole("dialog").getByTestId(choice).tap(),
		isAsked: (text) => expect(page.getByRole("dialog")).toContainText(text),
		sees: (id, text = "") => expect(one(id)).toContainText(text),
		async seesAll(id, texts) {
			await expect(all(id)).toHaveCount(texts.length);
			if (texts.length > 0) await expect(all(id)).toContainText(texts);
		},
		misses: (id) => expect(all(id)).toHaveCount(0),
		holds: (id, value) => expect(one(id)).toHaveValue(value),
		hears: (id, label) => expect(one(id)).toHaveAttribute("aria-label", label),
		isNotified: (body) => expect(all("toast").filter({ hasText: body })).toHaveCount(1),
		respond: (action) => all(`notification-${action}`).last().tap(),
		async isNotNotified() {
			// The preview looks for due notifications once a second.
			await page.clock.runFor(1100);
			expect(await all("toast").filter({ hasText: "🔔" }).count()).toBe(0);
		},
		async swipeAway(id, which) {
			const { x, y, width, height } = await one(id, which).boundingBox();
			const touch = (type, ...touchPoints) => devTools.send("Input.dispatchTouchEvent", { type, touchPoints });
			const at = (step) => ({ x: x + width - 30 - step * 25, y: y + height / 2 });
			await touch("touchStart", at(0));
			for (let step = 1; step <= 10; step++) await touch("touchMove", at(step));
			// A finger that leaves while moving starts a fling, and the browser spends the next tap on stopping it.
			await page.waitForTimeout(150);
			await touch("touchEnd");
		},
		scrollsTo: (id, text) =>
			expect(async () => {
				await all("list").evaluate((list) => list.scrollBy(0, 900));
				await expect(one(id, text)).toBeVisible({ timeout: 150 });
			}).toPass({ intervals: [0] }),
		async wait(milliseconds) {
			await pause();
			if (milliseconds >= 5000) await page.evaluate(() => window.expireToasts());
			await page.clock.fastForward(milliseconds);
		},
		async returnAt(time) {
			await pause();
			await page.clock.setSystemTime(new Date(time));
			await foreground();
		},
		async travel(to) {
			await setZone(to);
			await foreground();
		},
		async restart() {
			await pause();
			await page.reload();
			await ready();
		},
	};
}

/** `launch` gives a user of the preview. The test fails on a page error or a request that leaves the app's origin. */
export const test = base.extend({
	async launch({ page, context, baseURL }, provide) {
		const faults = [];
		page.on("pageerror", (error) => faults.push(error.stack));
		page.on("console", (message) => message.type() === "error" && faults.push(message.text()));
		page.on("websocket", (socket) => faults.push(socket.url()));
		await context.route(
			(url) => url.origin !== baseURL,
			(route) => {
				faults.push(route.request().url());
				return route.abort();
			},
		);
		await provide((options) => launch(page, options));
		expect(faults).toEqual([]);
	},
});
