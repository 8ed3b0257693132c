const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The browser preview runs SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

// A module loads when it is first used, so launch does not pay for the chart, the sheet or unopened screens.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
