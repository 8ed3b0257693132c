// Cuts the bundled fonts down to what the app draws, which saves about a megabyte and shortens launch.
const fs = require("node:fs");
const path = require("node:path");
// @ts-expect-error It has no types.
const subsetFont = require("subset-font");

const ROOT = path.dirname(__dirname);
const FOLDER = path.join(ROOT, "trimmed-fonts");
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";

/** @param {[number, number][]} ranges */
const charactersOf = (...ranges) =>
	ranges.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step));

/** Latin letters with all their accents, punctuation and common signs. Any other script shows in the system's font. */
const TEXT = charactersOf([0x20, 0x24f], [0x300, 0x323], [0x1e00, 0x1eff], [0x2000, 0x206f], [0x20a0, 0x20bf]).concat(
	charactersOf([0x2190, 0x2193], [0x2212, 0x2212]),
);
const FIGURES = charactersOf([0x20, 0x3a], [0xa0, 0xa0], [0x2013, 0x2014], [0x2212, 0x2212]);

/** The names that hold a font's credits and licence, and the features for accents, kerning and even figures. */
const KEPT = {
	preserveNameIds: [0, 7, 8, 9, 11, 13, 14],
	keepFeatures: ["ccmp", "locl", "mark", "mkmk", "kern", "tnum"],
};

/** The icons whose names stand in quotes anywhere in the source. */
function usedIcons() {
	const source = fs
		.readdirSync(path.join(ROOT, "src"), { recursive: true, encoding: "utf8" })
		.filter((file) => /\.tsx?$/.test(file))
		.map((file) => fs.readFileSync(path.join(ROOT, "src", file), "utf8"))
		.join("");
	const quoted = new Set(source.match(/(?<=")[a-z-]+(?=")/g));
	/** @type {Record<string, number>} */
	const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`);
	return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}

/** Writes the trimmed files, and gives each one's path under the path of the file that it stands in for. */
async function trimFonts() {
	const icons = usedIcons();
	const inter = ["400Regular", "600SemiBold", "700Bold"].map(
		(cut) => `@expo-google-fonts/inter/${cut}/Inter_${cut}.ttf`,
	);
	/** @type {Record<string, number[]>} */
	const fonts = {
		...Object.fromEntries(inter.map((font) => [font, TEXT])),
		"@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf": FIGURES,
		[`${ICONS}/Fonts/Ionicons.ttf`]: Object.values(icons),
	};

	/** @type {Map<string, string>} */
	const trimmed = new Map();
	/** @type {(original: string, content: string | Uint8Array) => void} */
	const write = (original, content) => {
		const file = path.join(FOLDER, path.basename(original));
		fs.writeFileSync(file, content);
		trimmed.set(require.resolve(original), file);
	};

	fs.mkdirSync(FOLDER, { recursive: true });
	write(`${ICONS}/glyphmaps/Ionicons.json`, JSON.stringify(icons));
	for (const [font, codePoints] of Object.entries(fonts)) {
		write(font, await subsetFont(fs.readFileSync(require.resolve(font)), String.fromCodePoint(...codePoints), KEPT));
	}
	return trimmed;
}

module.exports = { trimFonts };
