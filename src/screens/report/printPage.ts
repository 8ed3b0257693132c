import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { erasePrinted } from "@/database/otherFiles";
import { MARGIN, type Paper } from "./utils/paper";

export type Printed = { bytes: Uint8Array<ArrayBuffer>; extension: string };

export async function printPage(html: string, { width, height }: Paper): Promise<Printed> {
	try {
		const { uri } = await printToFileAsync({
			html,
			width,
			height,
			margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
		});
		// When it has drawn nothing, the library still resolves.
		if (!uri) throw new Error("The report was not drawn");
		return { bytes: await new File(uri).bytes(), extension: "pdf" };
	} finally {
		erasePrinted();
	}
}
