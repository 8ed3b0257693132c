import { LOOKS } from "@/theme";
import { MOOD_COLORS } from "./colors";

/** What red, green and blue each add to brightness: in full colour, and without red or green cones. */
const EYES = [
	[0.2126, 0.7152, 0.0722],
	[0.114, 0.783, 0.103],
	[0.278, 0.667, 0.055],
];

function brightness(hex, weights = EYES[0]) {
	const linear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
	return weights.reduce(
		(sum, weight, at) => sum + weight * linear(parseInt(hex.substr(1 + 2 * at, 2), 16) / 255),
		0.05,
	);
}

describe.each(["light", "dark"])("%s", (scheme) => {
	const shades = Object.values(MOOD_COLORS[scheme]);

	test("each score is plainly lighter than the one before, also to a colour-blind eye", () => {
		for (const eye of EYES) {
			const levels = shades.map(({ bright }) => brightness(bright, eye));
			expect(Math.min(...levels.slice(1).map((level, index) => level / levels[index]))).toBeGreaterThan(1.15);
		}
	});

	test("a score's text has a contrast of 4.5 wherever it stands", () => {
		const { ground, card } = LOOKS[scheme].health.colors;
		for (const { strong, tint } of shades) {
			const ratios = [ground, card, tint].map((surface) => brightness(strong) / brightness(surface));
			expect(Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)))).toBeGreaterThanOrEqual(4.5);
		}
	});
});
