import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../support/databaseFile";

/** Runs a copy of the launcher among shell scripts that answer for the Mac's tools and for Expo. */
function buildForPhone(answers) {
	const folder = scratchFolder();
	const tools = path.join(folder, "node_modules/.bin");
	fs.cpSync("bin", path.join(folder, "bin"), { recursive: true });
	fs.mkdirSync(tools, { recursive: true });
	fs.writeFileSync(path.join(folder, "npm-shrinkwrap.json"), "");
	fs.writeFileSync(path.join(tools, "../.installed-lockfile"), createHash("sha256").digest("hex").slice(0, 16));
	for (const [name, answer] of Object.entries({ ...answers, expo: "$*" })) {
		fs.writeFileSync(path.join(tools, name), `#!/bin/sh\necho "${answer}"`, { mode: 0o755 });
	}
	const { status, stdout, stderr } = spawnSync(
		process.execPath,
		[path.join(folder, "bin/routine-organizer.js"), "phone"],
		{
			env: { PATH: tools },
			encoding: "utf8",
		},
	);
	fs.rmSync(folder, { recursive: true });
	return { status, printed: stdout + stderr };
}

const security = '1) ABC \\"Apple Development: Owner\\"';

test.each([
	[{}, /Xcode 26 or newer, and none was found/],
	[{ xcodebuild: "Xcode 16.4", security }, /this one has 16/],
	[{ xcodebuild: "Xcode 26.1", security: "0 valid identities found" }, /no signing certificate/],
])("the phone build names what is missing before it starts: %j", (answers, reason) => {
	expect(buildForPhone(answers)).toEqual({ status: 1, printed: expect.stringMatching(reason) });
});

test("the phone build makes the native project anew, installs a release, and leaves no server running", () => {
	expect(buildForPhone({ xcodebuild: "Xcode 26.1", security })).toEqual({
		status: 0,
		printed: "prebuild --platform ios --clean\nrun:ios --device --no-bundler --configuration Release\n",
	});
});
