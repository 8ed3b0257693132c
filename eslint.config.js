const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

/** Imports run down this list and never up. */
const LAYERS = [
	["startup", "navigation"],
	[
		"screens/today",
		"screens/plan",
		"screens/health",
		"screens/summary",
		"screens/settings",
		"screens/trends",
		"screens/week",
		"screens/moodJournal",
		"screens/backup",
	],
	["screens/daily"],
	["screens/records.ts"],
	["screens/modules"],
	["components"],
	["hooks"],
	["settings"],
	["database", "notifications", "theme", "i18n"],
	["utils", "types"],
];
const MODULES = require("node:fs").readdirSync(`${__dirname}/src/screens/modules`);
const inSource = (folder) => `./src/${folder}`;

const zones = [
	...LAYERS.slice(1).map((layer, index) => ({
		target: layer.map(inSource),
		from: LAYERS.slice(0, index + 1)
			.flat()
			.map(inSource),
		message: "Imports run one way; see docs/architecture.md.",
	})),
	...MODULES.map((name) => ({
		target: inSource(`screens/modules/${name}`),
		from: inSource("screens/modules"),
		except: [`./${name}`],
		message: "Modules never import each other.",
	})),
];

const NO_NETWORK = "Nothing leaves the phone.";
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const PUSH_CALLS = [
	"getExpoPushTokenAsync",
	"getDevicePushTokenAsync",
	"addPushTokenListener",
	"setAutoServerRegistrationEnabledAsync",
	"subscribeToTopicAsync",
];

const NOT_IN_HERMES = "Hermes lacks this, although Node has it.";
const HERMES_LACKS = {
	Intl: ["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale", "DurationFormat"],
	Object: ["groupBy"],
	Map: ["groupBy"],
	Array: ["fromAsync"],
};
const HERMES_LACKS_METHODS = ["toSorted", "formatToParts", "formatRange"];
const LOCAL_GETTERS = ["getHours", "getMinutes", "getDate", "getDay", "getTimezoneOffset"];

const prop = (name) => `JSXAttribute[name.name=/^(${name})$/]`;
const IOS_IGNORES = {
	[prop("aria-modal")]: "Use accessibilityViewIsModal.",
	[prop("aria-live|accessibilityLiveRegion")]: "Call speak().",
	[prop("aria-labelledby|accessibilityLabelledBy|importantForAccessibility")]: "Use aria-label or aria-hidden.",
	[`${prop("role|accessibilityRole")}[value.value=/^tab(list)?$/]`]: 'There it takes a "button" in a "tabbar".',
	[`JSXOpeningElement[name.name="Switch"] > ${prop("aria-label")}`]: "Use accessibilityLabel.",
	[`JSXOpeningElement[name.name="DateTimePicker"] > ${prop("aria-label|accessibilityLabel")}`]:
		"Label a view around it.",
	'MemberExpression[property.name="announceForAccessibility"]': "It is cut off by the next: call speak().",
};

const IMPORTS = {
	sqlite: { group: ["expo-sqlite"], message: "Only database/connection.ts opens the database." },
	notifications: { group: ["expo-notifications"], message: "Only notifications/deviceNotifier.ts uses it." },
	moduleInsides: { group: ["@/screens/modules/*/*"], message: "Use the module's index." },
	network: { group: ["expo/fetch"], message: NO_NETWORK },
	indexes: {
		regex: "^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+|react-native-gifted-charts)$",
		message: "Import by path: the index adds megabytes to the bundle.",
	},
};
const banImports = ({ except, also = [] } = {}) => ({
	"no-restricted-imports": [
		"error",
		{ patterns: [...Object.values(IMPORTS).filter((pattern) => pattern !== except), ...also] },
	],
});

module.exports = defineConfig([
	{ ignores: ["dist", "ios", ".expo", "test-results"] },
	expo,
	{ settings: { "import/resolver": { typescript: true } } },
	{ files: ["**/*.js"], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
	{
		files: ["**/*.{ts,tsx}"],
		languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
		rules: {
			"@typescript-eslint/no-floating-promises": "error",
			"@typescript-eslint/no-misused-promises": "error",
			"no-console": "error",
			"@typescript-eslint/no-explicit-any": "error",
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/no-restricted-paths": ["error", { zones }],
			...banImports(),
			"no-restricted-globals": ["error", ...NETWORK_GLOBALS.map((name) => ({ name, message: NO_NETWORK }))],
			"no-restricted-properties": [
				"error",
				...[...NETWORK_GLOBALS, "sendBeacon"].map((property) => ({ property, message: NO_NETWORK })),
				...Object.entries(HERMES_LACKS).flatMap(([object, properties]) =>
					properties.map((property) => ({ object, property, message: NOT_IN_HERMES })),
				),
				...HERMES_LACKS_METHODS.map((property) => ({ property, message: NOT_IN_HERMES })),
				...LOCAL_GETTERS.map((property) => ({ property, message: "Use utils/timestamps; utils/zone says why." })),
			],
			"no-restricted-syntax": [
				"error",
				{ selector: `Identifier[name=/^(${PUSH_CALLS.join("|")})$/]`, message: NO_NETWORK },
				...Object.entries(IOS_IGNORES).map(([selector, instead]) => ({
					selector,
					message: `iOS ignores this. ${instead}`,
				})),
			],
		},
	},
	{ files: ["src/utils/faults.ts"], rules: { "no-console": "off" } },
	{ files: ["src/database/connection.ts"], rules: banImports({ except: IMPORTS.sqlite }) },
	{ files: ["src/notifications/deviceNotifier.ts"], rules: banImports({ except: IMPORTS.notifications }) },
	{
		files: ["src/**/utils/*.ts"],
		rules: banImports({
			also: [
				{
					regex: "^(react|expo|@/(database|hooks|components|settings|i18n|theme)|\\.\\./database)",
					message: "Pure rules import no React, Expo or SQL.",
					allowTypeImports: true,
				},
			],
		}),
	},
]);
