import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { bundleForNode } from "../support/bundleForNode";
import { scratchFolder } from "../support/databaseFile";

// Arithmetic runs ten times as fast outside Jest's sandbox.
const scratch = scratchFolder();
const script = path.join(scratch, "people.js");
beforeAll(() => bundleForNode(path.join(__dirname, "madeUpPeople.js"), script));
afterAll(() => fs.rmSync(scratch, { recursive: true }));

test.each([
	["apart", 30, {}],
	["apart", 60, {}],
	["apart", 90, {}],
	["apart", 30, { sleep: -2 }],
	["apart", 60, { sleep: -1 }],
	["apart", 60, { sleep: -2, activity: 1 }],
	["one tag of three", 60, {}],
	["one tag of three", 60, { a: -2 }],
	["one tag of three", 60, { a: -1 }],
	["one tag of three", 60, { a: -2, sleep: -1 }],
	["one tag of four", 90, { a: -2, b: 1 }],
	["together", 60, { sleep: -2 }],
	["together", 60, { sleep: -1 }],
	["apart", 30, {}, 100],
	["apart", 90, {}, 100],
	["apart", 90, { sleep: -2 }, 100],
])("%s, after %i days with %j: at most 6 in 100 see a false link, and 75 each true one", (...person) => {
	const trial = JSON.stringify(person);
	const rates = execFileSync(process.execPath, [script, trial], { env: process.env });
	if (process.env.PEOPLE) process.stdout.write(`${trial} ${rates}`);
	const { falsely, found } = JSON.parse(rates);
	expect(falsely).toBeLessThanOrEqual(6);
	expect(Math.min(...found)).toBeGreaterThanOrEqual(75);
});
