const fs = require("node:fs");
const path = require("node:path");
const { defineConfig } = require("@playwright/test");

const PORT = Number(process.env.PREVIEW_PORT ?? 8391);

const executablePath =
	process.env.CHROMIUM_PATH ??
	process.env.PATH.split(path.delimiter)
		.flatMap((folder) => ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)))
		.find((file) => fs.existsSync(file));

module.exports = defineConfig({
	projects: [
		{ name: "e2e", testDir: "tests/browser", timeout: 120_000 },
		{ name: "bench", testDir: "bench", timeout: 0 },
	],
	testMatch: "*.spec.js",
	fullyParallel: true,
	forbidOnly: true,
	reporter: "list",
	expect: { timeout: 10_000 },
	webServer: { command: `node tests/support/servePreview.js ${PORT}`, port: PORT },
	use: {
		baseURL: `http://127.0.0.1:${PORT}`,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		isMobile: true,
		actionTimeout: 15_000,
		launchOptions: { executablePath },
	},
});
