#!/usr/bin/env node
// The one launcher behind the npm scripts and the installed command. It must itself run on an old Node.
const { spawnSync } = require("node:child_process");
const path = require("node:path");
const { ensureDependencies, ensureNode, ensureWorkspace } = require("./setup");

/** @type {Record<string, string[][]>} The steps of each command; extra arguments go to its last step. */
const COMMANDS = {
	start: [["expo", "start"]],
	test: [["eslint", "--max-warnings=0", "."], ["prettier", "--check", "."], ["tsc"], ["knip"], ["jest"]],
	e2e: [exportTo("web"), ["playwright", "test", "--project=e2e"]],
	bench: [exportTo("web"), ["playwright", "test", "--project=bench", "--workers=1"]],
	"build:web": [exportTo("web")],
	"build:ios": [exportTo("ios")],
};

/** @param {"web" | "ios"} platform */
function exportTo(platform) {
	return ["expo", "export", "--platform", platform, "--output-dir", `dist/${platform}`];
}

/**
 * Expo resolves --output-dir against the project, but the caller means their own folder.
 * @param {string[]} args
 */
function withAbsoluteOutput(args) {
	const split = args.flatMap((arg) => /^(--output-dir)=(.*)$/.exec(arg)?.slice(1) ?? arg);
	return split.map((arg, index) => (split[index - 1] === "--output-dir" ? path.resolve(arg) : arg));
}

/** @param {string[]} args */
function main(args) {
	const [name = "start", ...extra] = args[0]?.startsWith("-") && args[0] !== "--help" ? ["start", ...args] : args;
	const steps = COMMANDS[name];
	if (!steps) {
		console.error(`Usage: routine-organizer [${Object.keys(COMMANDS).join(" | ")}] [options]`);
		return name === "--help" ? 0 : 2;
	}

	const nodeFolder = ensureNode();
	const cwd = ensureWorkspace(path.dirname(__dirname));
	const PATH = [path.join(cwd, "node_modules", ".bin"), nodeFolder, process.env.PATH].join(path.delimiter);
	const env = { ...process.env, PATH, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
	ensureDependencies(cwd, env);

	for (const step of steps) {
		const [program = "", ...options] = step === steps.at(-1) ? [...step, ...withAbsoluteOutput(extra)] : step;
		const { status, error } = spawnSync(program, options, { cwd, env, stdio: "inherit" });
		if (error) throw error;
		if (status !== 0) return status ?? 1;
	}
	return 0;
}

try {
	process.exitCode = main(process.argv.slice(2));
} catch (error) {
	console.error(error instanceof Error ? error.message : error);
	process.exitCode = 1;
}
