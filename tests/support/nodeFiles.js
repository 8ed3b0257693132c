// Stands in for the native modules of expo-file-system, expo-document-picker and expo-print, as their Swift sources behave.
const { hash } = require("node:crypto");
const fs = require("node:fs");
const { basename, dirname } = require("node:path");
const { sqliteFolder } = require("./nodeSqlite");

const FOLDER = "/Files/My backups";
const INBOX = "/tmp/app.routineorganizer-Inbox";

const fresh = () => ({
	/** The bytes of each file outside the database's folder, by path. */
	stored: new Map(),
	/** The native calls that were made, each with its path. */
	calls: [],
	/** Whether the folder picker is cancelled. */
	cancels: false,
	/** What the document picker gives, as `{ name, bytes, size }`. Without it, it is cancelled. */
	picked: undefined,
	/** Gives what lands on the disk in place of the bytes written. It may throw. */
	onWrite: (bytes) => bytes,
	freeSpace: 2 ** 36,
	/** What each PDF was asked for with. */
	printed: [],
	/** Whether printing draws nothing. */
	printsNothing: false,
});
const files = fresh();

const uriOf = (path) => `file://${encodeURI(path)}`;
const failure = (code, message) => Object.assign(new Error(message), { code });

class FileSystemPath {
	constructor(uri) {
		this.uri = uri;
	}
	validatePath() {
		if (!this.uri.startsWith("file:///")) throw new Error(`${this.uri} is not a file URL`);
	}
	get path() {
		return decodeURI(this.uri.slice("file://".length)).replace(/(.)\/$/, "$1");
	}
	note(call) {
		files.calls.push(`${call} ${this.path}`);
	}
}

class FileSystemFile extends FileSystemPath {
	get real() {
		return dirname(this.path) === sqliteFolder.path ? sqliteFolder.realPath(basename(this.path)) : undefined;
	}
	get exists() {
		return this.real ? fs.existsSync(this.real) : files.stored.has(this.path);
	}
	read(call) {
		this.note(call);
		if (!this.exists) throw failure("ERR_UNEXPECTED", "The file couldn’t be opened because there is no such file.");
		return files.stored.get(this.path);
	}
	create() {
		this.note("create");
		if (this.exists) throw failure("ERR_FILE_ALREADY_EXISTS", "File already exists");
		files.stored.set(this.path, new Uint8Array());
	}
	async write(bytes) {
		this.note("write");
		files.stored.set(this.path, files.onWrite(new Uint8Array(bytes)));
	}
	async bytes() {
		return new Uint8Array(this.read("bytes"));
	}
	async digest(algorithm) {
		return hash(algorithm, this.read("digest"));
	}
	delete() {
		this.read("delete");
		files.stored.delete(this.path);
	}
	rename(name) {
		this.read("rename");
		if (fs.existsSync(sqliteFolder.realPath(name))) throw failure("ERR_UNEXPECTED", "The name is taken.");
		fs.renameSync(this.real, sqliteFolder.realPath(name));
	}
}

class FileSystemDirectory extends FileSystemPath {
	get exists() {
		return true;
	}
	get inside() {
		return [...files.stored.keys()].filter((path) => path.startsWith(`${this.path}/`));
	}
	listAsRecords() {
		const below = this.inside.map((path) => path.slice(this.path.length + 1).replace(/\/.*/, "/"));
		const names = this.path === sqliteFolder.path ? sqliteFolder.names() : [...new Set(below)];
		return names.map((name) => ({ isDirectory: name.endsWith("/"), uri: uriOf(`${this.path}/${name}`) }));
	}
	delete() {
		this.note("delete");
		this.inside.forEach((path) => files.stored.delete(path));
	}
}

const asModule = (native) => ({ __esModule: true, default: native });

module.exports = {
	files,
	FOLDER,
	INBOX,
	resetFiles: () => Object.assign(files, fresh()),
	fileSystem: asModule({
		FileSystemFile,
		FileSystemDirectory,
		FileSystemUploadTask: class {},
		FileSystemDownloadTask: class {},
		documentDirectory: "file:///Documents/",
		cacheDirectory: "file:///Library/Caches/",
		get availableDiskSpace() {
			return files.freeSpace;
		},
		async pickDirectoryAsync() {
			files.calls.push("pickDirectoryAsync");
			if (files.cancels) throw failure("ERR_FILE_PICKING_CANCELLED", "File picking was cancelled by the user");
			return new FileSystemDirectory(uriOf(`${FOLDER}/`));
		},
	}),
	print: asModule({
		async printToFileAsync(options) {
			files.printed.push(options);
			if (files.printsNothing) return {};
			const path = "/Library/Caches/Print/page.pdf";
			files.stored.set(path, new TextEncoder().encode(`%PDF ${options.html}`));
			return { uri: uriOf(path), numberOfPages: 1 };
		},
	}),
	picker: asModule({
		async getDocumentAsync({ type, copyToCacheDirectory }) {
			files.calls.push(`getDocumentAsync ${type}`);
			if (!files.picked) return { canceled: true, assets: null };
			// iOS always hands over a copy, and the library makes a second one if it is asked to.
			const { name = "backup.sqlite", bytes, size = bytes.length } = files.picked;
			const copies = [`${INBOX}/${name}`, ...(copyToCacheDirectory ? [`/Library/Caches/DocumentPicker/${name}`] : [])];
			for (const path of copies) files.stored.set(path, bytes);
			return { canceled: false, assets: [{ uri: uriOf(copies.at(-1)), name, size }] };
		},
	}),
};
