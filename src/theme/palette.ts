/** Each area of the app has its own accent. Today shares Plan's. */
export type Area = "plan" | "health" | "fasting" | "reminders";

export type Scheme = "light" | "dark";

type Accent = {
	/** For tints, bars and rings. */
	bright: string;
	/** For text and filled buttons: at least 4.5:1 on the ground, a card and its own tint. */
	strong: string;
};

type Neutrals = Record<"ground" | "card" | "hairline" | "track" | "text" | "muted" | "danger" | "onStrong", string> & {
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
		onStrong: "#FFFFFF",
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
		onStrong: "#1E1E2E",
		priority: { high: "#FF5555", medium: "#FFB86C", low: "#50FA7B" },
	},
};

const ACCENTS: Record<Scheme, Record<Area, Accent>> = {
	light: {
		plan: { bright: "#FF8C00", strong: "#A85400" },
		health: { bright: "#FF6B8A", strong: "#C42A56" },
		fasting: { bright: "#008B8B", strong: "#007272" },
		reminders: { bright: "#1A5276", strong: "#1A5276" },
	},
	dark: {
		plan: { bright: "#FFB86C", strong: "#FFB86C" },
		health: { bright: "#FF79C6", strong: "#FF79C6" },
		fasting: { bright: "#BD93F9", strong: "#BD93F9" },
		reminders: { bright: "#8BE9FD", strong: "#8BE9FD" },
	},
};

/** 15% of a colour over another, as a solid colour, so that its contrast is the same wherever it stands. */
function tintOver(base: string, color: string): string {
	const channel = (hex: string, at: number): number => parseInt(hex.slice(at, at + 2), 16);
	const mixed = [1, 3, 5].map((at) => Math.round(channel(base, at) * 0.85 + channel(color, at) * 0.15));
	return `rgb(${mixed.join(", ")})`;
}

export function paletteFor(scheme: Scheme, area: Area): Palette {
	const neutrals = NEUTRALS[scheme];
	const accent = ACCENTS[scheme][area];
	return {
		...neutrals,
		...accent,
		tint: tintOver(scheme === "light" ? neutrals.card : neutrals.ground, accent.bright),
	};
}
