/** Each area of the app has its own accent. Today shares Plan's, and mood shares Health's. */
export const AREAS = [
	"plan",
	"health",
	"sleep",
	"activity",
	"weight",
	"water",
	"fasting",
	"reminders",
	"reached",
] as const;

/** "reached" is for a goal or a target that is met, wherever it stands. */
export type Area = (typeof AREAS)[number];

export type Scheme = "light" | "dark";

type Accent = {
	/** For bars, rings, icons and tints. */
	bright: string;
	/** For text alone: at least 4.5:1 on the ground, a card and its own tint. */
	strong: string;
	/** For buttons and thumbs, with `onFill` for what is written on them. */
	fill: string;
	onFill: string;
};

type Neutrals = Record<"ground" | "card" | "hairline" | "track" | "text" | "muted" | "danger", string> & {
	priority: Record<"high" | "medium" | "low", string>;
};

export type Palette = Neutrals & Accent & { tint: string };

const NEUTRALS: Record<Scheme, Neutrals> = {
	light: {
		ground: "#F2F2F7",
		card: "#FFFFFF",
		hairline: "#C6C6C8",
		track: "#E3E3E8",
		text: "#1C1C1E",
		muted: "#6C6C70",
		danger: "#C9252B",
		priority: { high: "#F44336", medium: "#FF9800", low: "#4CAF50" },
	},
	dark: {
		ground: "#1E1E2E",
		card: "#2A273F",
		hairline: "#3A375C",
		track: "#3A375C",
		text: "#D9E0EE",
		muted: "#A6A9C8",
		danger: "#FF6E6E",
		priority: { high: "#FF5555", medium: "#FFB86C", low: "#50FA7B" },
	},
};

/** A bright fill takes dark text. */
const vivid = (bright: string, strong: string): Accent => ({
	bright,
	strong,
	fill: bright,
	onFill: NEUTRALS.light.text,
});

/** Too dark for dark text, so its strong shade fills, under white. */
const deep = (bright: string, strong: string): Accent => ({
	bright,
	strong,
	fill: strong,
	onFill: NEUTRALS.light.card,
});

const glowing = (color: string): Accent => ({
	bright: color,
	strong: color,
	fill: color,
	onFill: NEUTRALS.dark.ground,
});

const ACCENTS: Record<Area, Record<Scheme, Accent>> = {
	plan: { light: vivid("#FF8C00", "#A85400"), dark: glowing("#FFB86C") },
	health: { light: vivid("#FF6B8A", "#C42A56"), dark: glowing("#FF79C6") },
	sleep: { light: deep("#6C6CE5", "#4F4CC9"), dark: glowing("#A5B4FF") },
	activity: { light: deep("#0E9AA7", "#086A74"), dark: glowing("#6FE3DA") },
	weight: { light: deep("#AF52DE", "#8637B3"), dark: glowing("#E0AAFF") },
	water: { light: vivid("#2BA8F0", "#0A67A3"), dark: glowing("#6CCBFF") },
	fasting: { light: deep("#008B8B", "#007272"), dark: glowing("#BD93F9") },
	reminders: { light: deep("#1A5276", "#1A5276"), dark: glowing("#8BE9FD") },
	reached: { light: deep("#2FA84F", "#1B7335"), dark: glowing("#50FA7B") },
};

/** 15% of a colour over a scheme's surface, as a solid colour, so that its contrast is the same wherever it stands. */
export function tintOf(scheme: Scheme, color: string): string {
	const base = scheme === "light" ? NEUTRALS.light.card : NEUTRALS.dark.ground;
	const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
	const mixed = [1, 3, 5].map((at) => Math.round(channel(base, at) * 0.85 + channel(color, at) * 0.15));
	return `#${mixed.map((value) => value.toString(16).padStart(2, "0")).join("")}`;
}

export function paletteFor(scheme: Scheme, area: Area): Palette {
	const accent = ACCENTS[area][scheme];
	return { ...NEUTRALS[scheme], ...accent, tint: tintOf(scheme, accent.bright) };
}
