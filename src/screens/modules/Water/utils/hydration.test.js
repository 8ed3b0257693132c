import { hydrationOf } from "./hydration";

const ounces = (count) => Math.round(count * 29.5735);

test.each([
	["2 × 16 of 64 fl oz", 2, { ml: ounces(16), units: "imperial" }, ounces(64), 50],
	["4 × 16 of 64 fl oz", 4, { ml: ounces(16), units: "imperial" }, ounces(64), 100],
	["5 × 400 of 2,000 ml", 5, { ml: 400, units: "metric" }, 2000, 100],
])("%s has one percentage, whichever units show", (_, length, drink, goalMl, percent) => {
	const drinks = Array.from({ length }, () => drink);
	expect(["metric", "imperial"].map((units) => hydrationOf(drinks, goalMl, units).percent)).toEqual([percent, percent]);
});
