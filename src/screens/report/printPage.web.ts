import type { Printed } from "./printPage";
import type { Paper } from "./utils/paper";

/** In a browser the library would print the app's own window, so the page is saved as it is. */
export async function printPage(html: string, _paper: Paper): Promise<Printed> {
	return { bytes: new TextEncoder().encode(html), extension: "html" };
}
