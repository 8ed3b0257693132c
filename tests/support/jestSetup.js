jest.mock("../../node_modules/expo-sqlite/src/ExpoSQLite", () => require("./nodeSqlite"));
jest.mock("../../node_modules/expo-sqlite/build/ExpoSQLite", () => require("./nodeSqlite"));
jest.mock("../../node_modules/expo-sqlite/src/SQLiteDevToolsClient");
jest.mock("../../node_modules/expo-sqlite/build/SQLiteDevToolsClient");
jest.mock("expo-haptics", () => ({
	...jest.requireActual("../../node_modules/expo-haptics/build/Haptics.types"),
	impactAsync: jest.fn(async () => {}),
	notificationAsync: jest.fn(async () => {}),
}));
jest.mock("../../node_modules/expo-file-system/src/ExpoFileSystem", () => require("./nodeFiles").fileSystem);
jest.mock("../../node_modules/expo-file-system/build/ExpoFileSystem", () => require("./nodeFiles").fileSystem);
jest.mock("../../node_modules/expo-document-picker/src/ExpoDocumentPicker", () => require("./nodeFiles").picker);
jest.mock("../../node_modules/expo-document-picker/build/ExpoDocumentPicker", () => require("./nodeFiles").picker);
jest.mock("../../node_modules/expo-print/src/ExponentPrint", () => require("./nodeFiles").print);
jest.mock("../../node_modules/expo-print/build/ExponentPrint", () => require("./nodeFiles").print);
jest.mock("expo-crypto", () => ({
	...jest.requireActual("../../node_modules/expo-crypto/build/Crypto.types"),
	randomUUID: require("node:crypto").randomUUID,
	digest: async (algorithm, bytes) => new Uint8Array(require("node:crypto").hash(algorithm, bytes, "buffer")).buffer,
}));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-safe-area-context", () => ({
	...require("react-native-safe-area-context/jest/mock").default,
	initialWindowMetrics: {
		frame: { x: 0, y: 0, width: 390, height: 844 },
		insets: { top: 59, bottom: 34, left: 0, right: 0 },
	},
}));
jest.mock("react-native-worklets", () => ({
	...jest.requireActual("react-native-worklets"),
	getUIRuntimeHolder: () => ({}),
}));
jest.mock("@/startup/chooseNotifier", () => ({ chooseNotifier: () => require("./device").device.notifier }));
jest.mock("expo", () => {
	const expo = jest.requireActual("expo");
	const find = (name) =>
		name === "BackupExclusion" ? require("./device").device.backup : expo.requireOptionalNativeModule(name);
	return new Proxy(expo, { get: (_, name) => (name === "requireOptionalNativeModule" ? find : expo[name]) });
});
jest.mock("expo-localization", () => ({
	getCalendars: () => [{ uses24hourClock: require("./device").device.uses24hourClock }],
	getLocales() {
		const languageTag = require("./device").device.locale;
		const [languageCode, regionCode] = languageTag.split("-");
		const [digitGroupingSeparator, decimalSeparator] = (10000.5).toLocaleString(languageTag).match(/\P{Nd}/gu);
		return [{ languageTag, languageCode, regionCode, decimalSeparator, digitGroupingSeparator }];
	},
}));

for (const name of ["fetch", "WebSocket", "XMLHttpRequest"]) {
	Object.defineProperty(globalThis, name, {
		value() {
			throw new Error(`The app used ${name}`);
		},
	});
}

// The sheet and the swipeable row log these on every render: a hint from Reanimated, and a native view that is not here.
const { warn } = console;
console.warn = (message, ...rest) =>
	/should only be used on the web|scrollable node handle/.test(message) || warn(message, ...rest);

afterAll(require("./scratchDatabases").removeScratch);

require("./faults").failOnFaults();
