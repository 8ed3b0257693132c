import { fc, holdsFor } from "../../tests/support/property";
import { Problem } from "./problems";
import { readNumber } from "./readNumber";
import { readOptionalText, readText } from "./readText";
import { inUnit, MASS, readAmount, VOLUME, WEIGHT_KG } from "./units";

const STEPS = { min: 0, max: 200_000 };
const KG = { min: 20, max: 400, decimals: 1 };

test.each([
	["10.000", STEPS, 10_000],
	["10,000", STEPS, 10_000],
	["10 000", STEPS, 10_000],
	["10\u202f000", STEPS, 10_000],
	[" 0 ", STEPS, 0],
	["007", STEPS, 7],
	["72,4", KG, 72.4],
	["\u00a072.4\t", KG, 72.4],
	["72,", KG, 72],
	["400", KG, 400],
	["٧٢٫٥", KG, 72.5],
	["72٫5", KG, 72.5],
	["۱۰٬۰۰۰", STEPS, 10_000],
	["७२", KG, 72],
	["７２．５", KG, 72.5],
])("%j is read", (typed, range, expected) => {
	expect(readNumber(typed, range)).toBe(expected);
});

test.each(["", "1,5", "10.00", "0.500", "1.000,000", "1e3", "0x10", "-5", "200001", "12 steps", "9".repeat(400)])(
	"%j is refused as a whole number, with the range",
	(typed) => {
		expect(readNumber(typed, STEPS)).toEqual(new Problem("wholeNumber", STEPS));
	},
);

test.each(["72,45", "19.9", "400,1", "72.4.1", "7 2", ",", "Infinity"])("%j is refused as a weight", (typed) => {
	expect(readNumber(typed, KG)).toEqual(new Problem("decimalNumber", { min: 20, max: 400 }));
});

test("text is trimmed, blank is null or refused, and a NUL cuts nothing off", () => {
	expect(readOptionalText(" a\n b ", 10)).toBe("a\n b");
	expect(readOptionalText(" \n", 10)).toBeNull();
	expect(readText(" ", 10)).toEqual(new Problem("required"));
	expect(readText("before\0after", 20)).toBe("beforeafter");
	expect(readText("😀".repeat(121), 120)).toEqual(new Problem("tooLong", { max: 120, length: 121 }));
});

test.each([
	["lb", MASS.imperial, WEIGHT_KG, 441, 8818],
	["fl oz", VOLUME.imperial, { min: 50, max: 2000 }, 17, 676],
])("an amount in %s is stored within range and reads back as typed", (_, unit, range, min, max) => {
	holdsFor(fc.integer({ min, max }), (tenths) => {
		const stored = readAmount(String(tenths / 10), unit, range);
		expect(stored >= range.min && stored <= range.max).toBe(true);
		expect(inUnit(stored, unit)).toBe(tenths / 10);
	});
	expect(readAmount(String((max + 1) / 10), unit, range)).toEqual(
		new Problem("decimalNumber", { min: min / 10, max: max / 10 }),
	);
});
