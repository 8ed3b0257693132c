/** In points. */
export type Paper = { name: "A4" | "letter"; width: number; height: number };

export const MARGIN = 40;

const LETTER_REGIONS = ["US", "CA", "MX", "PR", "BZ", "CL", "CO", "CR", "DO", "GT", "NI", "PA", "PH", "SV", "VE"];

export function paperFor(region: string | null): Paper {
	return LETTER_REGIONS.includes(region ?? "")
		? { name: "letter", width: 612, height: 792 }
		: { name: "A4", width: 595, height: 842 };
}
