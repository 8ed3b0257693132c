const preset = require("jest-expo/ios/jest-preset");

module.exports = {
	preset: "jest-expo/ios",
	resolver: "react-native-reanimated/jest/resolver",
	testMatch: ["<rootDir>/{src,tests}/**/*.test.js"],
	// Metro takes the sheet from its source too.
	moduleNameMapper: { "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src", "^@/(.*)$": "<rootDir>/src/$1" },
	transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
		pattern.replace("(?!(", "(?!(gifted-charts-core|@gorhom|htmlparser2|entities|dom|"),
	),
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	setupFilesAfterEnv: ["<rootDir>/tests/support/jestSetup.js"],
	fakeTimers: { enableGlobally: true, doNotFake: ["Intl"] },
	// The first test to draw a screen also pays for transforming its libraries.
	testTimeout: 180_000,
};
