import { execFileSync } from "node:child_process";
import { dependencies } from "../../package.json";

const run = (...args) => JSON.parse(execFileSync("npx", ["--no", "--", ...args, "--json"], { encoding: "utf8" }));

test("the generated iOS configuration allows nothing to be sent", () => {
	const config = run("expo", "config", "--type", "introspect");
	const { entitlements, infoPlist, expoPlist } = config._internal.modResults.ios;
	expect(entitlements).toEqual({});
	expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true });
	expect(infoPlist.UIBackgroundModes).toBeUndefined();
	expect([expoPlist.EXUpdatesEnabled, expoPlist.EXUpdatesURL, dependencies["expo-updates"]]).toEqual([
		false,
		undefined,
		undefined,
	]);
	expect([config.ios.supportsTablet, config.platforms]).toEqual([false, ["ios", "web"]]);
	expect(infoPlist).toMatchObject({ CFBundleLocalizations: ["en", "pt"], UIUserInterfaceStyle: "Automatic" });
});

test("autolinking finds the module that keeps the database out of backups", () => {
	const { modules } = run("expo-modules-autolinking", "resolve", "--platform", "apple");
	expect(modules.find(({ packageName }) => packageName === "backup-exclusion")).toMatchObject({
		pods: [{ podName: "BackupExclusion" }],
		modules: [{ class: "BackupExclusionModule" }],
	});
});
