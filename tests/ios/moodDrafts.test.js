import { expectFaults } from "../support/faults";
import { launch, settle } from "../support/iosUser";
import { tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { mood, TODAY } from "../support/rows";

const draftNotes = () =>
	sqlite.database
		.prepare("SELECT draft ->> 'note' AS note FROM moodDrafts")
		.all()
		.map(({ note }) => note);

const isDraftWrite = (sql) => sql.startsWith("INSERT INTO moodDrafts");

async function openForm(options) {
	const user = await launch(options);
	await tapAll(user, "tab-health", options ? "mood-row" : "card-mood");
	return user;
}

test("a draft is written after a pause, not on every key, and also while typing goes on", async () => {
	const user = await openForm();
	let writes = 0;
	sqlite.beforeStatement = (sql) => (writes += isDraftWrite(sql));
	for (let length = 1; length <= 45; length++) await user.type("field-note", "a".repeat(length));
	expect(writes).toBe(1);
	await settle(undefined, 280);
	expect([writes, draftNotes()]).toEqual([2, ["a".repeat(45)]]);
});

test("a draft is written at once on going to the background", async () => {
	const user = await openForm();
	await user.type("field-note", "Quick");
	expect(draftNotes()).toEqual([]);
	await user.background();
	expect(draftNotes()).toEqual(["Quick"]);
});

test("a failed draft write is tried again", async () => {
	expectFaults(/disk I\/O error/);
	const user = await openForm();
	sqlite.beforeStatement = (sql) => {
		if (isDraftWrite(sql)) throw new Error("disk I/O error");
	};
	await user.type("field-note", "Stubborn");
	await user.wait(500);
	expect(draftNotes()).toEqual([]);
	sqlite.beforeStatement = undefined;
	await user.wait(3000);
	expect(draftNotes()).toEqual(["Stubborn"]);
});

test("a draft that was waiting does not follow a slow save", async () => {
	const user = await openForm();
	await user.tap("field-score-3");
	sqlite.delayMs = 300;
	await user.type("field-note", "Saved");
	await user.tap("save");
	await user.wait(20_000);
	expect(draftNotes()).toEqual([]);
	await user.seesAll("mood-row", ["Saved"]);
});

test("on a slow database, a form reopened right after Discard does not bring the text back", async () => {
	const user = await openForm({ records: { moodEntries: [mood(TODAY, 2, "Rainy")] } });
	await tapAll(user, "back", "card-mood");
	await user.type("field-note", "Never mind");
	await user.wait(500);
	sqlite.delayMs = 1000;
	await tapAll(user, "back", "yes", "card-mood");
	await user.holds("field-note", "");
	await user.wait(20_000);
});

test("an editor that is opened again keeps its draft, until that is saved", async () => {
	const user = await launch();
	await tapAll(user, "quick-mood-4", "tab-health", "mood-row");
	await user.type("field-note", "Underneath");
	await user.tap("add-note");
	await user.wait(500);
	expect(draftNotes()).toEqual(["Underneath"]);
	await user.tap("save");
	await user.wait(5000);
	expect(draftNotes()).toEqual([]);
});
