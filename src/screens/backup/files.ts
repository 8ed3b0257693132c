import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import type { SaveFile } from "./types";
import { refuseSize, Trouble, type SizeLimit } from "./utils/trouble";

function unusedFile(folder: Directory, stem: string, extension: string): File {
	for (let number = 1; ; number++) {
		const name = `${stem}${number === 1 ? "" : `-${number}`}.${extension}`;
		// iCloud Drive leaves a placeholder for a file that is not downloaded.
		if (![name, `.${name}.icloud`].some((taken) => new File(folder, taken).exists)) return new File(folder, name);
	}
}

async function writeAndReadBack(file: File, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
	await file.write(bytes);
	const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
	const expected = [...sum].map((byte) => byte.toString(16).padStart(2, "0")).join("");
	if ((await file.digest("SHA-256")) !== expected) throw new Trouble("unverified");
}

/** Null if the user cancels. */
export async function pickFolder(): Promise<SaveFile | null> {
	const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
		if (error.code !== "ERR_FILE_PICKING_CANCELLED") throw error;
	});
	if (!folder) return null;
	return async (stem, extension, bytes) => {
		const file = unusedFile(folder, stem, extension);
		file.create();
		try {
			await writeAndReadBack(file, bytes);
		} catch (error) {
			if (file.exists) file.delete();
			// iOS words its errors in the phone's language.
			throw Paths.availableDiskSpace < bytes.length ? new Trouble("full") : error;
		}
		return file.name;
	};
}

/** Null if the user cancels. Any kind of file can be picked, since it may have been renamed. */
export async function pickFile(limit: SizeLimit): Promise<Uint8Array | null> {
	const [picked] = (await getDocumentAsync({ copyToCacheDirectory: false })).assets ?? [];
	if (!picked) return null;
	// The picker gives the app a copy of its own, never the user's file.
	const copy = new File(picked.uri);
	try {
		refuseSize(picked.size ?? copy.size, limit);
		return await copy.bytes();
	} finally {
		copy.delete();
	}
}
