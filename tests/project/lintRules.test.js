import { spawnSync } from "node:child_process";

const BANNED = [
	['fetch("x");', "no-restricted-globals"],
	["new XMLHttpRequest();", "no-restricted-globals"],
	['new globalThis.WebSocket("x");', "no-restricted-properties"],
	["library.getExpoPushTokenAsync();", "no-restricted-syntax"],
	["[1].toSorted();", "no-restricted-properties"],
	["new Intl.PluralRules();", "no-restricted-properties"],
	["new Date().getHours();", "no-restricted-properties"],
	["Promise.resolve();", "@typescript-eslint/no-floating-promises"],
	["<View aria-modal />;", "no-restricted-syntax"],
	['<View role="tab" />;', "no-restricted-syntax"],
	['<Switch aria-label="x" />;', "no-restricted-syntax"],
	['<DateTimePicker accessibilityLabel="x" />;', "no-restricted-syntax"],
	['AccessibilityInfo.announceForAccessibility("x");', "no-restricted-syntax"],
	['import "expo-sqlite";', "no-restricted-imports"],
	['import "@/screens/modules/Sleep";', "import/no-restricted-paths"],
	['import "@/navigation/tabs";', "import/no-restricted-paths"],
];

test("lint refuses the network, what Hermes lacks or iOS ignores, a floating promise, and imports against the layers", () => {
	const input = BANNED.map(([line]) => line).join("\n");
	const options = [
		"--stdin",
		"--stdin-filename",
		"src/screens/modules/Mood/components/MoodRow.tsx",
		"--format",
		"json",
	];
	const [{ messages }] = JSON.parse(
		spawnSync("npx", ["--no", "--", "eslint", ...options], { input, encoding: "utf8" }).stdout,
	);
	const found = messages.map(({ line, ruleId }) => [BANNED[line - 1][0], ruleId]);
	expect(found).toEqual(expect.arrayContaining(BANNED));
});
