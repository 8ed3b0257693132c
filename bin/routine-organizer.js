#!/usr/bin/env node
// The one launcher behind the npm scripts and the installed command. It must itself run on an old Node.
const { spawnSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");
const { ensurePhoneTools } = require("./phone");
const { ensureDependencies, ensureNode, ensureWorkspace } = require("./setup");

/** @type {Record<string, string[][]>} The steps of each command; extra arguments go to its last step. */
const COMMANDS = {
	start: [["expo", "start"]],
	test: [["eslint", "--max-warnings=0", "."], ["prettier", "--check", "."], ["tsc"], ["knip"], ["jest"]],
	e2e: [exportTo("web"), ["playwright", "test", "--project=e2e"]],
	bench: [exportTo("web"), ["playwright", "test", "--project=bench", "--workers=1"]],
	"build:web": [exportTo("web")],
	"build:ios": [exportTo("ios")],
	// An old ios/ ignores edits of app.json, and skips the pods although `npm ci` has removed files that they made.
	phone: [
		["expo", "prebuild", "--platform", "ios", "--clean"],
		["expo", "run:ios", "--device", "--no-bundler", "--configuration", "Release"],
	],
};

/** @param {"web" | "ios"} platform */
function exportTo(platform) {
	return ["expo", "export", "--platform", platform, "--output-dir", `dist/${platform}`];
}

/**
 * Takes --output-dir out of a build's arguments. Expo empties the folder that it is given, so the build goes to dist/
 * and is copied from there.
 * @param {string} name
 * @param {string[]} args
 */
function splitOutput(name, args) {
	if (!name.startsWith("build:")) return { extra: args };
	const built = path.join("dist", name.slice("build:".length));
	const split = args.flatMap((arg) => /^(--output-dir)=(.*)$/.exec(arg)?.slice(1) ?? arg);
	const at = split.indexOf("--output-dir");
	const [, wanted = built] = at < 0 ? [] : split.splice(at, 2);
	return { extra: split, output: { built, wanted: path.resolve(wanted) } };
}

/** @param {string[]} args */
function main(args) {
	const [name = "start", ...given] = args[0]?.startsWith("-") && args[0] !== "--help" ? ["start", ...args] : args;
	const steps = COMMANDS[name];
	if (!steps) {
		console.error(`Usage: routine-organizer [${Object.keys(COMMANDS).join(" | ")}] [options]`);
		return name === "--help" ? 0 : 2;
	}

	const { extra, output } = splitOutput(name, given);
	if (name === "phone") ensurePhoneTools(process.env);
	const nodeFolder = ensureNode();
	const cwd = ensureWorkspace(path.dirname(__dirname));
	const PATH = [path.join(cwd, "node_modules", ".bin"), nodeFolder, process.env.PATH].join(path.delimiter);
	const env = { ...process.env, PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_GIT_STATUS: "1" };
	ensureDependencies(cwd, env);

	for (const step of steps) {
		const [program = "", ...options] = step === steps.at(-1) ? [...step, ...extra] : step;
		const { status, error } = spawnSync(program, options, { cwd, env, stdio: "inherit" });
		if (error) throw error;
		if (status !== 0) return status ?? 1;
	}

	if (output && output.wanted !== path.join(cwd, output.built)) {
		fs.cpSync(path.join(cwd, output.built), output.wanted, { recursive: true });
		console.log(`Copied to ${output.wanted}`);
	}
	return 0;
}

try {
	process.exitCode = main(process.argv.slice(2));
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
