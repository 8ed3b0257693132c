import { csvOf } from "./csv";

const ROWS = [["2027-01-06", 72.4, null, 'a "b", c; 1.5\nd']];

test("a region with a decimal point gets commas, and one with a decimal comma gets semicolons", () => {
	expect(csvOf(ROWS, ".")).toBe('\uFEFF2027-01-06,72.4,,"a ""b"", c; 1.5\nd"\r\n');
	expect(csvOf(ROWS, ",")).toBe('\uFEFF2027-01-06;72,4;;"a ""b"", c; 1.5\nd"\r\n');
});

test.each(["=1+1", "+55 11", "- milk\n- eggs", "@home", "\t=1"])("%j stays text", (note) => {
	expect(csvOf([[note]], ".")).toBe(`\uFEFF"'${note}"\r\n`);
});
