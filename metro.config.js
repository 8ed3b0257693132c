const { getDefaultConfig } = require("expo/metro-config");
const { trimFonts } = require("./bin/trimFonts");

const config = getDefaultConfig(__dirname);

// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// A module loads when it is first used, so launch does not pay for the chart, the sheet or unopened screens.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Development keeps the whole fonts, so that a new icon shows without a restart.
module.exports = trimFonts().then((trimmed) => {
	const trim = (file) => trimmed.get(file) ?? file;
	config.resolver.resolveRequest = (context, name, platform) => {
		const found = context.resolveRequest(context, name, platform);
		if (context.dev) return found;
		if (found.type === "assetFiles") return { ...found, filePaths: found.filePaths.map(trim) };
		return found.type === "sourceFile" ? { ...found, filePath: trim(found.filePath) } : found;
	};
	return config;
});
