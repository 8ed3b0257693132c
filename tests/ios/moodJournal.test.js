import fs from "node:fs";
import { testFailedWrites } from "../support/failedWrites";
import { launch } from "../support/iosUser";
import { saveWith, tapAll } from "../support/journey";
import { sqlite } from "../support/nodeSqlite";
import { mood, TODAY } from "../support/rows";

const TAGS = ["tab-health", "card-mood", "edit-tags"];

testFailedWrites({
	"a new tag": [[...TAGS, "add-tag"], { name: "Music" }, ["save"]],
	"renaming a tag": [[...TAGS, "tag-row"], { name: "Office" }, ["save"]],
	"removing a tag": [[...TAGS, "tag-row"], {}, ["delete", "yes"]],
});

test("a note that is changed or deleted is in neither the table nor the search's index", async () => {
	const moodEntries = [mood(TODAY, 2, "first-secret"), mood(TODAY, 3, "second-secret"), mood(TODAY, 4, "kept-note")];
	const user = await launch({ records: { moodEntries } });
	await tapAll(user, "tab-health", "mood-row", "delete", "mood-row");
	await saveWith(user, { note: "Changed" });
	sqlite.database.close();
	const file = fs.readFileSync(sqlite.file, "latin1");
	expect(file.match(/-secret|kept-note/g)).toEqual(["kept-note", "kept-note"]);
});

test("a form for a day that lies ahead opens on now, so no new mood is filed in the future", async () => {
	const user = await launch({ records: { moodEntries: [mood("2027-01-07", 4, null, "01:00")] } });
	await tapAll(user, "tab-health", "day-next", "card-mood");
	await user.holds("field-date", TODAY);
});
