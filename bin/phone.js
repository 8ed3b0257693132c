const { spawnSync } = require("node:child_process");

const XCODE = 26;

/** @type {(env: NodeJS.ProcessEnv, program: string, ...args: string[]) => string} */
const outputOf = (env, program, ...args) => spawnSync(program, args, { env, encoding: "utf8" }).stdout ?? "";

/**
 * Stops with what is missing, before a build spends minutes finding out.
 * @param {NodeJS.ProcessEnv} env
 */
function ensurePhoneTools(env) {
	const version = Number(/^Xcode (\d+)/.exec(outputOf(env, "xcodebuild", "-version"))?.[1] ?? 0);
	if (version < XCODE) {
		const found = version > 0 ? `this one has ${version}` : "none was found";
		throw new Error(`Building for a phone takes a Mac with Xcode ${XCODE} or newer, and ${found}.`);
	}
	if (!/"(Apple|iPhone) Develop/.test(outputOf(env, "security", "find-identity", "-p", "codesigning", "-v"))) {
		throw new Error(
			"There is no signing certificate yet. In Xcode, open Settings → Apple Accounts, sign in, and under " +
				"Manage Certificates add an Apple Development one. Then run this again.",
		);
	}
}

module.exports = { ensurePhoneTools };
