import { expect } from "@playwright/test";
import { chooseFile, download } from "../support/browserFiles";
import { test } from "../support/browserUser";
import { saveWith, tapAll } from "../support/journey";
import { TODAY } from "../support/rows";
import { sampleLife } from "../support/sampleLife";

const at = (day, time) => `2027-${day}T${time}:00-03:00`;

const tickBins = ({ page }) =>
	page.getByTestId("task-row").filter({ hasText: "Bins", visible: true }).getByTestId("task-checkbox").tap();

async function setUpRoutine(user) {
	await tapAll(user, "tab-health", "card-mood", "field-score-4", "field-tags-outdoors", "add-tag");
	await saveWith(user, { name: "Música" });
	await user.type("field-note", "First day of the new version ☕");
	await user.tapTwice("save");
	await tapAll(user, "tab-plan", "new-in-plan", "open-repeat", "field-repeat-weekly");
	await saveWith(user, { title: "Bins" });
	await tapAll(user, "plan-goals", "new-in-plan");
	await saveWith(user, { title: "Read", target: "2" });
	await user.tap("tab-today");
	await tickBins(user);
}

/** A Wednesday, with the fast that starts on it. */
async function liveADay(user, day, next, score, ...answers) {
	await user.returnAt(at(day, "19:00"));
	await user.seesAll("goal-row", ["Read0/2"]);
	await user.sees("task-progress", "0/1");
	await tapAll(user, `quick-mood-${score}`, "water-add-250", "goal-row-plus", "due-reminder-checkbox");
	await tickBins(user);
	await tapAll(user, ...answers);
	await user.sees("task-progress", "1/1");
	await user.sees("due-reminder", "Done 7:00");
	await tapAll(user, "tab-fasting", "fast-toggle");
	await user.returnAt(at(next, "11:30"));
	await user.tapTwice("fast-toggle");
	await user.sees("fast-toggle", "Start fast");
	await user.tap("tab-today");
}

/** Each is the taps from the one before, and something that shows once it has loaded. */
const SCREENS = {
	today: [["tab-today"], "goal-row"],
	week: [["open-week", "week-previous"], "week-title", "Jan 25"],
	calendar: [["back", "tab-health", "open-mood-history"], "mood-day-2027-02-03"],
	notes: [["mood-view-notes"], "mood-tag", "Outdoors"],
	tasks: [["back", "tab-plan", "plan-tasks", "filter-upcoming"], "task-row", "Feb 10"],
	events: [["plan-calendar"], "dot-2027-02-08"],
	fasts: [["tab-fasting", "open-history"], "fast-row", "16 h 30"],
	reminders: [["back", "tab-reminders"], "reminder-row"],
};

async function visitScreens(user, atScreen) {
	for (const [name, [taps, id, text]] of Object.entries(SCREENS)) {
		await tapAll(user, ...taps);
		await user.sees(id, text);
		await atScreen(name);
	}
}

test("a month after release 1.0.0, and then a new phone that shows the same", async ({
	launch,
	page,
	baseURL,
}, info) => {
	const user = await launch({ records: sampleLife(TODAY, 10), format: 3 });
	await setUpRoutine(user);
	await liveADay(user, "01-13", "01-14", 2);
	await user.tap("open-settings");
	await saveWith(user, { waterGoalMl: "500" });
	// The app stays shut in the week of the 20th.
	await liveADay(user, "01-27", "01-28", 5, "settle-latest");
	await liveADay(user, "02-03", "02-04", 4);
	await user.tap("open-settings");
	const [backup] = await download(page, "save-backup");
	await user.sees("backup-outcome", "Backup saved");

	const now = at("02-04", "15:00");
	await user.returnAt(now);
	await user.restart();
	const shown = {};
	const textOnScreen = () => page.locator("#root").innerText();
	await visitScreens(user, async (name) => {
		await page.waitForTimeout(200);
		await page.screenshot({ path: info.outputPath(`${name}.png`) });
		shown[name] = await textOnScreen();
	});

	await page.goto("/blank");
	const devTools = await page.context().newCDPSession(page);
	await devTools.send("Storage.clearDataForOrigin", { origin: baseURL, storageTypes: "all" });
	await page.goto("/");
	await user.sees("empty");
	await user.tap("open-settings");
	await chooseFile(page, backup);
	await user.answer("confirm");
	await user.sees("backup-outcome", "Updated 1 setting.");
	await user.tap("back");
	await user.misses("backup-prompt-later");
	await visitScreens(user, (name) => expect.poll(textOnScreen).toBe(shown[name]));
});
