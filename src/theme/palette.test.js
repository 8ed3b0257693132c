import { AREAS, paletteFor } from "./palette";

function luminance(hex) {
	const [red, green, blue] = [1, 3, 5]
		.map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
		.map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
	const [dark, light] = colors.map(luminance).sort((a, b) => a - b);
	return (light + 0.05) / (dark + 0.05);
}

test.each(["light", "dark"])("all text has a contrast of 4.5:1 in %s", (scheme) => {
	const pairs = ["text", "strong", "muted", "danger"].flatMap((ink) => ["ground", "card"].map((paper) => [ink, paper]));
	const faint = AREAS.flatMap((area) => {
		const colors = paletteFor(scheme, area);
		return [...pairs, ["text", "tint"], ["strong", "tint"], ["onFill", "fill"]]
			.filter(([ink, paper]) => contrast(colors[ink], colors[paper]) < 4.5)
			.map((pair) => `${area}: ${pair.join(" on ")}`);
	});
	expect(faint).toEqual([]);
});
