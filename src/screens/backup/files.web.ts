import { getDocumentAsync } from "expo-document-picker";
import type { SaveFile } from "./types";
import { refuseSize, type SizeLimit } from "./utils/trouble";

/** The browser numbers a download whose name is taken, and lets no page read it back. */
export async function pickFolder(): Promise<SaveFile | null> {
	return async (stem, extension, bytes) => {
		const href = URL.createObjectURL(new Blob([bytes], { type: "application/octet-stream" }));
		const link = Object.assign(document.createElement("a"), { href, download: `${stem}.${extension}` });
		link.click();
		URL.revokeObjectURL(href);
		return link.download;
	};
}

export async function pickFile(limit: SizeLimit): Promise<Uint8Array | null> {
	const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
	if (!picked?.file) return null;
	URL.revokeObjectURL(picked.uri);
	refuseSize(picked.file.size, limit);
	return new Uint8Array(await picked.file.arrayBuffer());
}
