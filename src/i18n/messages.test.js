import { setLocale } from "../../tests/support/device";
import { showTime, t } from "./index";
import { MESSAGES } from "./messages";

const leaves = (tree) => Object.values(tree).flatMap((value) => (typeof value === "string" ? value : leaves(value)));
const placeholders = (tree) => leaves(tree).map((message) => (message.match(/%\{\w+\}/g) ?? []).sort());

test.each(Object.entries(MESSAGES))("both languages take the same values: %s", (_, { en, pt }) => {
	expect(placeholders(pt)).toEqual(placeholders(en));
});

test("the user's text stays text", () => {
	const field = "%{max} {{length}} $& _#$#_";
	expect(t("problem.tooLong", { field, max: 1, length: 2 })).toBe(`${field}: up to 1 characters fit, and this has 2.`);
});

test("the clock follows the device's setting, not only its language", () => {
	setLocale("en-US", true);
	expect(showTime("00:30")).toBe("00:30");
	setLocale("pt-BR", false);
	expect(showTime("12:30")).toMatch(/^12:30\sPM$/);
});
