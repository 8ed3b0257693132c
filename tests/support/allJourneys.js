import fs from "node:fs";
import path from "node:path";

/** The journeys of each file in tests/journeys, under the file's name. */
export const JOURNEYS = Object.fromEntries(
	fs
		.readdirSync(path.join(__dirname, "../journeys"))
		.map((file) => [path.parse(file).name, Object.values(require(`../journeys/${file}`)).flat()]),
);
