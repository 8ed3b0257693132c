import { Directory, File, Paths } from "expo-file-system";
import { eraseFile } from "./connection";
import { liveFile } from "./liveFile";

const folder = (): Directory => new Directory(Paths.document, "SQLite");

/** Where the database that takes a damaged one's place is built. */
export const spareFile = (): string => "spare.db";

async function eraseEach(isUnwanted: (name: string) => boolean): Promise<void> {
	const names = folder()
		.list()
		.map(({ name }) => name);
	// Logs go first, since erasing a database takes its log along.
	for (const name of names.filter(isUnwanted).sort().reverse()) await eraseFile(name);
}

export const eraseSpare = (): Promise<void> => eraseEach((name) => name.startsWith(spareFile()));

export const eraseSetAside = (): Promise<void> => eraseEach((name) => !name.startsWith(liveFile()));

function rename(from: string, to: string): void {
	for (const ending of ["-journal", "-wal", ""]) {
		const file = new File(folder(), from + ending);
		if (file.exists) file.rename(to + ending);
	}
}

/** Sets the live file aside, with its log, and puts the spare one in its place. */
export function promoteSpare(): void {
	let number = 1;
	while (new File(folder(), `damaged-${number}.db`).exists) number++;
	rename(liveFile(), `damaged-${number}.db`);
	rename(spareFile(), liveFile());
}

/** For when every file is erased. Only in the browser does the live file's name ever change. */
export function resetLiveName(): void {}

/** expo-print writes each PDF there. */
export function erasePrinted(): void {
	const printed = new Directory(Paths.cache, "Print");
	if (printed.exists) printed.delete();
}

/** iOS hands a picked file over as a copy in tmp/…-Inbox, where a kill could leave it, as it could a report. */
export async function eraseTemporaryCopies(): Promise<void> {
	erasePrinted();
	const temporary = new Directory(Paths.document.parentDirectory, "tmp");
	if (!temporary.exists) return;
	for (const entry of temporary.list()) if (entry.name.endsWith("-Inbox")) entry.delete();
}
