import path from "node:path";
import { build } from "esbuild";

/** Only the native modules are replaced: the library's JavaScript and the app's code are the real ones. */
const nativeStandIns = {
	name: "native stand-ins",
	setup({ onResolve, onLoad }) {
		onResolve({ filter: /\/ExpoSQLite$/ }, () => ({ path: path.resolve("tests/support/nodeSqlite.js") }));
		onResolve({ filter: /^(react-native|@react-n|expo($|-[^s]))|SQLiteDevToolsClient$/ }, () => ({
			path: "none",
			namespace: "empty",
		}));
		onLoad({ filter: /./, namespace: "empty" }, () => ({
			contents: `module.exports = {
				registerDatabaseForDevToolsAsync() {},
				getLocales: () => [{ languageTag: "en" }],
				getCalendars: () => [{}],
			}`,
		}));
	},
};

/** Bundles a script that uses the app's storage code, so that it can run in a process of its own. */
export function bundleForNode(entry, outfile) {
	return build({
		entryPoints: [entry],
		outfile,
		bundle: true,
		platform: "node",
		plugins: [nativeStandIns],
		logLevel: "error",
	});
}
