import { testFailedWrites } from "../support/failedWrites";

const TAGS = ["tab-health", "card-mood", "edit-tags"];

testFailedWrites({
	"a new tag": [[...TAGS, "add-tag"], { name: "Music" }, ["save"]],
	"renaming a tag": [[...TAGS, "tag-row"], { name: "Office" }, ["save"]],
	"removing a tag": [[...TAGS, "tag-row"], {}, ["delete", "yes"]],
});
